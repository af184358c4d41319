import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TextField, useWindowLayout } from '../../design-system';
import type { Team } from '../../domain/shared/schema';
import { ScoreField } from './ScoreField';
import type { MatchForm } from './useMatchForm';

/** With large text, the score wraps beneath a name field that would be narrower than this. */
const NAME_FIELD_WIDTH = 120;
const SIDE_NAMES: Record<Team, string> = { home: 'Home', away: 'Away' };

/** The name and the score of one team. */
export function TeamFields({ team, form }: { team: Team; form: MatchForm }): ReactElement {
  const { editedMatch, inputs, errors, setInput } = form;
  const { fontScale } = useWindowLayout();
  const sideName = SIDE_NAMES[team];
  const nameField = `${team}Name` as const;

  return (
    <View style={styles.row}>
      <TextField
        label={`${sideName} team`}
        value={inputs[nameField] ?? editedMatch[nameField]}
        error={errors[nameField]}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        style={[styles.name, { flexBasis: NAME_FIELD_WIDTH * fontScale }]}
        testID={`${team}-name-input`}
        onChangeText={text => setInput(nameField, text)}
      />
      <ScoreField label={`${sideName} score`} team={team} form={form} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TextField } from '../../design-system';
import type { Team } from '../../domain/shared/schema';
import { ScoreField } from './ScoreField';
import type { MatchForm } from './useMatchForm';

const SIDE_NAMES: Record<Team, string> = { home: 'Home', away: 'Away' };

/** The name and the score of one team. */
export function TeamFields({ team, form }: { team: Team; form: MatchForm }): ReactElement {
  const { editedMatch, inputs, errors, setInput } = form;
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
        style={styles.name}
        testID={`${team}-name-input`}
        onChangeText={text => setInput(nameField, text)}
      />
      <ScoreField label={`${sideName} score`} team={team} form={form} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
});

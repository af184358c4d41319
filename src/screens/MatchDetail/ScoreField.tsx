import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import {
  createThemedStyles,
  Field,
  IconButton,
  sizes,
  typography,
  useFieldBoxStyle,
  useTheme,
} from '../../design-system';
import { getScore } from '../../domain/match/match';
import { SCORE_RANGE } from '../../domain/match/schema';
import type { Team } from '../../domain/shared/schema';
import type { MatchForm } from './useMatchForm';

interface ScoreFieldProps {
  label: string;
  team: Team;
  form: MatchForm;
}

/** A score that can be typed, or changed in steps of 1. */
export function ScoreField({ label, team, form }: ScoreFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const name = `${team}Score` as const;
  const score = getScore(form.editedMatch, team);
  const error = form.errors[name];

  return (
    <Field label={label} error={error} style={styles.field}>
      <View style={useFieldBoxStyle({ error, isFocused })}>
        <IconButton
          icon="subtract"
          label={`Decrease ${team} score`}
          isDisabled={score <= SCORE_RANGE.min}
          testID={`${team}-score-decrement`}
          onPress={() => form.setInput(name, String(score - 1))}
        />
        <TextInput
          aria-label={label}
          value={form.inputs[name] ?? String(score)}
          inputMode="numeric"
          selectTextOnFocus
          disableFullscreenUI
          keyboardAppearance={isDark ? 'dark' : 'light'}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={1.3}
          style={styles.input}
          testID={`${team}-score`}
          onChangeText={text => form.setInput(name, text)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        <IconButton
          icon="add"
          label={`Increase ${team} score`}
          isDisabled={score >= SCORE_RANGE.max}
          testID={`${team}-score-increment`}
          onPress={() => form.setInput(name, String(score + 1))}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { width: 3 * sizes.touchTarget + 2 * sizes.border },
  input: {
    ...typography.number,
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontSize: 24,
    textAlign: 'center',
    color: colors.text,
  },
}));

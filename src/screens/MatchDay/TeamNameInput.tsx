import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import {
  createThemedStyles,
  fontFamilies,
  radii,
  sizes,
  spacing,
  teamAccentColors,
  Text,
  useAnnouncement,
  useTheme,
  useWindowLayout,
} from '../../design-system';
import { TEAM_NAME_MAX_LENGTH, type Team } from '../../domain/shared/schema';
import { parseName } from '../../domain/text/fields';
import { MAX_NAME_FONT_SCALE, TeamNameLabel } from './TeamNameLabel';

interface TeamNameInputProps {
  team: Team;
  name: string;
  fontSize: number;
  /** Receives each valid name while the user types. */
  onChangeName(name: string): void;
}

/** An editable team name on the scoreboard. Invalid text shows its error and is not reported. */
export function TeamNameInput({
  team,
  name,
  fontSize,
  onChangeName,
}: TeamNameInputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  // Null while the field shows the stored name.
  const [draft, setDraft] = useState<string | null>(null);
  const error = draft === null ? null : parseName(draft, TEAM_NAME_MAX_LENGTH).error;
  const { fontScale } = useWindowLayout();
  const twoLineHeight = fontSize * 2.2 * Math.min(fontScale, MAX_NAME_FONT_SCALE);
  useAnnouncement(error);

  function changeText(text: string): void {
    setDraft(text);
    const result = parseName(text, TEAM_NAME_MAX_LENGTH);
    if (result.error === null) {
      onChangeName(result.value);
    }
  }

  function endEditing(): void {
    if (error === null) {
      setDraft(null);
    }
  }

  return (
    <View>
      <View>
        <TextInput
          aria-label={team === 'home' ? 'Home team' : 'Away team'}
          value={draft ?? name}
          placeholder={name}
          placeholderTextColor={colors.onScorePanelSubdued}
          cursorColor={colors.highlight}
          autoCapitalize="words"
          autoCorrect={false}
          disableFullscreenUI
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
          returnKeyType="done"
          selectTextOnFocus
          style={[
            styles.input,
            { fontSize, minHeight: Math.max(sizes.touchTarget, twoLineHeight) },
          ]}
          testID={`${team}-name-input`}
          onChangeText={changeText}
          onFocus={() => setDraft(draft ?? name)}
          onBlur={endEditing}
        />
        {/* A TextInput cannot wrap or truncate, so this label covers it outside of editing. */}
        {draft === null && <TeamNameLabel name={name} fontSize={fontSize} />}
      </View>
      <View style={[styles.underline, { backgroundColor: teamAccentColors[team] }]} />
      {error !== null && (
        <Text
          variant="caption"
          color="negativeOnScorePanel"
          align="center"
          role="alert"
          style={styles.error}
        >
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    padding: 0,
    fontFamily: fontFamilies.bold,
    color: colors.onScorePanel,
    textAlign: 'center',
  },
  underline: { height: 3, borderRadius: radii.pill },
  error: { paddingTop: spacing.xs },
}));

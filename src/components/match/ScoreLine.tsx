import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fontFamilies, spacing, Text } from '../../design-system';
import { getTeamName } from '../../domain/match/match';
import { formatScore, getMatchScore } from '../../domain/match/result';
import type { Match } from '../../domain/match/schema';
import type { Team } from '../../domain/shared/schema';
import { countCharacters } from '../../domain/text/text';

/** A team name of more characters is drawn in the condensed font. */
export const LONG_NAME_LENGTH = 12;
/** Wrapping would split a word of this length, so its name is truncated on one line. */
const LONG_WORD_PATTERN = /\S{10}/;

interface ScoreLineProps {
  match: Pick<Match, 'homeName' | 'awayName' | 'homeScore' | 'awayScore'>;
  scoreFontSize: number;
}

/** The score between both team names, for a scorePanel background. Long names are condensed and truncated. */
export function ScoreLine({ match, scoreFontSize }: ScoreLineProps): ReactElement {
  function renderName(team: Team): ReactElement {
    const name = getTeamName(match, team);
    return (
      <Text
        variant="rowTitle"
        color="onScorePanel"
        align={team === 'home' ? 'left' : 'right'}
        numberOfLines={LONG_WORD_PATTERN.test(name) ? 1 : 2}
        style={[styles.name, countCharacters(name) > LONG_NAME_LENGTH && styles.longName]}
      >
        {name}
      </Text>
    );
  }

  return (
    <View style={styles.line}>
      {renderName('home')}
      <Text
        variant="number"
        color="onScorePanel"
        maxFontSizeMultiplier={1}
        style={{ fontSize: scoreFontSize }}
      >
        {formatScore(getMatchScore(match))}
      </Text>
      {renderName('away')}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  longName: { fontFamily: fontFamilies.condensed },
});

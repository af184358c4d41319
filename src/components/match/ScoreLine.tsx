import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, teamAccentColors, Text, useWindowLayout } from '../../design-system';
import { getScore, getTeamName } from '../../domain/match/match';
import { formatScore, getMatchScore } from '../../domain/match/result';
import type { Match } from '../../domain/match/schema';
import { joinScorerSummaries } from '../../domain/match/timeline';
import { TEAMS, type Team } from '../../domain/shared/schema';
import { countCharacters } from '../../domain/text/text';
import { getLongestWordLength } from './fitName';

const MIN_NAME_FONT_SIZE = 18;
/** The font size of a name, and of one team's score in its own row, per scoreFontSize. */
const NAME_FONT_RATIO = 0.3;
const ROW_SCORE_FONT_RATIO = 0.55;
const MAX_FONT_SCALE = 1.3;
const NO_SCORERS = { home: [], away: [] };

interface ScoreLineProps {
  match: Pick<Match, 'homeName' | 'awayName' | 'homeScore' | 'awayScore'>;
  scoreFontSize: number;
  /** Shown beneath the score. */
  note?: string | null;
  scorers?: Record<Team, string[]>;
}

type LayoutProps = Required<ScoreLineProps>;

function TeamName({
  match,
  scoreFontSize,
  team,
  align,
}: LayoutProps & { team: Team; align: 'left' | 'right' }): ReactElement {
  return (
    <Text
      variant="rowTitle"
      color="onScorePanel"
      align={align}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.fill,
        { fontSize: Math.max(MIN_NAME_FONT_SIZE, scoreFontSize * NAME_FONT_RATIO) },
      ]}
    >
      {getTeamName(match, team)}
    </Text>
  );
}

function ScoreText({
  fontSize,
  score,
}: {
  fontSize: number;
  score: string | number;
}): ReactElement {
  return (
    <Text variant="number" color="onScorePanel" maxFontSizeMultiplier={1} style={{ fontSize }}>
      {score}
    </Text>
  );
}

function ScorerText({ text, align }: { text: string; align: 'left' | 'right' }): ReactElement {
  return (
    <Text
      variant="caption"
      color="onScorePanelSubdued"
      align={align}
      numberOfLines={3}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

function InlineScore(props: LayoutProps): ReactElement {
  const { match, scoreFontSize, note, scorers } = props;
  return (
    <View>
      <View style={styles.row}>
        <TeamName {...props} team="home" align="left" />
        <ScoreText fontSize={scoreFontSize} score={formatScore(getMatchScore(match))} />
        <TeamName {...props} team="away" align="right" />
      </View>
      {note && (
        <Text variant="label" color="onScorePanelSubdued" align="center">
          {note}
        </Text>
      )}
      {scorers.home.length + scorers.away.length > 0 && (
        <View style={styles.scorerColumns}>
          {TEAMS.map(team => (
            <View key={team} style={styles.fill}>
              {scorers[team].map((text, index) => (
                <ScorerText key={index} text={text} align={team === 'home' ? 'left' : 'right'} />
              ))}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

function StackedScore(props: LayoutProps): ReactElement {
  const { match, scoreFontSize, note, scorers } = props;
  return (
    <View style={styles.stack}>
      {TEAMS.map(team => (
        <View key={team} style={styles.teamRow}>
          <View style={[styles.teamBar, { backgroundColor: teamAccentColors[team] }]} />
          <View style={styles.fill}>
            <View style={styles.row}>
              <TeamName {...props} team={team} align="left" />
              <ScoreText
                fontSize={scoreFontSize * ROW_SCORE_FONT_RATIO}
                score={getScore(match, team)}
              />
            </View>
            {scorers[team].length > 0 && (
              <ScorerText text={joinScorerSummaries(scorers[team])} align="left" />
            )}
          </View>
        </View>
      ))}
      {note && (
        <Text variant="label" color="onScorePanelSubdued" style={styles.stackedNote}>
          {note}
        </Text>
      )}
    </View>
  );
}

/**
 * Both teams and their score, for a scorePanel background. The score is between the names if they
 * fit beside it. Otherwise each team gets a row, so that no name is split inside a word.
 */
export function ScoreLine({
  match,
  scoreFontSize,
  note = null,
  scorers = NO_SCORERS,
}: ScoreLineProps): ReactElement {
  const { isNarrow, fontScale } = useWindowLayout();
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  const extraDigitCount = formatScore(getMatchScore(match)).length - '0–0'.length;
  const maxNameLength = ((isNarrow ? 8 : 10) - extraDigitCount) / textScale;
  const maxScorerWordLength = (isNarrow ? 14 : 18) / textScale;
  const canFitInline = TEAMS.every(
    team =>
      countCharacters(getTeamName(match, team)) <= maxNameLength &&
      getLongestWordLength(scorers[team].join(' ')) <= maxScorerWordLength,
  );
  const Layout = canFitInline ? InlineScore : StackedScore;
  return <Layout match={match} scoreFontSize={scoreFontSize} note={note} scorers={scorers} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  scorerColumns: { flexDirection: 'row', gap: spacing.lg, marginTop: spacing.sm },
  stack: { gap: spacing.xs, paddingVertical: spacing.xs },
  teamRow: { flexDirection: 'row', gap: spacing.sm },
  teamBar: { width: 4, marginVertical: spacing.xs, borderRadius: radii.pill },
  stackedNote: { marginTop: spacing.xs },
  fill: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MatchClock } from '../../components/match/MatchClock';
import { ScoreLine } from '../../components/match/ScoreLine';
import { StatusBadge } from '../../components/match/StatusBadge';
import { Card, spacing, Text, useWindowLayout } from '../../design-system';
import { formatDateWithWeekday } from '../../domain/history/dates';
import { limitScorers } from '../../domain/history/limitScorers';
import { formatResultNote } from '../../domain/match/result';
import type { Match } from '../../domain/match/schema';
import { getScorerSummaries } from '../../domain/match/timeline';

/** About seven short lines per team. The timeline lists every goal. */
const MAX_SCORERS_LENGTH = 70;

/** The scoreboard of Match Detail: status, date, clock, score, half-time score and scorers. */
export function MatchSummary({ match }: { match: Match }): ReactElement {
  const { isTablet, isNarrow } = useWindowLayout();
  const scorers = {
    home: limitScorers(getScorerSummaries(match, 'home'), MAX_SCORERS_LENGTH),
    away: limitScorers(getScorerSummaries(match, 'away'), MAX_SCORERS_LENGTH),
  };
  const phoneScoreFontSize = isNarrow ? 44 : 56;

  return (
    <Card background="scorePanel" contentStyle={styles.card} testID="match-summary">
      <View style={styles.statusRow}>
        <StatusBadge status={match.status} isOnScorePanel />
        <Text variant="label" color="onScorePanelSubdued" style={styles.fill}>
          {formatDateWithWeekday(match.playedAt)}
        </Text>
        <MatchClock
          match={match}
          color={match.status === 'live' ? 'highlight' : 'onScorePanel'}
          testID="match-clock"
        />
      </View>
      <ScoreLine
        match={match}
        scoreFontSize={isTablet ? 96 : phoneScoreFontSize}
        note={formatResultNote(match)}
        scorers={scorers}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});

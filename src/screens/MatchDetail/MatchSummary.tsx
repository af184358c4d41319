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
import { TEAMS, type Team } from '../../domain/shared/schema';

/** About seven short lines per team. The timeline lists every goal. */
const MAX_SCORERS_LENGTH = 70;

function ScorerColumn({ team, scorers }: { team: Team; scorers: string[] }): ReactElement {
  return (
    <View style={styles.fill}>
      {limitScorers(scorers, MAX_SCORERS_LENGTH).map((line, index) => (
        <Text
          key={index}
          variant="caption"
          color="onScorePanelSubdued"
          align={team === 'home' ? 'left' : 'right'}
          numberOfLines={3}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

/** The scoreboard of Match Detail: status, date, clock, score, half-time score and scorers. */
export function MatchSummary({ match }: { match: Match }): ReactElement {
  const { isTablet, isNarrow } = useWindowLayout();
  const note = formatResultNote(match);
  const scorers = {
    home: getScorerSummaries(match, 'home'),
    away: getScorerSummaries(match, 'away'),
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
      <View>
        <ScoreLine match={match} scoreFontSize={isTablet ? 96 : phoneScoreFontSize} />
        {note && (
          <Text variant="label" color="onScorePanelSubdued" align="center">
            {note}
          </Text>
        )}
      </View>
      {scorers.home.length + scorers.away.length > 0 && (
        <View style={styles.scorers}>
          {TEAMS.map(team => (
            <ScorerColumn key={team} team={team} scorers={scorers[team]} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  scorers: { flexDirection: 'row', gap: spacing.lg },
  fill: { flex: 1 },
});

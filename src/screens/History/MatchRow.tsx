import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS, StatusBadge } from '../../components/match/StatusBadge';
import { MatchClock } from '../../components/match/MatchClock';
import { SwipeableRow, type SwipeState } from '../../components/SwipeableRow';
import { spacing, Text } from '../../design-system';
import { formatMatchDay } from '../../domain/history/dates';
import { formatClock } from '../../domain/match/clock';
import {
  formatMatchTitle,
  formatResultNote,
  formatScore,
  formatShootOutResult,
  getMatchScore,
} from '../../domain/match/result';
import type { Match } from '../../domain/match/schema';
import { useDeleteMatch } from '../shared/match/useDeleteMatch';

const MAX_SHORT_NAME_LENGTH = 10;
const WORD_JOINER = '\u2060';

/** A long home name can push the score to the end of a line, where it must not break at its dash. */
function formatRowScore(match: Match): string {
  const score = formatScore(getMatchScore(match));
  const isHomeNameLong = match.homeName.length > MAX_SHORT_NAME_LENGTH;
  return isHomeNameLong ? score.replace('–', `–${WORD_JOINER}`) : score;
}

interface MatchRowProps {
  match: Match;
  todayMs: number;
  /** True if the row has room for the half-time score. */
  isWide: boolean;
  swipeState: SwipeState;
}

export function MatchRow({ match, todayMs, isWide, swipeState }: MatchRowProps): ReactElement {
  const navigation = useNavigation();
  const deleteMatch = useDeleteMatch();
  const note = isWide ? formatResultNote(match) : formatShootOutResult(match);
  const details = [formatMatchDay(match.playedAt, todayMs), note].filter(Boolean).join(' · ');
  // A running clock is left out of the name, which a screen reader would otherwise repeat.
  const stoppedTime = match.status !== 'live' && formatClock(match.elapsedMs);
  const labelParts = [formatMatchTitle(match), STATUS_LABELS[match.status], stoppedTime, details];

  return (
    <SwipeableRow
      rowId={match.id}
      swipeState={swipeState}
      label={labelParts.filter(Boolean).join(', ')}
      testID="match-row"
      style={styles.row}
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      onDelete={() => deleteMatch(match)}
    >
      <View style={styles.texts}>
        <Text variant="rowTitle" align="left" maxFontSizeMultiplier={1.5}>
          {match.homeName}{' '}
          <Text variant="number" maxFontSizeMultiplier={1.5}>
            {formatRowScore(match)}
          </Text>{' '}
          {match.awayName}
        </Text>
        <Text variant="caption" color="textSubdued">
          <MatchClock match={match} variant="caption" color="textSubdued" style={styles.clock} /> ·{' '}
          {details}
        </Text>
      </View>
      <StatusBadge status={match.status} />
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
  clock: { fontVariant: ['tabular-nums'] },
});

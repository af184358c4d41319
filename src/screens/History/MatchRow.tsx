import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS, StatusBadge } from '../../components/match/StatusBadge';
import { useElapsedMs } from '../../components/match/useElapsedMs';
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
  const clock = formatClock(useElapsedMs(match));
  const details = [clock, formatMatchDay(match.playedAt, todayMs), note].filter(Boolean);

  return (
    <SwipeableRow
      rowId={match.id}
      swipeState={swipeState}
      label={[formatMatchTitle(match), ...details, STATUS_LABELS[match.status]].join(', ')}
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
        <Text variant="caption" color="textSubdued" style={styles.details}>
          {details.join(' · ')}
        </Text>
      </View>
      <StatusBadge status={match.status} />
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
  details: { fontVariant: ['tabular-nums'] },
});

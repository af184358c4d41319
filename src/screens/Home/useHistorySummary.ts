import { useWindowLayout } from '../../design-system';
import { formatCount } from '../../domain/text/text';
import { useLaunchStore, useMatchStore, useTacticStore } from '../../state/hooks';

/** Returns for example "12 tactics · 9 matches", or one count per line in a narrow window. */
export function useHistorySummary(): string {
  const { isNarrow } = useWindowLayout();
  const isHistoryLoaded = useLaunchStore(state => state.isHistoryLoaded);
  const tacticCount = useTacticStore(state => state.tacticsById.size);
  const matchCount = useMatchStore(state => state.matchesById.size);
  if (!isHistoryLoaded) {
    return 'Tactics and matches';
  }
  const counts = [
    ...(tacticCount > 0 ? [formatCount(tacticCount, 'tactic')] : []),
    ...(matchCount > 0 ? [formatCount(matchCount, 'match', 'matches')] : []),
  ];
  const separator = isNarrow ? '\n' : ' · ';
  // A no-break space keeps each number on the line of its noun.
  return counts.map(count => count.replace(' ', '\u00a0')).join(separator) || 'Nothing saved yet';
}

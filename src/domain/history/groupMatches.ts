import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { Match } from '../match/schema';

export interface MatchGroup {
  /** A timestamp in the group's local month, or null for an unfinished match outside month order. */
  month: string | null;
  matches: Match[];
}

/** Returns the local month of timestamp as UTC timestamps, which compare without date parsing. */
function getMonthRange(timestamp: string): { start: string; end: string } {
  return { start: startOfMonth(timestamp).toISOString(), end: endOfMonth(timestamp).toISOString() };
}

/**
 * Splits sortedMatches, in the order of sortMatches, by the local month of playedAt. An unfinished
 * match from an earlier month than the next match gets its own group, so no month appears twice.
 */
export function groupMatchesByMonth(sortedMatches: readonly Match[]): MatchGroup[] {
  const groups: MatchGroup[] = [];
  let range = { start: '', end: '' };
  for (const match of sortedMatches) {
    const lastGroup = groups.at(-1);
    if (lastGroup && match.playedAt >= range.start && match.playedAt <= range.end) {
      lastGroup.matches.push(match);
    } else {
      range = getMonthRange(match.playedAt);
      groups.push({ month: match.playedAt, matches: [match] });
    }
  }

  const [firstGroup, secondGroup] = groups;
  if (firstGroup?.month && secondGroup?.month && firstGroup.month < secondGroup.month) {
    firstGroup.month = null;
  }
  return groups;
}

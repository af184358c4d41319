import { isSameMonth } from 'date-fns/isSameMonth';
import type { Match } from '../match/schema';

export interface MatchGroup {
  /** A timestamp in the group's local month, or null for an unfinished match outside month order. */
  month: string | null;
  matches: Match[];
}

/**
 * Splits sortedMatches, in the order of sortMatches, by the local month of playedAt. An unfinished
 * match from an earlier month than the next match gets its own group, so no month appears twice.
 */
export function groupMatchesByMonth(sortedMatches: readonly Match[]): MatchGroup[] {
  const groups: MatchGroup[] = [];
  for (const match of sortedMatches) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.month && isSameMonth(lastGroup.month, match.playedAt)) {
      lastGroup.matches.push(match);
    } else {
      groups.push({ month: match.playedAt, matches: [match] });
    }
  }

  const [firstGroup, secondGroup] = groups;
  if (firstGroup?.month && secondGroup?.month && firstGroup.month < secondGroup.month) {
    firstGroup.month = null;
  }
  return groups;
}

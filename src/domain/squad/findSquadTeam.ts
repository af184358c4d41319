import type { Match } from '../match/schema';
import type { Team } from '../shared/schema';
import { createSearchKey } from '../text/text';
import type { Squad } from './schema';

/**
 * Returns the side of match that the squad plays on: the side of its line-up, or else the only
 * side whose name equals squad.teamName, ignoring case and accents. Returns null if there is none.
 * A caller that checks many matches can pass a memoized createSearchKey as getSearchKey.
 */
export function findSquadTeam(
  match: Pick<Match, 'homeName' | 'awayName' | 'lineup'>,
  squad: Pick<Squad, 'teamName'>,
  getSearchKey: (name: string) => string = createSearchKey,
): Team | null {
  if (match.lineup !== null) {
    return match.lineup.team;
  }
  const teamKey = getSearchKey(squad.teamName);
  const isHome = getSearchKey(match.homeName) === teamKey;
  const isAway = getSearchKey(match.awayName) === teamKey;
  if (isHome === isAway) {
    return null;
  }
  return isHome ? 'home' : 'away';
}

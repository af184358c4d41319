import type { Match } from '../match/schema';
import type { Team } from '../shared/schema';
import { createSearchKey } from '../text/text';
import { listTeamNames, type TeamNames } from './teamNames';

/**
 * Returns the side of match that the squad plays on: the side of its line-up, or else the only
 * side that has one of teamNames, ignoring case and accents. The latest name takes precedence.
 * Returns null if there is none. getSearchKey can be a memoized createSearchKey.
 */
export function findSquadTeam(
  match: Pick<Match, 'homeName' | 'awayName' | 'lineup'>,
  teamNames: TeamNames,
  getSearchKey: (name: string) => string = createSearchKey,
): Team | null {
  if (match.lineup !== null) {
    return match.lineup.team;
  }
  const homeKey = getSearchKey(match.homeName);
  const awayKey = getSearchKey(match.awayName);
  const teamKey = listTeamNames(teamNames)
    .map(getSearchKey)
    .find(key => key === homeKey || key === awayKey);
  if (teamKey === undefined || homeKey === awayKey) {
    return null;
  }
  return teamKey === homeKey ? 'home' : 'away';
}

import type { Team } from '../shared/schema';
import { getOpposingTeam } from './match';
import type { Match, ShootOutKick } from './schema';

export function addShootOutKick(match: Match, kick: ShootOutKick): Match {
  return { ...match, shootOutKicks: [...match.shootOutKicks, kick] };
}

export function removeLastShootOutKick(match: Match): Match {
  return match.shootOutKicks.length === 0
    ? match
    : { ...match, shootOutKicks: match.shootOutKicks.slice(0, -1) };
}

export function getShootOutKicks(match: Match, team: Team): ShootOutKick[] {
  return match.shootOutKicks.filter(kick => kick.team === team);
}

/** Returns the scored kicks of each team, or null if no kick was taken. */
export function getShootOutScore(match: Match): Record<Team, number> | null {
  if (match.shootOutKicks.length === 0) {
    return null;
  }
  const countScoredKicks = (team: Team): number =>
    getShootOutKicks(match, team).filter(kick => kick.isScored).length;
  return { home: countScoredKicks('home'), away: countScoredKicks('away') };
}

/** Returns the team whose turn it is, or null before the first kick, which either may take. */
export function getNextKickingTeam(match: Match): Team | null {
  const firstTeam = match.shootOutKicks[0]?.team;
  if (firstTeam === undefined) {
    return null;
  }
  const secondTeam = getOpposingTeam(firstTeam);
  const isFirstTeamAhead =
    getShootOutKicks(match, firstTeam).length > getShootOutKicks(match, secondTeam).length;
  return isFirstTeamAhead ? secondTeam : firstTeam;
}

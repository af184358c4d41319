import { getOpposingTeam, getTeamName, setTeamName } from '../match/match';
import type { Match } from '../match/schema';
import { DEFAULT_SETTINGS } from '../settings/schema';
import type { Team } from '../shared/schema';
import { sortPlayers } from '../squad/players';
import type { Player } from '../squad/schema';
import { getOnPitchIds } from './minutes';
import type { Lineup } from './schema';
import { addSubstitution } from './substitutions';

export type Attendance = 'starter' | 'bench' | 'absent';

export interface TeamSheetEntry {
  player: Player;
  attendance: Attendance;
}

/**
 * Returns the editable form of lineup: every squad player, and every player of lineup who has
 * since left the squad. Without a lineup, the whole squad is on the bench.
 */
export function createTeamSheet(squadPlayers: Player[], lineup: Lineup | null): TeamSheetEntry[] {
  const presentPlayers = lineup?.players ?? squadPlayers;
  const playersById = new Map(
    [...presentPlayers, ...squadPlayers].map(player => [player.id, player]),
  );
  function getAttendance(playerId: string): Attendance {
    if (lineup?.starterIds.includes(playerId)) {
      return 'starter';
    }
    return presentPlayers.some(({ id }) => id === playerId) ? 'bench' : 'absent';
  }
  return sortPlayers([...playersById.values()]).map(player => ({
    player,
    attendance: getAttendance(player.id),
  }));
}

/**
 * Returns the line-up that entries describes. The substitutions of previousLineup are replayed on
 * it; one that is no longer possible is dropped.
 */
export function applyTeamSheet(
  team: Team,
  entries: TeamSheetEntry[],
  previousLineup: Lineup | null,
): Lineup {
  const presentEntries = entries.filter(({ attendance }) => attendance !== 'absent');
  const kickOffLineup: Lineup = {
    team,
    players: presentEntries.map(({ player }) => player),
    starterIds: presentEntries
      .filter(({ attendance }) => attendance === 'starter')
      .map(({ player }) => player.id),
    substitutions: [],
  };
  const lineup = (previousLineup?.substitutions ?? []).reduce(addSubstitution, kickOffLineup);
  const onPitchIds = getOnPitchIds(lineup);
  const withdrawnIds = lineup.players
    .map(({ id }) => id)
    .filter(id => previousLineup?.withdrawnIds?.includes(id) && !onPitchIds.has(id));
  return { ...lineup, withdrawnIds };
}

const BUILT_IN_NAMES: Record<Team, string> = {
  home: DEFAULT_SETTINGS.defaultHomeName,
  away: DEFAULT_SETTINGS.defaultAwayName,
};

/**
 * Sets the line-up of match. If its side still has a built-in name, it takes teamName. If the
 * line-up changes sides, the side that it leaves gives up teamName.
 */
export function setLineup(match: Match, lineup: Lineup, teamName: string): Match {
  const otherTeam = getOpposingTeam(lineup.team);
  const isUnnamed = Object.values(BUILT_IN_NAMES).includes(getTeamName(match, lineup.team));
  const isNameTaken = getTeamName(match, otherTeam) === teamName;
  const hasChangedSides = match.lineup?.team === otherTeam;
  if (!isUnnamed || teamName === '' || (isNameTaken && !hasChangedSides)) {
    return { ...match, lineup };
  }
  const releasedMatch = isNameTaken
    ? setTeamName(match, otherTeam, BUILT_IN_NAMES[otherTeam])
    : match;
  return { ...setTeamName(releasedMatch, lineup.team, teamName), lineup };
}

/** Adds a squad player who arrives during the match to the bench. */
export function addLateArrival(lineup: Lineup, player: Player): Lineup {
  const otherPlayers = lineup.players.filter(({ id }) => id !== player.id);
  return { ...lineup, players: sortPlayers([...otherPlayers, player]) };
}

/** Returns the starters of the latest finished match that has a line-up. */
export function findPreviousStarterIds(matches: Match[]): string[] {
  let latestMatch: Match | null = null;
  for (const match of matches) {
    const isLater = latestMatch === null || match.playedAt > latestMatch.playedAt;
    if (match.status === 'finished' && match.lineup !== null && isLater) {
      latestMatch = match;
    }
  }
  return latestMatch?.lineup?.starterIds ?? [];
}

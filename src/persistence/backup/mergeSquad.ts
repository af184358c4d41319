import { upsertPlayer } from '../../domain/squad/players';
import { MAX_PLAYER_COUNT, type Player, type Squad } from '../../domain/squad/schema';
import { createTeamNames, listTeamNames } from '../../domain/squad/teamNames';

export interface SquadMerge {
  squad: Squad;
  addedCount: number;
  updatedCount: number;
  isTeamNameChanged: boolean;
  /** Players of the backup that exceed MAX_PLAYER_COUNT. */
  omittedPlayers: Player[];
  /** Players of the backup who are merged without their number, because another player has it. */
  unnumberedPlayers: Player[];
}

/**
 * Merges players by id and removes none. A player has no updatedAt, so the newer squad decides
 * the team name and the details of each player that both squads have. The other squad's team name
 * becomes a former name.
 */
export function mergeSquad(deviceSquad: Squad, backupSquad: Squad): SquadMerge {
  const isBackupNewer = backupSquad.updatedAt > deviceSquad.updatedAt;
  const [newerSquad, olderSquad] = isBackupNewer
    ? [backupSquad, deviceSquad]
    : [deviceSquad, backupSquad];
  const devicePlayersById = new Map(deviceSquad.players.map(player => [player.id, player]));

  const newPlayers = backupSquad.players.filter(({ id }) => !devicePlayersById.has(id));
  const omittedPlayers = newPlayers.slice(MAX_PLAYER_COUNT - deviceSquad.players.length);
  const incomingPlayers = backupSquad.players.filter(player =>
    devicePlayersById.has(player.id) ? isBackupNewer : !omittedPlayers.includes(player),
  );

  const keptNumbers = deviceSquad.players
    .filter(player => !incomingPlayers.some(({ id }) => id === player.id))
    .map(player => player.number);
  const unnumberedPlayers = incomingPlayers.filter(
    ({ number }) => number !== null && keptNumbers.includes(number),
  );
  const players = incomingPlayers
    .map(player => (unnumberedPlayers.includes(player) ? { ...player, number: null } : player))
    .reduce(upsertPlayer, deviceSquad.players);

  const updatedPlayers = players.filter(({ id, name, number }) => {
    const devicePlayer = devicePlayersById.get(id);
    return devicePlayer && (devicePlayer.name !== name || devicePlayer.number !== number);
  });
  const teamName = newerSquad.teamName || olderSquad.teamName;
  const teamNames = createTeamNames(teamName, [deviceSquad, backupSquad].flatMap(listTeamNames));
  return {
    squad: { ...teamNames, players, updatedAt: newerSquad.updatedAt },
    addedCount: players.length - deviceSquad.players.length,
    updatedCount: updatedPlayers.length,
    isTeamNameChanged: teamName !== deviceSquad.teamName,
    omittedPlayers,
    unnumberedPlayers,
  };
}

import type { Lineup } from '../../domain/lineup/schema';
import type { MatchEvent, Participant } from '../../domain/match/schema';
import { pairByName } from '../../domain/squad/pairByName';
import type { Player } from '../../domain/squad/schema';
import type { Backup } from './format';

type IdMapper = (playerId: string) => string;

function excludeSharedIds(players: Player[], otherPlayers: Player[]): Player[] {
  return players.filter(player => !otherPlayers.some(({ id }) => id === player.id));
}

function mapPlayers(players: Player[], mapId: IdMapper): Player[] {
  return players.map(player => ({ ...player, id: mapId(player.id) }));
}

function mapLineup(lineup: Lineup, mapId: IdMapper): Lineup {
  return {
    ...lineup,
    players: mapPlayers(lineup.players, mapId),
    starterIds: lineup.starterIds.map(mapId),
    withdrawnIds: lineup.withdrawnIds?.map(mapId),
    substitutions: lineup.substitutions.map(
      ({ elapsedMs, outgoingPlayerId, incomingPlayerId }) => ({
        elapsedMs,
        outgoingPlayerId: outgoingPlayerId && mapId(outgoingPlayerId),
        incomingPlayerId: incomingPlayerId && mapId(incomingPlayerId),
      }),
    ),
  };
}

function mapParticipant(participant: Participant | null, mapId: IdMapper): Participant | null {
  return participant?.playerId
    ? { ...participant, playerId: mapId(participant.playerId) }
    : participant;
}

function mapEvent(event: MatchEvent, mapId: IdMapper): MatchEvent {
  const player = mapParticipant(event.player, mapId);
  return event.type === 'goal'
    ? { ...event, player, assist: mapParticipant(event.assist, mapId) }
    : { ...event, player };
}

/**
 * A player who was entered on two devices has two ids. Returns backup with the id that such a
 * player has in devicePlayers, in its squad and in its matches.
 */
export function remapPlayerIds(backup: Backup, devicePlayers: Player[]): Backup {
  const { squad, matches } = backup;
  if (squad === null) {
    return backup;
  }
  const pairs = pairByName(
    excludeSharedIds(squad.players, devicePlayers),
    excludeSharedIds(devicePlayers, squad.players),
  );
  const deviceIdsByBackupId = new Map(
    Array.from(pairs, ([backupPlayer, devicePlayer]) => [backupPlayer.id, devicePlayer.id]),
  );
  function mapId(playerId: string): string {
    return deviceIdsByBackupId.get(playerId) ?? playerId;
  }
  return {
    ...backup,
    squad: { ...squad, players: mapPlayers(squad.players, mapId) },
    matches: matches.map(match => ({
      ...match,
      events: match.events.map(event => mapEvent(event, mapId)),
      lineup: match.lineup && mapLineup(match.lineup, mapId),
    })),
  };
}

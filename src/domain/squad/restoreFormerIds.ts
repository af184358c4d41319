import type { Match } from '../match/schema';
import { pairByName } from './pairByName';
import type { Player } from './schema';

/** Returns the squad players who are named in the events or the line-up of match, in that order. */
function listMatchPlayers({ events, lineup }: Match): Player[] {
  const eventPlayers = events
    .flatMap(event => (event.type === 'goal' ? [event.player, event.assist] : [event.player]))
    .flatMap(participant =>
      participant?.playerId
        ? [{ id: participant.playerId, name: participant.name, number: null }]
        : [],
    );
  return [...eventPlayers, ...(lineup?.players ?? [])];
}

/** Returns the players of matches who are not in squadPlayers, as they last appeared. */
function findFormerPlayers(matches: Match[], squadPlayers: Player[]): Player[] {
  const players = [...matches]
    .sort((first, second) => (first.playedAt < second.playedAt ? -1 : 1))
    .flatMap(listMatchPlayers);
  const playersById = new Map(players.map(player => [player.id, player]));
  squadPlayers.forEach(({ id }) => playersById.delete(id));
  return [...playersById.values()];
}

/**
 * Returns nextPlayers. Each one who is not in previousPlayers takes the id of a removed player of
 * the same name in matches, if there is one, so that both count as one person.
 */
export function restoreFormerIds(
  nextPlayers: Player[],
  previousPlayers: Player[],
  matches: Match[],
): Player[] {
  const addedPlayers = nextPlayers.filter(
    player => !previousPlayers.some(({ id }) => id === player.id),
  );
  const pairs = pairByName(addedPlayers, findFormerPlayers(matches, previousPlayers));
  return nextPlayers.map(player => ({ ...player, id: pairs.get(player)?.id ?? player.id }));
}

import { SHIRT_NUMBER_RANGE } from '../shared/schema';
import type { Player } from './schema';

const UNNUMBERED_SORT_KEY = SHIRT_NUMBER_RANGE.max + 1;

/** Orders by shirt number; players without one follow, by name. */
export function comparePlayers(first: Player, second: Player): number {
  return (
    (first.number ?? UNNUMBERED_SORT_KEY) - (second.number ?? UNNUMBERED_SORT_KEY) ||
    first.name.localeCompare(second.name)
  );
}

export function sortPlayers(players: readonly Player[]): Player[] {
  return [...players].sort(comparePlayers);
}

/** Replaces the element of players that has player.id, or appends player if there is none. */
export function upsertPlayer(players: Player[], player: Player): Player[] {
  return players.some(({ id }) => id === player.id)
    ? players.map(existing => (existing.id === player.id ? player : existing))
    : [...players, player];
}

export function removePlayer(players: Player[], playerId: string): Player[] {
  return players.filter(({ id }) => id !== playerId);
}

/** Returns the text of a player's row in reading order, for example "9 Ruby". */
export function formatPlayer({ name, number }: Omit<Player, 'id'>): string {
  return number === null ? name : `${number} ${name}`;
}

/** Returns the accessible name of a player, for example "Ruby, number 9". */
export function describePlayer({ name, number }: Omit<Player, 'id'>): string {
  return number === null ? name : `${name}, number ${number}`;
}

import { createSearchKey } from '../text/text';
import type { Player } from './schema';

interface NamedEntry {
  name: string;
  /** Null or empty if the entry has no shirt number. */
  number: number | string | null;
}

/**
 * Maps each element of entries to the element of players that has its name, ignoring case and
 * accents, if any. Equal name and number pair first, so that two players with one name keep their
 * identities. A player is paired at most once.
 */
export function pairByName<Entry extends NamedEntry>(
  entries: Entry[],
  players: Player[],
): Map<Entry, Player> {
  const pairs = new Map<Entry, Player>();
  const unpairedKeys = new Map(players.map(player => [player, createSearchKey(player.name)]));
  for (const isNumberRequired of [true, false]) {
    for (const entry of entries.filter(candidate => !pairs.has(candidate))) {
      const nameKey = createSearchKey(entry.name);
      const player = players.find(
        candidate =>
          unpairedKeys.get(candidate) === nameKey &&
          (!isNumberRequired || Number(candidate.number) === Number(entry.number)),
      );
      if (player !== undefined) {
        pairs.set(entry, player);
        unpairedKeys.delete(player);
      }
    }
  }
  return pairs;
}

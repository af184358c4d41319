import type { Match } from '../match/schema';
import type { Tactic } from '../tactic/schema';
import { createSearchKey } from '../text/text';

/** Records are immutable, so a key is computed once per record, not once per keystroke. */
const searchKeyCache = new WeakMap<object, string>();

function filterByQuery<Item extends object>(
  items: Item[],
  query: string,
  getSearchText: (item: Item) => string,
): Item[] {
  const queryKey = createSearchKey(query);
  if (queryKey === '') {
    return items;
  }
  const queryWords = queryKey.split(' ');
  return items.filter(item => {
    const searchKey = searchKeyCache.get(item) ?? createSearchKey(getSearchText(item));
    searchKeyCache.set(item, searchKey);
    return queryWords.every(word => searchKey.includes(word));
  });
}

/** Returns the tactics whose name contains every word of query, ignoring case and accents. */
export function searchTactics(tactics: Tactic[], query: string): Tactic[] {
  return filterByQuery(tactics, query, tactic => tactic.name);
}

/** The "v" or "vs" that users type between two team names. */
const VERSUS_PATTERN = /\svs?\.?(?=\s)/i;

/** Returns the matches whose "Lions 2-1 Tigers" text contains every word of query. */
export function searchMatches(matches: Match[], query: string): Match[] {
  return filterByQuery(
    matches,
    query.replace(VERSUS_PATTERN, ''),
    match => `${match.homeName} ${match.homeScore}-${match.awayScore} ${match.awayName}`,
  );
}

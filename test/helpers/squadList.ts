import { parseSquadList } from '../../src/domain/squad/paste/parseSquadList';

export const EXPECTED_PLAYERS = ['7|Zoë Martin', '10|Ana de la Cruz', "1|Kai O'Neil"];

/** Returns "number|name" for each included row of text. */
export function parsePlayers(text: string) {
  return parseSquadList(text)
    .value?.filter(row => row.isIncluded)
    .map(row => `${row.number}|${row.name}`);
}

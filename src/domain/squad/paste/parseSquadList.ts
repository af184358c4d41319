import type { FieldResult } from '../../text/fields';
import { MAX_PLAYER_COUNT } from '../schema';
import { cleanText } from './cleanText';
import type { ImportRow } from './importRow';
import { parseLines } from './parseLines';
import { parseTable } from './parseTable';

/** In UTF-16 code units. It admits a full squad from a spreadsheet with dozens of columns. */
export const MAX_LIST_LENGTH = 20_000;
const MAX_ROW_COUNT = 120;

export const LIST_TOO_LONG_ERROR = `That is too long for a squad list. Paste just the names and numbers of up to ${MAX_PLAYER_COUNT} players.`;
const NO_NAMES_ERROR = 'No names found. Put each player on a line, like “7 Zoë Martin”.';

function countTextLines(text: string): number {
  return text.split('\n').filter(line => /[^\s,;]/.test(line)).length;
}

/** Parses a list from a message or a spreadsheet. Text that is not a player is an excluded row. */
export function parseSquadList(input: string): FieldResult<ImportRow[]> {
  if (input.length > MAX_LIST_LENGTH) {
    return { value: null, error: LIST_TOO_LONG_ERROR };
  }
  const text = cleanText(input);
  if (countTextLines(text) > MAX_ROW_COUNT) {
    return { value: null, error: LIST_TOO_LONG_ERROR };
  }
  const rows = parseTable(text) ?? parseLines(text);
  if (rows.length > MAX_ROW_COUNT) {
    return { value: null, error: LIST_TOO_LONG_ERROR };
  }
  if (rows.every(row => row.name === '')) {
    return { value: null, error: NO_NAMES_ERROR };
  }
  return {
    value: rows.map(row => ({ ...row, number: row.number.replace(/^0+(?=\d)/, '') })),
    error: null,
  };
}

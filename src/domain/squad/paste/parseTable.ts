import Papa from 'papaparse';
import {
  type Columns,
  findColumnsByContent,
  findColumnsByHeader,
  isNumberCell,
} from './findColumns';
import { createExcludedRow, type ImportRow } from './importRow';
import { hasNoteWord } from './keywords';
import { findCellNumber, hasLetter, parseEntry } from './parseEntry';
import { isNote } from './parseLines';

const DELIMITERS = ['\t', ';', '|', ','];
/** What people and spreadsheets write in the number cell of a player without a number. */
const MISSING_NUMBER_PATTERN = /^(?:[-–—?.]*|#?n\/?a|tb[acd]|none|null|nan)$/i;

/** Returns the rows of text that contain a letter or a digit, as trimmed cells. */
function splitCells(text: string, delimiter: string): string[][] {
  // A space between the delimiter and an opening quote would make the quote part of the cell.
  const csv = text.replaceAll(`${delimiter} "`, `${delimiter}"`);
  const { data, errors } = Papa.parse<string[]>(csv, { delimiter, newline: '\n' });
  // An unbalanced quote would merge every later line into one cell.
  const rows = errors.length === 0 ? data : text.split('\n').map(line => line.split(delimiter));
  return rows
    .map(cells => cells.map(cell => cell.replace(/\s+/g, ' ').trim()))
    .filter(cells => cells.some(cell => hasLetter(cell) || isNumberCell(cell)));
}

function joinCells(cells: string[]): string {
  return cells.filter(cell => cell !== '').join(' ');
}

function parseRow(cells: string[], { nameIndexes, numberIndex }: Columns): ImportRow {
  // A line without the delimiter is a player without a number, or a note.
  const isDelimited = cells.length > 1;
  const nameCells = isDelimited ? nameIndexes.map(index => cells[index] ?? '') : cells;
  const numberCell = isDelimited && numberIndex !== null ? (cells[numberIndex] ?? '') : '';
  const nameText = joinCells(nameCells);
  const entry = parseEntry(nameText);
  const numberText = MISSING_NUMBER_PATTERN.test(numberCell) ? entry.number : numberCell;
  const number = findCellNumber(numberText) ?? numberText;
  const isPlayer =
    entry.name === '' ? isNumberCell(number) : !isNote(nameText) && !hasNoteWord(numberCell);
  return isPlayer
    ? { name: entry.name, number, isIncluded: true }
    : createExcludedRow(joinCells(cells));
}

function parseTableWithHeader(rows: string[][]): ImportRow[] | null {
  for (const [index, headings] of rows.entries()) {
    const bodyRows = rows.slice(index + 1);
    const columns = findColumnsByHeader(headings, bodyRows);
    if (columns !== null) {
      return [
        ...rows.slice(0, index).map(cells => createExcludedRow(joinCells(cells))),
        ...bodyRows.map(cells => parseRow(cells, columns)),
      ];
    }
  }
  return null;
}

/** Distinguishes rows that each hold one player from lines that each list several. */
function hasOnePlayerPerRow(rows: string[][], delimiter: string): boolean {
  const hasNumberColumn = rows.filter(cells => cells.some(isNumberCell)).length * 2 >= rows.length;
  const hasNamePairs = rows.every(
    ([first = '', second = '', ...others]) =>
      others.length === 0 && !first.includes(':') && parseEntry(second).number === '',
  );
  return delimiter === '\t' || hasNumberColumn || hasNamePairs;
}

function parseTableWithoutHeader(rows: string[][], delimiter: string): ImportRow[] | null {
  const delimitedRows = rows.filter(cells => cells.length > 1);
  const isTable =
    delimitedRows.length >= 2 &&
    delimitedRows.length * 2 > rows.length &&
    hasOnePlayerPerRow(delimitedRows, delimiter);
  const columns = isTable ? findColumnsByContent(delimitedRows) : null;
  if (columns === null) {
    return null;
  }
  return rows.map(cells => {
    const row = parseRow(cells, columns);
    // A word at the top of the number column is a heading that findColumnKind does not know.
    const isHeader = cells === delimitedRows[0] && hasLetter(row.number);
    return isHeader ? createExcludedRow(joinCells(cells)) : row;
  });
}

/** Parses delimited text with one player on each row. Returns null if text is not a table. */
export function parseTable(text: string): ImportRow[] | null {
  for (const delimiter of DELIMITERS.filter(candidate => text.includes(candidate))) {
    const rows = splitCells(text, delimiter);
    const importRows = parseTableWithHeader(rows) ?? parseTableWithoutHeader(rows, delimiter);
    if (importRows !== null) {
      return importRows;
    }
  }
  return null;
}

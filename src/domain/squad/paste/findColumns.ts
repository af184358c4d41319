import { type ColumnKind, findColumnKind, isRole } from './keywords';
import { findCellNumber, hasLetter, parseEntry } from './parseEntry';

export interface Columns {
  /** The cells at these indexes, joined in this order, are the name. */
  nameIndexes: number[];
  numberIndex: number | null;
}

function getColumnCells(rows: string[][], columnIndex: number): string[] {
  return rows.map(cells => cells[columnIndex] ?? '').filter(cell => cell !== '');
}

function isMajority(cells: string[], predicate: (cell: string) => boolean): boolean {
  return cells.filter(predicate).length * 2 > cells.length;
}

function isNameCell(cell: string): boolean {
  const { name } = parseEntry(cell);
  return hasLetter(name) && !isRole(name) && !/\d/.test(name);
}

function hasDistinctCells(cells: string[]): boolean {
  return new Set(cells).size * 2 > cells.length;
}

/** Returns true if numbers counts upwards from 0 or 1 in steps of 1, as a row index does. */
export function isRowIndex(numbers: string[]): boolean {
  const start = Number(numbers[0]);
  return start <= 1 && numbers.every((number, index) => Number(number) === start + index);
}

/** Of several number columns, prefers one that is neither a row index nor repetitive, like age. */
function selectNumberColumn(rows: string[][], columnIndexes: number[]): number | null {
  const preferredIndex = columnIndexes.find(columnIndex => {
    const cells = getColumnCells(rows, columnIndex);
    return !isRowIndex(cells) && hasDistinctCells(cells);
  });
  return preferredIndex ?? columnIndexes[0] ?? null;
}

/** Returns the columns that headings names, or null if it is not a header row. */
export function findColumnsByHeader(headings: string[], rows: string[][]): Columns | null {
  const kinds = headings.map(findColumnKind);
  function getIndexes(kind: ColumnKind): number[] {
    return kinds.flatMap((candidate, index) => (candidate === kind ? [index] : []));
  }
  const [name] = getIndexes('name');
  const [firstName] = getIndexes('firstName');
  const [lastName] = getIndexes('lastName');
  // Beside one part of a name, "Name" is the other part: "Name, Surname" or "Nom, Prénom".
  const nameParts = [firstName ?? name, lastName ?? name].filter(index => index !== undefined);
  const hasOtherColumns = headings.filter(heading => heading !== '').length > 1;
  if (nameParts.length === 0 || !hasOtherColumns || headings.some(isNumberCell)) {
    return null;
  }
  return {
    nameIndexes: [...new Set(nameParts)],
    numberIndex: getIndexes('shirtNumber')[0] ?? selectNumberColumn(rows, getIndexes('number')),
  };
}

export function isNumberCell(cell: string): boolean {
  return findCellNumber(cell) !== null;
}

/** Infers the columns of a table without a header. Returns null if no column holds names. */
export function findColumnsByContent(rows: string[][]): Columns | null {
  const columnCount = Math.max(...rows.map(cells => cells.length));
  const columns = Array.from({ length: columnCount }, (_, index) => getColumnCells(rows, index));
  function getIndexes(predicate: (cells: string[]) => boolean): number[] {
    return columns.flatMap((cells, index) => (predicate(cells) ? [index] : []));
  }
  const nameIndexes = getIndexes(cells => isMajority(cells, isNameCell) && hasDistinctCells(cells));
  const [nameIndex] = nameIndexes;
  if (nameIndex === undefined) {
    return null;
  }
  const isSplitName =
    nameIndexes.includes(nameIndex + 1) &&
    isMajority(getColumnCells(rows, nameIndex), cell => !parseEntry(cell).name.includes(' '));
  const numberIndexes = getIndexes(cells =>
    isMajority(cells, cell => isNumberCell(cell) && Number(findCellNumber(cell)) < 1000),
  );
  return {
    nameIndexes: isSplitName ? [nameIndex, nameIndex + 1] : [nameIndex],
    numberIndex: selectNumberColumn(rows, numberIndexes),
  };
}

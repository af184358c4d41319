import type { Board } from './schema';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isDeepEqual(first: unknown, second: unknown): boolean {
  if (first === second || !isObject(first) || !isObject(second)) {
    return first === second;
  }
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every(key => isDeepEqual(first[key], second[key]))
  );
}

/** Compares by value. Edits share their unchanged parts, which are skipped by reference. */
export function isSameBoard(first: Board, second: Board): boolean {
  return isDeepEqual(first, second);
}

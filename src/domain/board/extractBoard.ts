import type { Board } from './schema';

/** Returns only the Board fields of a record that extends Board, such as a Tactic. */
export function extractBoard(record: Board): Board {
  return {
    tokens: record.tokens,
    strokes: record.strokes,
    items: record.items,
    laterSteps: record.laterSteps,
    teamSize: record.teamSize,
    formations: record.formations,
    pitchView: record.pitchView,
    hasBuildOutLines: record.hasBuildOutLines,
  };
}

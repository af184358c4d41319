import { isSameBoard } from './isSameBoard';
import type { Board } from './schema';

const MAX_UNDO_COUNT = 50;

interface Snapshot {
  board: Board;
  /** The selected step. Undo and redo restore it, so that their effect is visible. */
  stepIndex: number;
}

interface Change {
  before: Snapshot;
  after: Snapshot;
}

interface EditHistory extends Snapshot {
  /** Both stacks have their top at the end. */
  undoStack: Change[];
  redoStack: Change[];
}

export function createEditHistory(board: Board): EditHistory {
  return { board, stepIndex: 0, undoStack: [], redoStack: [] };
}

/** Selects a step without adding an undo entry. stepIndex is limited to the last step. */
export function selectStep(history: EditHistory, stepIndex: number): EditHistory {
  return { ...history, stepIndex: Math.min(stepIndex, history.board.laterSteps.length) };
}

/** Adds one undo entry, or returns history itself if board equals the current board. */
export function recordEdit(
  history: EditHistory,
  board: Board,
  stepIndex = history.stepIndex,
): EditHistory {
  if (isSameBoard(board, history.board)) {
    return history;
  }
  const before = { board: history.board, stepIndex: history.stepIndex };
  const after = { board, stepIndex: Math.min(stepIndex, board.laterSteps.length) };
  const undoStack = [...history.undoStack, { before, after }].slice(-MAX_UNDO_COUNT);
  return { ...after, undoStack, redoStack: [] };
}

export function undoEdit(history: EditHistory): EditHistory {
  const change = history.undoStack.at(-1);
  if (!change) {
    return history;
  }
  return {
    ...change.before,
    undoStack: history.undoStack.slice(0, -1),
    redoStack: [...history.redoStack, change],
  };
}

export function redoEdit(history: EditHistory): EditHistory {
  const change = history.redoStack.at(-1);
  if (!change) {
    return history;
  }
  return {
    ...change.after,
    undoStack: [...history.undoStack, change],
    redoStack: history.redoStack.slice(0, -1),
  };
}

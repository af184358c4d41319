import { useState } from 'react';
import { showToast } from '../../../design-system';
import {
  createEditHistory,
  recordEdit,
  redoEdit,
  selectStep,
  undoEdit,
} from '../../../domain/board/editHistory';
import { findLimitError } from '../../../domain/board/limits';
import type { Board } from '../../../domain/board/schema';

export type BoardTransform = (board: Board, stepIndex: number) => Board;

export interface Editor {
  board: Board;
  stepIndex: number;
  canUndo: boolean;
  canRedo: boolean;
  /**
   * Applies transformBoard as one undo entry and selects nextStepIndex, if given. Returns false if
   * nothing changed, or if the result exceeds a limit, in which case a toast names the limit.
   */
  editBoard(transformBoard: BoardTransform, nextStepIndex?: number): boolean;
  undoEdit(): void;
  redoEdit(): void;
  selectStep(stepIndex: number): void;
}

/** draftBoard is applied as the first edit of initialBoard, so restoring a draft can be undone. */
export function useBoardEditor(initialBoard: Board, draftBoard = initialBoard): Editor {
  const [history, setHistory] = useState(() =>
    recordEdit(createEditHistory(initialBoard), draftBoard),
  );
  const { board, stepIndex } = history;

  return {
    board,
    stepIndex,
    canUndo: history.undoStack.length > 0,
    canRedo: history.redoStack.length > 0,
    editBoard(transformBoard, nextStepIndex) {
      const editedBoard = transformBoard(board, stepIndex);
      const limitError = findLimitError(board, editedBoard);
      if (limitError !== null) {
        showToast({ message: limitError, tone: 'error' });
        return false;
      }
      const nextHistory = recordEdit(history, editedBoard, nextStepIndex);
      setHistory(nextHistory);
      return nextHistory !== history;
    },
    undoEdit: () => setHistory(undoEdit),
    redoEdit: () => setHistory(redoEdit),
    selectStep: index => setHistory(current => selectStep(current, index)),
  };
}

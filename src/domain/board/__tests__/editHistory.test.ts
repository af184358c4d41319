import { createBoard } from '../createBoard';
import { createEditHistory, recordEdit, redoEdit, selectStep, undoEdit } from '../editHistory';
import { addStep, deleteStep } from '../editSteps';
import { movePiece } from '../pieces';
import { clearDrawings } from '../strokes';

const BOARD = createBoard('4-4-2');

function recordMove(history, x) {
  return recordEdit(history, movePiece(history.board, history.stepIndex, 'h1', { x, y: 0.5 }));
}

it('restores the previous board on undo', () => {
  expect(undoEdit(recordMove(createEditHistory(BOARD), 0.3)).board).toBe(BOARD);
});

it('restores the edit on redo', () => {
  const history = redoEdit(undoEdit(recordMove(createEditHistory(BOARD), 0.3)));

  expect(history.board.tokens[0].x).toBe(0.3);
});

it('drops the redo entries on a new edit', () => {
  const history = recordMove(undoEdit(recordMove(createEditHistory(BOARD), 0.3)), 0.4);

  expect(history.redoStack).toEqual([]);
});

it('adds no undo entry for an edit that changes nothing', () => {
  expect(recordEdit(createEditHistory(BOARD), clearDrawings(BOARD, 0)).undoStack).toEqual([]);
});

it('undoes the last 50 edits and no more', () => {
  let history = createEditHistory(BOARD);
  for (let percent = 11; percent <= 70; percent++) {
    history = recordMove(history, percent / 100);
  }

  for (let count = 0; count < 60; count++) {
    history = undoEdit(history);
  }

  expect(history.board.tokens[0].x).toBe(0.2);
});

it('selects the step of the edit on undo', () => {
  const history = recordMove(selectStep(createEditHistory(addStep(BOARD)), 1), 0.3);

  expect(undoEdit(selectStep(history, 0)).stepIndex).toBe(1);
});

it('selects the previous step when the last one is deleted', () => {
  const history = selectStep(createEditHistory(addStep(BOARD)), 1);

  expect(recordEdit(history, deleteStep(history.board, 1)).stepIndex).toBe(0);
});

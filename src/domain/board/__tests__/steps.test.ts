import { createBoard } from '../createBoard';
import { addStep, deleteStep, duplicateStep } from '../editSteps';
import { findPiece, movePiece } from '../pieces';
import { getSteps } from '../steps';
import { addStroke, clearDrawings, removeStroke } from '../strokes';

const BOARD = movePiece(createBoard('4-4-2'), 0, 'h9', { x: 0.6, y: 0.5 });
const RUN = {
  kind: 'arrow',
  color: '#FFFFFF',
  width: 4,
  lineType: 'run',
  points: [
    { x: 0.6, y: 0.5 },
    { x: 0.8, y: 0.5 },
  ],
};

function listStrikerPositions(board) {
  return getSteps(board).map(step => findPiece(step, 'h9').x);
}

function listStrokeCounts(board) {
  return getSteps(board).map(step => step.strokes.length);
}

describe('addStep', () => {
  it('moves a player to the tip of its arrow', () => {
    expect(listStrikerPositions(addStep(addStroke(BOARD, 0, RUN)))).toEqual([0.6, 0.8]);
  });

  it('starts without drawings', () => {
    expect(listStrokeCounts(addStep(addStroke(BOARD, 0, RUN)))).toEqual([1, 0]);
  });
});

it('inserts a duplicate step, with its drawings, after the original', () => {
  const board = addStep(addStroke(BOARD, 0, RUN));

  expect(listStrokeCounts(duplicateStep(board, 0))).toEqual([1, 1, 0]);
});

describe('deleteStep', () => {
  it('makes step 2 the first step', () => {
    expect(listStrikerPositions(deleteStep(addStep(addStroke(BOARD, 0, RUN)), 0))).toEqual([0.8]);
  });

  it('keeps the only step', () => {
    expect(deleteStep(BOARD, 0)).toBe(BOARD);
  });
});

describe('moving a token', () => {
  it('leaves earlier steps unchanged', () => {
    const board = movePiece(addStep(BOARD), 1, 'h9', { x: 0.7, y: 0.5 });

    expect(listStrikerPositions(board)).toEqual([0.6, 0.7]);
  });

  it('also moves it in following steps until it moves on its own', () => {
    const board = addStep(addStroke(addStep(BOARD), 1, RUN));

    const movedBoard = movePiece(board, 0, 'h9', { x: 0.55, y: 0.5 });

    expect(listStrikerPositions(movedBoard)).toEqual([0.55, 0.55, 0.8]);
  });
});

describe('strokes', () => {
  it('discards a stroke with fewer than 2 points', () => {
    expect(addStroke(BOARD, 0, { ...RUN, points: [{ x: 0.5, y: 0.5 }] })).toBe(BOARD);
  });

  it('moves the player in existing later steps when an arrow is added', () => {
    const board = addStroke(addStep(addStep(BOARD)), 0, RUN);

    expect(listStrikerPositions(board)).toEqual([0.6, 0.8, 0.8]);
  });

  it('removes the movement from later steps when its arrow is erased', () => {
    const board = removeStroke(addStep(addStep(addStroke(BOARD, 0, RUN))), 0, 's1');

    expect(listStrikerPositions(board)).toEqual([0.6, 0.6, 0.6]);
  });

  it('removes the movement from later steps when the drawings are cleared', () => {
    const board = clearDrawings(addStep(addStroke(BOARD, 0, RUN)), 0);

    expect(listStrikerPositions(board)).toEqual([0.6, 0.6]);
  });

  it('keeps a dragged position in the next step when an unrelated arrow is erased', () => {
    const arrow = { ...RUN, points: RUN.points.map(point => ({ ...point, y: 0.1 })) };
    const board = movePiece(addStep(addStroke(BOARD, 0, arrow)), 1, 'h9', { x: 0.7, y: 0.5 });

    expect(listStrikerPositions(removeStroke(board, 0, 's1'))).toEqual([0.6, 0.7]);
  });

  it('gives a new stroke an unused id after an erase', () => {
    const board = removeStroke(addStroke(addStroke(BOARD, 0, RUN), 0, RUN), 0, 's1');

    expect(addStroke(board, 0, RUN).strokes.map(stroke => stroke.id)).toEqual(['s2', 's1']);
  });

  it('clears the drawings of one step only', () => {
    const board = duplicateStep(addStroke(BOARD, 0, RUN), 0);

    expect(listStrokeCounts(clearDrawings(board, 1))).toEqual([1, 0]);
  });
});

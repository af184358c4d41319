import { createStrokeFixture, createTokenFixture } from '../../../../test/fixtures/records';
import { createBoard } from '../createBoard';
import { addStep, duplicateStep } from '../editSteps';
import { addItem, removeItem } from '../items';
import { countBoardBytes, findLimitError } from '../limits';
import { addStroke } from '../strokes';
import { addToken } from '../tokens';

const BOARD = createBoard('4-4-2');

function repeatEdit(count, editBoard) {
  return Array.from({ length: count }).reduce(board => editBoard(board), BOARD);
}

describe.each([
  ['tokens', 49, board => addToken(board, 0, 'home'), /up to 60 players/],
  ['items', 60, board => addItem(board, 0, { kind: 'cone' }), /up to 60 pieces of equipment/],
  ['steps', 19, addStep, /up to 20 steps/],
  ['strokes', 500, board => addStroke(board, 0, createStrokeFixture()), /up to 500 lines/],
])('the limit on %s', (_name, allowedEditCount, editBoard, expectedMessage) => {
  const fullBoard = repeatEdit(allowedEditCount, editBoard);

  it('allows the maximum', () => {
    expect(findLimitError(BOARD, fullBoard)).toBeNull();
  });

  it('rejects one more', () => {
    expect(findLimitError(fullBoard, editBoard(fullBoard))).toMatch(expectedMessage);
  });
});

it('applies the 1 MB limit across steps', () => {
  const points = Array.from({ length: 25_000 }, () => ({ x: 0.1234, y: 0.5678 }));
  const board = { ...BOARD, strokes: [createStrokeFixture({ points })] };

  expect(findLimitError(board, duplicateStep(board, 0))).toMatch(/This tactic is full/);
});

it('allows an edit that reduces a board over the limit', () => {
  const board = repeatEdit(70, result => addItem(result, 0, { kind: 'cone' }));

  expect(findLimitError(board, removeItem(board, 0, board.items[0]))).toBeNull();
});

it('never counts fewer bytes than UTF-8 needs', () => {
  const token = createTokenFixture({ label: '😀ø', player: { id: 'mei', name: '陳美玲' } });
  const board = { ...BOARD, tokens: [token], strokes: [createStrokeFixture()] };

  expect(countBoardBytes(board)).toBeGreaterThanOrEqual(Buffer.byteLength(JSON.stringify(board)));
});

import fc from 'fast-check';
import { createStrokeFixture, createTacticFixture } from '../../../../test/fixtures/records';
import { clampBoard } from '../clampBoard';
import { createBoard } from '../createBoard';
import { addStep } from '../editSteps';
import { extractBoard } from '../extractBoard';
import { flipBoard } from '../flipBoard';
import { addItem, DEFAULT_ZONE } from '../items';
import { findPiece, movePiece } from '../pieces';
import { getSteps } from '../steps';

const BOARD = createBoard('4-4-2');

describe('movePiece', () => {
  it('clamps any position so that the whole token is inside the pitch', () => {
    const coordinate = fc.double({ min: -50, max: 50, noNaN: true });
    fc.assert(
      fc.property(coordinate, coordinate, (x, y) => {
        const token = findPiece(movePiece(BOARD, 0, 'h9', { x, y }), 'h9');

        expect(Math.abs(token.x - 0.5) * 105).toBeLessThan(49.8001);
        expect(Math.abs(token.y - 0.5) * 68).toBeLessThan(31.3001);
      }),
    );
  });

  it('keeps a piece in the visible half', () => {
    const board = movePiece({ ...BOARD, pitchView: 'own-half' }, 0, 'h9', { x: 0.9, y: 0.5 });

    expect(findPiece(board, 'h9').x).toBe(0.5 - 2.7 / 105);
  });

  it('rounds the position to 4 decimals', () => {
    const board = movePiece(BOARD, 0, 'h9', { x: 1 / 3, y: 2 / 3 });

    expect(findPiece(board, 'h9')).toMatchObject({ x: 0.3333, y: 0.6667 });
  });
});

describe('clampBoard', () => {
  it('moves a stored token that is outside the pitch to its edge', () => {
    const board = { ...BOARD, tokens: [{ ...BOARD.tokens[0], x: 7, y: -1 }] };

    expect(clampBoard(board).tokens[0]).toMatchObject({ x: 1 - 2.7 / 105, y: 2.7 / 68 });
  });

  it('moves nothing because of the pitch view', () => {
    expect(clampBoard({ ...BOARD, pitchView: 'attacking-half' }).tokens).toEqual(BOARD.tokens);
  });
});

it('extracts a board without the other fields of a tactic', () => {
  expect(extractBoard(createTacticFixture(BOARD))).toEqual(BOARD);
});

describe('flipBoard', () => {
  const board = addStep({ ...addItem(BOARD, 0, DEFAULT_ZONE), strokes: [createStrokeFixture()] });

  it('mirrors tokens between the touchlines in every step', () => {
    const steps = getSteps(flipBoard(board));

    expect(steps.map(step => findPiece(step, 'h2').y)).toEqual([0.1404, 0.1404]);
  });

  it('mirrors strokes', () => {
    expect(flipBoard(board).strokes[0].points[0]).toEqual({ x: 0.4, y: 0.4 });
  });

  it('restores the board when applied twice', () => {
    expect(flipBoard(flipBoard(board))).toEqual(board);
  });
});

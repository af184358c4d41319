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
import { addToken, parseTokenText, removeToken, updateToken } from '../tokens';

const BOARD = createBoard('4-4-2');
const MAYA = { id: 'maya', name: 'Maya' };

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

describe('addToken', () => {
  it('adds the token at the pitch centre', () => {
    expect(addToken(BOARD, 0, 'home').tokens[11]).toMatchObject({ number: 12, x: 0.5, y: 0.5 });
  });

  it('takes the lowest free number', () => {
    expect(addToken(removeToken(BOARD, 'h4'), 0, 'home').tokens[10].number).toBe(4);
  });

  it('does not cover a token that is at the centre', () => {
    const board = addToken(addToken(BOARD, 0, 'home'), 0, 'home');

    expect(board.tokens[12]).toMatchObject({ x: 0.5, y: 0.5956 });
  });

  it('uses the centre of the visible half', () => {
    const board = addToken({ ...BOARD, pitchView: 'attacking-half' }, 0, 'home');

    expect(board.tokens[11]).toMatchObject({ x: 0.75, y: 0.5 });
  });

  it('uses a new id if the role id belongs to a renumbered token', () => {
    const board = updateToken(BOARD, 'h4', { team: 'home', number: 40, label: null });

    expect(addToken(board, 0, 'home').tokens[11]).toMatchObject({ id: 't1', number: 4 });
  });

  it('adds the token to every step', () => {
    const steps = getSteps(addToken(addStep(BOARD), 1, 'home'));

    expect(steps.map(step => step.tokens.length)).toEqual([12, 12]);
  });
});

describe('updateToken', () => {
  it('changes the token in every step', () => {
    const board = updateToken(addStep(BOARD), 'h9', { team: 'away', number: null, label: 'ST' });

    expect(getSteps(board).map(step => findPiece(step, 'h9').label)).toEqual(['ST', 'ST']);
  });

  it('takes a squad player from the token that had it', () => {
    const details = { team: 'home', number: 1, label: null, player: MAYA };

    const board = updateToken(updateToken(BOARD, 'h1', details), 'h9', details);

    expect(board.tokens.filter(token => token.player).map(token => token.id)).toEqual(['h9']);
  });
});

describe('parseTokenText', () => {
  it.each([
    [' 09 ', '', { number: 9, label: null }],
    ['', ' ST ', { number: null, label: 'ST' }],
    ['7', '⚽️😀', { number: 7, label: '⚽️😀' }],
  ])('parses %j and %j', (number, label, expected) => {
    expect(parseTokenText(number, label).value).toEqual(expected);
  });

  it.each([
    ['100', '', { numberError: 'Use a number from 1 to 99' }],
    ['0', 'ST', { numberError: 'Use a number from 1 to 99' }],
    ['9', 'LONG', { labelError: 'Use 3 characters or fewer' }],
    ['', ' ', { numberError: 'Enter a number or a label' }],
  ])('rejects %j and %j', (number, label, expected) => {
    expect(parseTokenText(number, label)).toMatchObject({ value: null, ...expected });
  });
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

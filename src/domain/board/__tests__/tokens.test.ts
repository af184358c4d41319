import { createBoard } from '../createBoard';
import { addStep } from '../editSteps';
import { findPiece } from '../pieces';
import { getSteps } from '../steps';
import { addToken, parseTokenText, removeToken, updateToken } from '../tokens';

const BOARD = createBoard('4-4-2');
const MAYA = { id: 'maya', name: 'Maya' };

describe('addToken', () => {
  it('adds the token at the pitch centre', () => {
    expect(addToken(BOARD, 0, 'home').tokens[11]).toMatchObject({ number: 12, x: 0.5, y: 0.5 });
  });

  it('uses the lowest free number', () => {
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

  it('unassigns a squad player from their previous token', () => {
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

import * as v from 'valibot';
import { getDistanceMetres, getMinDistanceMetres } from '../../../../test/helpers/distances';
import { clampBoard } from '../clampBoard';
import { createBoard } from '../createBoard';
import { listFormations } from '../formations';
import { addItem } from '../items';
import { movePiece } from '../pieces';
import { boardSchema, TEAM_SIZES } from '../schema';
import { SET_PLAYS } from '../setPlays';
import { applySetPlay } from '../teams';

function createSetPlayBoard(setPlay, teamSize) {
  return applySetPlay(createBoard(listFormations(teamSize)[0].name), 0, setPlay);
}

function listBallDistances({ tokens, items: [ball] }, team) {
  return tokens.filter(token => token.team === team).map(token => getDistanceMetres(token, ball));
}

describe.each(SET_PLAYS)('the %s preset', setPlay => {
  const [kickingTeam, opposingTeam] =
    setPlay === 'defending-corner' ? ['away', 'home'] : ['home', 'away'];

  describe.each(TEAM_SIZES)('at %i a side', teamSize => {
    const board = createSetPlayBoard(setPlay, teamSize);

    it('has one token per player', () => {
      expect(board.tokens).toHaveLength(2 * teamSize);
    });

    it('positions both teams and the ball inside the pitch', () => {
      expect(clampBoard(v.parse(boardSchema, board))).toEqual(board);
    });

    it('has no overlapping tokens', () => {
      expect(getMinDistanceMetres(board.tokens)).toBeGreaterThanOrEqual(5.4);
    });

    it('has a taker next to the ball', () => {
      expect(Math.min(...listBallDistances(board, kickingTeam))).toBeCloseTo(4.4, 0);
    });

    it('keeps opponents 9.15 m from the ball', () => {
      expect(Math.min(...listBallDistances(board, opposingTeam))).toBeGreaterThan(9.15);
    });
  });
});

describe('applySetPlay', () => {
  it.each(TEAM_SIZES)('has 2 receivers within 35 m of a goal kick at %i a side', teamSize => {
    const distances = listBallDistances(createSetPlayBoard('goal-kick', teamSize), 'home');

    const receiverDistances = distances.filter(distance => distance > 5 && distance < 35);

    expect(receiverDistances.length).toBeGreaterThanOrEqual(2);
  });

  it('moves the existing ball', () => {
    const board = addItem(createBoard('4-4-2'), 0, { kind: 'ball' });

    const { items } = applySetPlay(movePiece(board, 0, 'i1', { x: 0.2, y: 0.2 }), 0, 'goal-kick');

    expect(items).toEqual([{ id: 'i1', kind: 'ball', x: 0.0524, y: 0.5588 }]);
  });

  it('switches to the full pitch if the ball would be hidden', () => {
    const board = { ...createBoard('4-4-2'), pitchView: 'own-half' };

    expect(applySetPlay(board, 0, 'attacking-corner').pitchView).toBe('full');
  });
});

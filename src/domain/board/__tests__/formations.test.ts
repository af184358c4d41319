import { getMinDistanceMetres } from '../../../../test/helpers/distances';
import { createBoard } from '../createBoard';
import { findFormation, FORMATIONS, listFormations } from '../formations';
import { findPiece } from '../pieces';
import { addAwayTeam, applyFormation, removeAwayTeam } from '../teams';
import { addToken, removeToken, updateToken } from '../tokens';

function listNumbers(board, team = 'home') {
  return board.tokens.filter(token => token.team === team).map(token => token.number);
}

function applyPreset(board, name, team = 'home') {
  return applyFormation(board, 0, team, findFormation(name));
}

describe('createBoard', () => {
  it('numbers the home team 1 to 11', () => {
    expect(listNumbers(createBoard('4-4-2'))).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
  });

  it('takes the team size from the formation', () => {
    expect(createBoard('2-3-1').teamSize).toBe(7);
  });

  it('uses 4-4-2 for an unknown formation', () => {
    expect(createBoard('9-9-9').formations.home).toBe('4-4-2');
  });

  it.each(['Diamond', '1-2'])('has no goalkeeper in %s', name => {
    expect(listNumbers(createBoard(name))).not.toContain(1);
  });
});

describe('formations', () => {
  it('has unique names', () => {
    expect(new Set(FORMATIONS.map(({ name }) => name)).size).toBe(FORMATIONS.length);
  });

  it.each([
    [11, ['4-4-2', '4-3-3', '3-5-2', '4-2-3-1']],
    [9, ['3-2-3', '3-3-2', '3-4-1', '2-4-2']],
    [7, ['2-3-1', '3-2-1', '3-1-2', '2-1-2-1']],
  ])('lists the presets for %i a side', (teamSize, names) => {
    expect(listFormations(teamSize).map(({ name }) => name)).toEqual(names);
  });

  describe.each(FORMATIONS)('$name', ({ name, teamSize }) => {
    const board = addAwayTeam(createBoard(name), 0);

    it('has one token per player', () => {
      expect(board.tokens).toHaveLength(2 * teamSize);
    });

    it('keeps each team in its own half', () => {
      const tokensInOpposingHalf = board.tokens.filter(({ team, x }) =>
        team === 'home' ? x >= 0.5 : x < 0.5,
      );

      expect(tokensInOpposingHalf).toEqual([]);
    });

    it('has no overlapping tokens', () => {
      expect(getMinDistanceMetres(board.tokens)).toBeGreaterThanOrEqual(5.4);
    });
  });
});

describe('the away team', () => {
  it('has its number 2 on its own right-hand side', () => {
    const board = addAwayTeam(createBoard('4-4-2'), 0);

    expect(findPiece(board, 'h2')).toMatchObject({ x: 0.1714, y: 0.8596 });
    expect(findPiece(board, 'a2')).toMatchObject({ x: 0.8286, y: 0.1404 });
  });

  it('is removed without changing the home team', () => {
    const board = createBoard('4-4-2');

    expect(removeAwayTeam(addAwayTeam(board, 0))).toEqual(board);
  });

  it('switches to the full pitch if it would be hidden', () => {
    const board = { ...createBoard('4-4-2'), pitchView: 'own-half' };

    expect(addAwayTeam(board, 0).pitchView).toBe('full');
  });
});

describe('applyFormation', () => {
  it('keeps the number, label and role of an edited token', () => {
    const details = { team: 'home', number: 23, label: 'GK' };
    const board = updateToken(createBoard('4-4-2'), 'h1', details);

    const token = findPiece(applyPreset(board, '4-3-3'), 'h1');

    expect(token).toMatchObject({ number: 23, label: 'GK', x: 0.0476, y: 0.5 });
  });

  it('moves only the selected team', () => {
    const board = addAwayTeam(createBoard('4-4-2'), 0);

    const editedBoard = applyPreset(board, '3-5-2', 'away');

    expect(editedBoard.tokens.slice(0, 11)).toEqual(board.tokens.slice(0, 11));
    expect(editedBoard.formations).toEqual({ home: '4-4-2', away: '3-5-2' });
  });

  it('does not restore a deleted token', () => {
    const board = removeToken(createBoard('4-4-2'), 'h9');

    expect(applyPreset(board, '4-3-3').tokens).toHaveLength(10);
  });

  it('leaves an extra token where it is', () => {
    const board = addToken(createBoard('4-4-2'), 0, 'home');

    expect(findPiece(applyPreset(board, '4-3-3'), 'h12')).toMatchObject({ x: 0.5, y: 0.5 });
  });

  it('removes tokens from both teams for a smaller format', () => {
    const board = applyPreset(addAwayTeam(createBoard('4-4-2'), 0), '2-3-1');

    expect(listNumbers(board, 'home')).toEqual([1, 2, 3, 7, 8, 9, 11]);
    expect(listNumbers(board, 'away')).toEqual([1, 2, 3, 7, 8, 9, 11]);
  });

  it('adds tokens with unused numbers for a larger format', () => {
    const details = { team: 'home', number: 10, label: null };
    const board = applyPreset(updateToken(createBoard('2-3-1'), 'h9', details), '4-4-2');

    expect(listNumbers(board)).toEqual([1, 2, 3, 7, 8, 10, 11, 4, 5, 6, 9]);
  });

  it('adds no away team when the format changes', () => {
    expect(listNumbers(applyPreset(createBoard('4-4-2'), '2-3-1'), 'away')).toEqual([]);
  });
});

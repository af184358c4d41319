import { createLineupFixture } from '../../../../test/fixtures/lineup';
import { createGoalFixture } from '../../../../test/fixtures/matchEvents';
import { createMatchFixture } from '../../../../test/fixtures/records';
import type { Match } from '../../match/schema';
import { restoreFormerIds } from '../restoreFormerIds';
import type { Player } from '../schema';

const SAM_4 = { id: 'sam-4', name: 'Sam', number: 4 };
const SAM_9 = { id: 'sam-9', name: 'Sam', number: 9 };
const NEW_SAM = { id: 'new', name: 'Sam', number: null };

function createMatchWith(players: Player[], overrides: Partial<Match> = {}) {
  const lineup = createLineupFixture({ players, starterIds: [] });
  return createMatchFixture({ lineup, ...overrides });
}

function getRestoredIds(addedPlayers: Player[], squadPlayers: Player[], matches: Match[]) {
  const nextPlayers = [...squadPlayers, ...addedPlayers];
  return restoreFormerIds(nextPlayers, squadPlayers, matches).map(({ id }) => id);
}

describe('restoreFormerIds', () => {
  it('restores the id of a removed player and keeps the entered name and number', () => {
    const addedPlayer = { id: 'new', name: 'SAM', number: 7 };

    expect(restoreFormerIds([addedPlayer], [], [createMatchWith([SAM_4])])).toEqual([
      { id: 'sam-4', name: 'SAM', number: 7 },
    ]);
  });

  it('restores the id of a scorer in a match without a line-up', () => {
    const events = [createGoalFixture({ player: { playerId: 'sam-4', name: 'Sam' } })];

    expect(getRestoredIds([NEW_SAM], [], [createMatchFixture({ events })])).toEqual(['sam-4']);
  });

  it('keeps the new id if the player of that name is still in the squad', () => {
    expect(getRestoredIds([NEW_SAM], [SAM_4], [createMatchWith([SAM_4])])).toEqual([
      'sam-4',
      'new',
    ]);
  });

  it('keeps the id of a squad player who has the name of a removed one', () => {
    expect(getRestoredIds([], [SAM_9], [createMatchWith([SAM_4])])).toEqual(['sam-9']);
  });

  it('distinguishes two removed players of one name by number', () => {
    const addedPlayers = [NEW_SAM, { id: 'other-new', name: 'Sam', number: 4 }];

    expect(getRestoredIds(addedPlayers, [], [createMatchWith([SAM_4, SAM_9])])).toEqual([
      'sam-9',
      'sam-4',
    ]);
  });

  it('compares with the name in the latest match', () => {
    const matches = [
      createMatchWith([SAM_4], { playedAt: '2027-01-09T10:00:00.000Z' }),
      createMatchWith([{ ...SAM_4, name: 'Samuel' }], { playedAt: '2027-01-02T10:00:00.000Z' }),
    ];

    expect(getRestoredIds([NEW_SAM], [], matches)).toEqual(['sam-4']);
  });
});

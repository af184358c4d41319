import { createLineupFixture, createSubstitutionFixture } from '../../../../test/fixtures/lineup';
import type { MatchEvent } from '../../match/schema';
import { getRotation, getSentOffIds } from '../rotation';

function createCard(type: 'yellow-card' | 'red-card', playerId: string): MatchEvent {
  return { id: 'card-1', type, team: 'home', time: null, player: { playerId, name: playerId } };
}

describe('getRotation', () => {
  const lineup = createLineupFixture({
    substitutions: [createSubstitutionFixture(10, 'maya', 'priya')],
  });

  it('orders the bench by fewest minutes', () => {
    expect(getRotation(lineup, new Set()).bench).toMatchObject([{ id: 'ava' }, { id: 'maya' }]);
  });

  it('orders the pitch by most minutes', () => {
    expect(getRotation(lineup, new Set()).onPitch).toMatchObject([{ id: 'ruby' }, { id: 'priya' }]);
  });

  it('excludes a withdrawn player from the bench', () => {
    const { bench } = getRotation({ ...lineup, withdrawnIds: ['ava'] }, new Set());

    expect(bench).toMatchObject([{ id: 'maya' }]);
  });

  it('excludes a sent-off player from the bench', () => {
    expect(getRotation(lineup, new Set(['maya'])).bench).toMatchObject([{ id: 'ava' }]);
  });
});

describe('getSentOffIds', () => {
  it('includes a player with a red card', () => {
    expect([...getSentOffIds([createCard('red-card', 'ava')])]).toEqual(['ava']);
  });

  it('includes a cautioned player only after the second yellow card', () => {
    const events = ['ava', 'ruby', 'ruby'].map(playerId => createCard('yellow-card', playerId));

    expect([...getSentOffIds(events)]).toEqual(['ruby']);
  });
});

import { createLineupFixture, createSubstitutionFixture } from '../../../../test/fixtures/lineup';
import { createMatchFixture } from '../../../../test/fixtures/records';
import { getElapsedMs } from '../../match/clock';
import type { MatchEvent } from '../../match/schema';
import { getRotation, getSentOffIds } from '../rotation';

function createCard(type: 'yellow-card' | 'red-card', playerId: string): MatchEvent {
  return { id: 'card-1', type, team: 'home', time: null, player: { playerId, name: playerId } };
}

describe('getRotation', () => {
  const lineup = createLineupFixture({
    substitutions: [createSubstitutionFixture(10, 'maya', 'priya')],
  });

  const match = createMatchFixture({ status: 'live', elapsedMs: 0, runningSince: 0 });

  it('runs the clock of a substitute from the time of the substitution', () => {
    const [, priya] = getRotation(lineup, match, new Set()).onPitch;

    expect(getElapsedMs(priya!.playerClock, 900_000)).toBe(300_000);
  });

  it('stops the clock of a player who has come off', () => {
    const [, maya] = getRotation(lineup, match, new Set()).bench;

    expect(getElapsedMs(maya!.playerClock, 900_000)).toBe(600_000);
  });

  it('orders the bench by fewest minutes', () => {
    expect(getRotation(lineup, match, new Set()).bench).toMatchObject([
      { player: { id: 'ava' } },
      { player: { id: 'maya' } },
    ]);
  });

  it('orders the pitch by most minutes', () => {
    expect(getRotation(lineup, match, new Set()).onPitch).toMatchObject([
      { player: { id: 'ruby' } },
      { player: { id: 'priya' } },
    ]);
  });

  it('excludes a withdrawn player from the bench', () => {
    const { bench } = getRotation({ ...lineup, withdrawnIds: ['ava'] }, match, new Set());

    expect(bench).toMatchObject([{ player: { id: 'maya' } }]);
  });

  it('excludes a sent-off player from the bench', () => {
    expect(getRotation(lineup, match, new Set(['maya'])).bench).toMatchObject([
      { player: { id: 'ava' } },
    ]);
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

import { createLineupFixture, createSubstitutionFixture } from '../../../../test/fixtures/lineup';
import { clearMinutes, getPlayingTimes } from '../minutes';
import type { Lineup } from '../schema';

function getMinutesById(lineup: Lineup, minute: number) {
  return Object.fromEntries(
    getPlayingTimes(lineup, minute * 60_000).map(({ player, playedMs }) => [
      player.id,
      playedMs / 60_000,
    ]),
  );
}

describe('getPlayingTimes', () => {
  it('gives starters the elapsed time and the bench none', () => {
    const lineup = createLineupFixture();

    expect(getMinutesById(lineup, 20)).toEqual({ maya: 20, ruby: 20, ava: 0, priya: 0 });
  });

  it('splits the elapsed time at a substitution', () => {
    const lineup = createLineupFixture({
      substitutions: [createSubstitutionFixture(12, 'ruby', 'ava')],
    });

    expect(getMinutesById(lineup, 20)).toEqual({ maya: 20, ruby: 12, ava: 8, priya: 0 });
  });

  it('sums the intervals of a player who returns to the pitch', () => {
    const lineup = createLineupFixture({
      substitutions: [
        createSubstitutionFixture(10, 'ruby', 'ava'),
        createSubstitutionFixture(15, 'maya', 'ruby'),
      ],
    });

    expect(getMinutesById(lineup, 40)).toEqual({ maya: 15, ruby: 35, ava: 30, priya: 0 });
  });

  it('counts no time for a position while it is empty', () => {
    const lineup = createLineupFixture({
      substitutions: [
        createSubstitutionFixture(10, 'ruby', null),
        createSubstitutionFixture(15, null, 'ava'),
      ],
    });

    expect(getMinutesById(lineup, 20)).toEqual({ maya: 20, ruby: 10, ava: 5, priya: 0 });
  });

  it('counts no time for a substitution later than elapsedMs', () => {
    const lineup = createLineupFixture({
      substitutions: [createSubstitutionFixture(30, 'ruby', 'ava')],
    });

    expect(getMinutesById(lineup, 20)).toEqual({ maya: 20, ruby: 20, ava: 0, priya: 0 });
  });
});

describe('clearMinutes', () => {
  it('makes the players on the pitch the starters', () => {
    const lineup = createLineupFixture({
      substitutions: [createSubstitutionFixture(12, 'ruby', 'ava')],
    });

    expect(clearMinutes(lineup)).toMatchObject({ starterIds: ['maya', 'ava'], substitutions: [] });
  });
});

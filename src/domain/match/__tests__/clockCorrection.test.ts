import { createLineupFixture, createSubstitutionFixture } from '../../../../test/fixtures/lineup';
import { createMatchFixture } from '../../../../test/fixtures/records';
import { createGoalFixture } from '../../../../test/fixtures/matchEvents';
import { addSubstitution } from '../../lineup/substitutions';
import { getElapsedMs, MINUTE_MS, resetClock, selectPeriod, setElapsedMs } from '../clock';
import type { Match } from '../schema';

const liveMatch = createMatchFixture({ status: 'live', elapsedMs: 5_000, runningSince: 100_000 });

/** Returns a line-up in which Ava replaces Ruby after substitutionMinutes. */
function createLineup(substitutionMinutes: number) {
  return createLineupFixture({
    starterIds: ['ruby'],
    substitutions: [createSubstitutionFixture(substitutionMinutes, 'ruby', 'ava')],
  });
}

describe('resetClock', () => {
  it('pauses the match at 0', () => {
    expect(resetClock(liveMatch)).toMatchObject({
      status: 'paused',
      elapsedMs: 0,
      runningSince: null,
      periodElapsedMs: { 1: 0, 2: 0, ET1: 0, ET2: 0 },
    });
  });

  it('keeps the score and events', () => {
    const match = createMatchFixture({ homeScore: 1, events: [createGoalFixture()] });

    expect(resetClock(match)).toMatchObject({ homeScore: 1, events: [{ id: 'goal-1' }] });
  });

  it('clears minutes played', () => {
    const match = createMatchFixture({ elapsedMs: 900_000, lineup: createLineup(10) });

    expect(resetClock(match).lineup).toMatchObject({ starterIds: ['ava'], substitutions: [] });
  });

  it('clears the recorded reductions', () => {
    const loweredMatch = setElapsedMs(createMatchFixture({ elapsedMs: 900_000 }), 300_000, 0);

    expect(resetClock(loweredMatch).clockReductions).toBeUndefined();
  });
});

describe('setElapsedMs', () => {
  const secondHalfMatch = createMatchFixture({
    half: '2',
    elapsedMs: 3_720_000,
    periodElapsedMs: { 1: 3_600_000, 2: 120_000, ET1: 0, ET2: 0 },
  });

  it('keeps a live match running from the corrected time', () => {
    expect(getElapsedMs(setElapsedMs(liveMatch, 300_000, 160_000), 170_000)).toBe(310_000);
  });

  it('applies the difference to the selected period by default', () => {
    expect(setElapsedMs(secondHalfMatch, 3_900_000, 0).periodElapsedMs).toEqual({
      1: 3_600_000,
      2: 300_000,
      ET1: 0,
      ET2: 0,
    });
  });

  it('applies the difference to the given period', () => {
    expect(setElapsedMs(secondHalfMatch, 2_820_000, 0, '1').periodElapsedMs).toEqual({
      1: 2_700_000,
      2: 120_000,
      ET1: 0,
      ET2: 0,
    });
  });

  it('continues a reduction in the earlier period', () => {
    expect(setElapsedMs(secondHalfMatch, 3_000_000, 0).periodElapsedMs).toEqual({
      1: 3_000_000,
      2: 0,
      ET1: 0,
      ET2: 0,
    });
  });

  it('limits substitution times to the corrected time', () => {
    const match = createMatchFixture({ elapsedMs: 900_000, lineup: createLineup(10) });

    expect(setElapsedMs(match, 300_000, 0).lineup?.substitutions[0].elapsedMs).toBe(300_000);
  });

  it.each([
    [10, 600_000],
    [50, 2_700_000],
    [61, 2_760_000],
  ])(
    'moves a substitution at %i min to %i ms when the 1st half is cut from 60 to 45 min',
    (substitutionMinutes, expectedMs) => {
      const match = { ...secondHalfMatch, lineup: createLineup(substitutionMinutes) };

      const { lineup } = setElapsedMs(match, 2_820_000, 0, '1');

      expect(lineup?.substitutions[0].elapsedMs).toBe(expectedMs);
    },
  );

  it('keeps a half-time substitution at half-time when the 1st half is extended', () => {
    const match = { ...secondHalfMatch, lineup: createLineup(60) };

    const { lineup } = setElapsedMs(match, 3_840_000, 0, '1');

    expect(lineup?.substitutions[0].elapsedMs).toBe(3_720_000);
  });
});

describe('raising the clock after a reduction', () => {
  /** A live match at 40:00, in two halves of 20 minutes, with substitutions after 10 and 30. */
  const match = createMatchFixture({
    status: 'live',
    runningSince: 0,
    half: '2',
    elapsedMs: 2_400_000,
    periodElapsedMs: { 1: 1_200_000, 2: 1_200_000, ET1: 0, ET2: 0 },
    lineup: createLineupFixture({
      substitutions: [
        createSubstitutionFixture(10, 'ruby', 'ava'),
        createSubstitutionFixture(30, 'maya', 'priya'),
      ],
    }),
  });

  function correctClock(current: Match, minutes: number, nowMinutes = 0) {
    return setElapsedMs(current, minutes * MINUTE_MS, nowMinutes * MINUTE_MS);
  }

  function getSubstitutionMinutes({ lineup }: Match) {
    return lineup?.substitutions.map(({ elapsedMs }) => elapsedMs / MINUTE_MS);
  }

  it('restores the substitution times', () => {
    expect(getSubstitutionMinutes(correctClock(correctClock(match, 4), 40))).toEqual([10, 30]);
  });

  it('restores the time of each half', () => {
    expect(correctClock(correctClock(match, 4), 40).periodElapsedMs).toEqual({
      1: 1_200_000,
      2: 1_200_000,
      ET1: 0,
      ET2: 0,
    });
  });

  it('restores the substitution times after the clock ran on', () => {
    expect(getSubstitutionMinutes(correctClock(correctClock(match, 4), 43, 3))).toEqual([10, 30]);
  });

  it('restores the substitution times after two reductions', () => {
    const loweredMatch = correctClock(correctClock(match, 14), 4);

    expect(getSubstitutionMinutes(correctClock(loweredMatch, 40))).toEqual([10, 30]);
  });

  it('limits the restored times to the corrected time', () => {
    expect(getSubstitutionMinutes(correctClock(correctClock(match, 2), 25))).toEqual([10, 25]);
  });

  it('moves a substitution that was made at the mistyped time', () => {
    const loweredMatch = correctClock(match, 4);
    const substitution = createSubstitutionFixture(5, 'ava', 'ruby');
    const lineup = addSubstitution(loweredMatch.lineup!, substitution);

    const raisedMatch = correctClock({ ...loweredMatch, lineup }, 43, 3);

    expect(getSubstitutionMinutes(raisedMatch)).toEqual([10, 30, 41]);
  });

  it('keeps an earlier reduction when only the latest one is reverted', () => {
    const mistypedMatch = correctClock(correctClock(match, 25), 3, 10);

    expect(getSubstitutionMinutes(correctClock(mistypedMatch, 35, 10))).toEqual([10, 25]);
  });

  it('keeps the reduction of another half', () => {
    const extraTimeMatch = selectPeriod(correctClock(match, 25), 'ET1', 0);

    expect(getSubstitutionMinutes(correctClock(extraTimeMatch, 32, 5))).toEqual([10, 25]);
  });
});

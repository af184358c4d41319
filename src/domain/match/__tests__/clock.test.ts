import { createLineupFixture, createSubstitutionFixture } from '../../../../test/fixtures/lineup';
import { createMatchFixture } from '../../../../test/fixtures/records';
import { createGoalFixture } from '../../../../test/fixtures/matchEvents';
import {
  finishMatch,
  formatClock,
  getElapsedMs,
  getOfferedPeriod,
  pauseMatch,
  reopenMatch,
  resetClock,
  selectPeriod,
  setElapsedMs,
  startMatch,
  startPeriod,
} from '../clock';

const liveMatch = createMatchFixture({ status: 'live', elapsedMs: 5_000, runningSince: 100_000 });

/** Returns a line-up in which Ava replaces Ruby after substitutionMinutes. */
function createLineup(substitutionMinutes: number) {
  return createLineupFixture({
    starterIds: ['ruby'],
    substitutions: [createSubstitutionFixture(substitutionMinutes, 'ruby', 'ava')],
  });
}

describe('getElapsedMs', () => {
  it('adds the running interval of a live match', () => {
    expect(getElapsedMs(liveMatch, 160_000)).toBe(65_000);
  });

  it('ignores the current time for a paused match', () => {
    expect(getElapsedMs(createMatchFixture({ elapsedMs: 5_000 }), 160_000)).toBe(5_000);
  });

  it('is never less than elapsedMs when the device clock is set backwards', () => {
    expect(getElapsedMs(liveMatch, 40_000)).toBe(5_000);
  });
});

describe('status transitions', () => {
  it('changes paused to live on start', () => {
    expect(startMatch(createMatchFixture(), 100_000)).toMatchObject({
      status: 'live',
      runningSince: 100_000,
    });
  });

  it('keeps runningSince when a live match is started again', () => {
    expect(startMatch(liveMatch, 160_000).runningSince).toBe(100_000);
  });

  it('does not start a finished match', () => {
    expect(startMatch(createMatchFixture({ status: 'finished' }), 0).status).toBe('finished');
  });

  it('folds the running interval into elapsedMs on pause', () => {
    expect(pauseMatch(liveMatch, 160_000)).toMatchObject({
      status: 'paused',
      elapsedMs: 65_000,
      runningSince: null,
    });
  });

  it('pauses the clock on finish', () => {
    expect(finishMatch(liveMatch, 160_000)).toMatchObject({
      status: 'finished',
      elapsedMs: 65_000,
      runningSince: null,
    });
  });

  it('changes finished to paused on reopen', () => {
    expect(reopenMatch(createMatchFixture({ status: 'finished' })).status).toBe('paused');
  });
});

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
});

describe('selectPeriod', () => {
  it('does not change the elapsed time of a live match', () => {
    expect(getElapsedMs(selectPeriod(liveMatch, '2', 160_000), 170_000)).toBe(75_000);
  });

  it('accrues time to the period that was selected while it ran', () => {
    const match = pauseMatch(selectPeriod(liveMatch, '2', 160_000), 170_000);

    expect(match.periodElapsedMs).toEqual({ 1: 65_000, 2: 10_000, ET1: 0, ET2: 0 });
  });

  it('stores an extra-time period as half "ET"', () => {
    expect(selectPeriod(liveMatch, 'ET2', 160_000)).toMatchObject({
      half: 'ET',
      extraTimePeriod: 'ET2',
    });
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

describe('getOfferedPeriod', () => {
  it('offers the 2nd half when paused at the half length', () => {
    expect(getOfferedPeriod(createMatchFixture({ elapsedMs: 2_700_000 }))).toBe('2');
  });

  it('offers nothing before the half length', () => {
    expect(getOfferedPeriod(createMatchFixture({ elapsedMs: 2_699_999 }))).toBeNull();
  });

  it('offers nothing while the clock runs', () => {
    expect(
      getOfferedPeriod(startMatch(createMatchFixture({ elapsedMs: 2_700_000 }), 0)),
    ).toBeNull();
  });

  it('offers the second period of extra time after the first', () => {
    const extraTimeMatch = startPeriod(createMatchFixture(), 'ET1', 0);

    expect(getOfferedPeriod(pauseMatch(extraTimeMatch, 900_000))).toBe('ET2');
  });
});

describe('formatClock', () => {
  it.each([
    [0, '00:00'],
    [59_999, '00:59'],
    [3_504_000, '58:24'],
    [6_000_000, '100:00'],
    [59_999_000, '999:59'],
    [86_400_000, '999:59'],
  ])('formats %i ms as %s', (durationMs, expectedText) => {
    expect(formatClock(durationMs)).toBe(expectedText);
  });
});

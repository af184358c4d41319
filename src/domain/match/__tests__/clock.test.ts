import { createMatchFixture } from '../../../../test/fixtures/records';
import {
  finishMatch,
  formatClock,
  getElapsedMs,
  getOfferedPeriod,
  pauseMatch,
  reopenMatch,
  selectPeriod,
  startMatch,
  startPeriod,
} from '../clock';

const liveMatch = createMatchFixture({ status: 'live', elapsedMs: 5_000, runningSince: 100_000 });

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

describe('playedAt on start', () => {
  const createdAt = '2027-01-08T19:00:00.000Z';
  const preparedMatch = createMatchFixture({ createdAt, playedAt: createdAt });
  const kickOffMs = Date.parse('2027-01-09T10:00:00.000Z');

  it('becomes the kick-off time of a prepared match', () => {
    expect(startMatch(preparedMatch, kickOffMs).playedAt).toBe('2027-01-09T10:00:00.000Z');
  });

  it('keeps an edited date', () => {
    const match = { ...preparedMatch, playedAt: '2026-12-19T19:00:00.000Z' };

    expect(startMatch(match, kickOffMs).playedAt).toBe('2026-12-19T19:00:00.000Z');
  });

  it.each([{ elapsedMs: 1_000 }, { awayScore: 1 }])('does not change with %j', overrides => {
    expect(startMatch({ ...preparedMatch, ...overrides }, kickOffMs).playedAt).toBe(createdAt);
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

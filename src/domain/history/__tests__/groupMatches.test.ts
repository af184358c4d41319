import { createMatchFixture } from '../../../../test/fixtures/records';
import { formatMonthHeading } from '../dates';
import { groupMatchesByMonth } from '../groupMatches';

function createMatchOn(localTime, status = 'finished') {
  return createMatchFixture({ playedAt: new Date(localTime).toISOString(), status });
}

function summarizeGroups(matches) {
  return groupMatchesByMonth(matches).map(group => [
    group.month && formatMonthHeading(group.month, 'en-GB'),
    group.matches.length,
  ]);
}

describe('groupMatchesByMonth', () => {
  it('returns no group for no matches', () => {
    expect(groupMatchesByMonth([])).toEqual([]);
  });

  it('splits at local midnight of the first day of a month', () => {
    const matches = ['2027-01-09T10:00', '2027-01-01T00:00', '2026-12-31T23:59'].map(localTime =>
      createMatchOn(localTime),
    );

    expect(summarizeGroups(matches)).toEqual([
      ['January 2027', 2],
      ['December 2026', 1],
    ]);
  });

  it('separates the same month of different years', () => {
    const matches = [createMatchOn('2027-01-09T10:00'), createMatchOn('2026-01-09T10:00')];

    expect(summarizeGroups(matches)).toEqual([
      ['January 2027', 1],
      ['January 2026', 1],
    ]);
  });

  it('keeps an unfinished match of the newest month in that month', () => {
    const matches = [createMatchOn('2027-01-02T10:00', 'live'), createMatchOn('2027-01-09T10:00')];

    expect(summarizeGroups(matches)).toEqual([['January 2027', 2]]);
  });

  it('gives an unfinished match of an earlier month its own group', () => {
    const matches = [
      createMatchOn('2026-12-05T10:00', 'paused'),
      createMatchOn('2027-01-09T10:00'),
      createMatchOn('2026-12-12T10:00'),
    ];

    expect(summarizeGroups(matches)).toEqual([
      [null, 1],
      ['January 2027', 1],
      ['December 2026', 1],
    ]);
  });
});

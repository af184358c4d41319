import {
  formatDate,
  formatDateWithWeekday,
  formatIsoDay,
  formatMatchDay,
  formatMonthHeading,
  formatRelativeDate,
  replaceCalendarDay,
} from '../dates';

/** localTime has no offset, so it is read in the time zone of the test process. */
function createTimestamp(localTime) {
  return new Date(localTime).toISOString();
}

const NOW_MS = Date.parse('2027-01-11T10:00');

describe('formatRelativeDate', () => {
  it.each([
    ['2027-01-11T09:12', 'Today, 09:12'],
    ['2027-01-11T00:00', 'Today, 00:00'],
    ['2027-01-10T23:59', 'Yesterday'],
    ['2027-01-10T00:00', 'Yesterday'],
    ['2027-01-04T12:00', '4 Jan'],
    ['2027-01-12T12:00', '12 Jan'],
    ['2026-12-12T12:00', '12 Dec 2026'],
  ])('formats %s as "%s" on 11 January 2027', (localTime, expectedText) => {
    expect(formatRelativeDate(createTimestamp(localTime), NOW_MS, 'en-GB')).toBe(expectedText);
  });

  it('returns "Yesterday" across a year boundary', () => {
    const timestamp = createTimestamp('2026-12-31T23:00');

    expect(formatRelativeDate(timestamp, Date.parse('2027-01-01T01:00'))).toBe('Yesterday');
  });
});

describe('formatMatchDay', () => {
  it.each([
    ['2027-01-11T09:12', 'Today'],
    ['2027-01-10T09:12', 'Yesterday'],
    ['2026-12-19T09:12', 'Sat 19 Dec'],
  ])('formats %s as "%s" on 11 January 2027', (localTime, expectedText) => {
    expect(formatMatchDay(createTimestamp(localTime), NOW_MS, 'en-GB')).toBe(expectedText);
  });
});

describe('absolute dates', () => {
  const timestamp = createTimestamp('2027-01-09T23:30');

  it.each([
    ['en-GB', '9 Jan 2027'],
    ['en-US', 'Jan 9, 2027'],
    ['de-DE', '9. Jan. 2027'],
  ])('formats a date in locale %s as "%s"', (locale, expectedText) => {
    expect(formatDate(timestamp, locale)).toBe(expectedText);
  });

  it('puts the weekday before the date', () => {
    expect(formatDateWithWeekday(timestamp, 'en-GB')).toBe('Sat 9 Jan 2027');
  });

  it('formats a month heading with its year', () => {
    expect(formatMonthHeading(timestamp, 'en-GB')).toBe('January 2027');
  });

  it('uses Gregorian months in a locale with another default calendar', () => {
    expect(formatMonthHeading(timestamp, 'en-GB-u-ca-persian')).toBe('January 2027');
  });

  it('formats the local calendar day in ISO order', () => {
    expect(formatIsoDay(timestamp)).toBe('2027-01-09');
  });
});

describe('replaceCalendarDay', () => {
  it('keeps the local time and ignores the time of the selected day', () => {
    const timestamp = createTimestamp('2027-01-09T23:30');

    const movedTimestamp = replaceCalendarDay(timestamp, new Date('2026-07-04T00:00'));

    expect(movedTimestamp).toBe(createTimestamp('2026-07-04T23:30'));
  });

  it('moves from the 31st to a shorter month without overflow', () => {
    const timestamp = createTimestamp('2027-01-31T10:00');

    const movedTimestamp = replaceCalendarDay(timestamp, new Date('2027-02-06T00:00'));

    expect(movedTimestamp).toBe(createTimestamp('2027-02-06T10:00'));
  });
});

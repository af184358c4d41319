import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatTimestamp } from '../shared/timestamp';

/*
 * All date wording of the app. In every function, timestamp is an ISO string that is shown in the
 * device's time zone, and locale defaults to the device's locale.
 */

const MS_PER_MINUTE = 60_000;

const FORMAT_OPTIONS = {
  time: { hour: '2-digit', minute: '2-digit' },
  weekday: { weekday: 'short' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;

/** Constructing an Intl.DateTimeFormat is too slow to repeat for each list row. */
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(formatName: FormatName, locale?: string): Intl.DateTimeFormat {
  const cacheKey = `${formatName}:${locale ?? 'device'}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    const options = { ...FORMAT_OPTIONS[formatName], calendar: 'gregory', timeZone: 'UTC' };
    formatter = new Intl.DateTimeFormat(locale, options);
    formatterCache.set(cacheKey, formatter);
  }
  return formatter;
}

/**
 * A formatter keeps the time zone that it was constructed with. The cached formatters therefore
 * use UTC and receive the local time, which stays correct when the device's time zone changes.
 */
function formatLocalTime(timestamp: string, formatName: FormatName, locale?: string): string {
  const date = new Date(timestamp);
  const localTimeMs = date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE;
  return getFormatter(formatName, locale).format(localTimeMs);
}

function getRelativeDayName(timestamp: string, nowMs: number): 'Today' | 'Yesterday' | null {
  const elapsedDayCount = differenceInCalendarDays(nowMs, timestamp);
  if (elapsedDayCount === 0) {
    return 'Today';
  }
  return elapsedDayCount === 1 ? 'Yesterday' : null;
}

/** Returns for example "9 Jan 2027". */
export function formatDate(timestamp: string, locale?: string): string {
  return formatLocalTime(timestamp, 'date', locale);
}

/** Returns for example "Sat 9 Jan 2027". */
export function formatDateWithWeekday(timestamp: string, locale?: string): string {
  return `${formatLocalTime(timestamp, 'weekday', locale)} ${formatDate(timestamp, locale)}`;
}

/** Returns for example "January 2027". */
export function formatMonthHeading(timestamp: string, locale?: string): string {
  return formatLocalTime(timestamp, 'monthAndYear', locale);
}

/** Returns "Today, 09:12", "Yesterday", "4 Jan", or "12 Dec 2026" outside the year of nowMs. */
export function formatRelativeDate(timestamp: string, nowMs: number, locale?: string): string {
  const dayName = getRelativeDayName(timestamp, nowMs);
  if (dayName === 'Today') {
    return `${dayName}, ${formatLocalTime(timestamp, 'time', locale)}`;
  }
  const isCurrentYear = new Date(timestamp).getFullYear() === new Date(nowMs).getFullYear();
  return dayName ?? formatLocalTime(timestamp, isCurrentYear ? 'dayAndMonth' : 'date', locale);
}

/** Returns "Today", "Yesterday" or "Sat 2 Jan", for rows whose month heading gives the year. */
export function formatMatchDay(timestamp: string, nowMs: number, locale?: string): string {
  const dayName = getRelativeDayName(timestamp, nowMs);
  if (dayName) {
    return dayName;
  }
  const weekday = formatLocalTime(timestamp, 'weekday', locale);
  return `${weekday} ${formatLocalTime(timestamp, 'dayAndMonth', locale)}`;
}

/** Returns the local calendar day as "2027-01-09" in every locale, for keys and file names. */
export function formatIsoDay(timestamp: string): string {
  const date = new Date(timestamp);
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

/** Returns timestamp moved to the local year, month and day of day. Its local time is kept. */
export function replaceCalendarDay(timestamp: string, day: Date): string {
  const date = new Date(timestamp);
  date.setFullYear(day.getFullYear(), day.getMonth(), day.getDate());
  return formatTimestamp(date.getTime());
}

import { convertToAsciiDigits, type FieldResult } from '../text/fields';
import { getElapsedMs, getPeriodClock, splitDuration } from './clock';
import {
  getPeriod,
  getPeriodEndMinute,
  getPeriodLengthMinutes,
  getPeriodStartMinute,
} from './periods';
import { PERIODS, type Match, type MatchTime, type Period, type PeriodLengths } from './schema';

/** A minute and optional added time, each with an optional prime or apostrophe: 45′ + 2′. */
const MATCH_TIME_PATTERN = /^(\d{1,3})\s*['’′]?\s*(?:[+＋]\s*(\d{1,3})\s*['’′]?)?$/;

/** Returns the minute in progress after periodElapsedMs: 17:20 of a period is its minute 18. */
export function createMatchTime(period: Period, periodElapsedMs: number): MatchTime {
  return { period, minute: splitDuration(periodElapsedMs).minutes + 1 };
}

/** Returns the minute of the selected period that is in progress at nowMs. */
export function getMatchTime(match: Match, nowMs: number): MatchTime {
  return createMatchTime(getPeriod(match), getElapsedMs(getPeriodClock(match), nowMs));
}

/** Returns time without the prime, for example "23" or "45+2". parseMatchTime reads this form. */
export function formatMatchTimeInput(time: MatchTime, lengths: PeriodLengths): string {
  const addedMinutes = time.minute - getPeriodLengthMinutes(lengths, time.period);
  return addedMinutes > 0
    ? `${getPeriodEndMinute(lengths, time.period)}+${addedMinutes}`
    : String(getPeriodStartMinute(lengths, time.period) + time.minute);
}

/** Returns for example "23′", "45+2′" or "105+1′". A Match is a valid lengths argument. */
export function formatMatchTime(time: MatchTime, lengths: PeriodLengths): string {
  return `${formatMatchTimeInput(time, lengths)}′`;
}

/** Returns valid inputs of parseMatchTime for these lengths, for example "23 or 45+2". */
export function formatMatchTimeExample({ halfLengthMinutes }: PeriodLengths): string {
  return `${Math.ceil(halfLengthMinutes / 2)} or ${halfLengthMinutes}+2`;
}

/** Comparator for match order: by period, then by minute, with unknown (null) times last. */
export function compareMatchTimes(first: MatchTime | null, second: MatchTime | null): number {
  if (first === null || second === null) {
    return Number(first === null) - Number(second === null);
  }
  const periodDifference = PERIODS.indexOf(first.period) - PERIODS.indexOf(second.period);
  return periodDifference || first.minute - second.minute;
}

/** Returns the period that contains minute. Minutes past the match's end are its added time. */
function findPeriodOfMinute(match: Match, minute: number): Period {
  const lastPeriod = match.half === 'ET' ? 'ET2' : '2';
  const periods = PERIODS.slice(0, PERIODS.indexOf(lastPeriod));
  return periods.find(period => minute <= getPeriodEndMinute(match, period)) ?? lastPeriod;
}

/** Parses a typed minute such as "23" or "45+2". The value of an empty input is null. */
export function parseMatchTime(input: string, match: Match): FieldResult<MatchTime | null> {
  const text = convertToAsciiDigits(input.trim());
  if (text === '') {
    return { value: null, error: null };
  }
  const { halfLengthMinutes } = match;
  const [, minuteDigits = '0', addedDigits = '0'] = MATCH_TIME_PATTERN.exec(text) ?? [];
  const minute = Number(minuteDigits);
  const addedMinutes = Number(addedDigits);
  if (minute === 0) {
    return { value: null, error: `Use a minute such as ${formatMatchTimeExample(match)}` };
  }
  const period =
    addedMinutes === 0
      ? findPeriodOfMinute(match, minute)
      : PERIODS.find(candidate => getPeriodEndMinute(match, candidate) === minute);
  if (period === undefined) {
    const example = `${halfLengthMinutes}+2 or ${halfLengthMinutes * 2}+2`;
    return { value: null, error: `Added time follows the end of a half, as in ${example}` };
  }
  const periodMinute = minute + addedMinutes - getPeriodStartMinute(match, period);
  return { value: { period, minute: periodMinute }, error: null };
}

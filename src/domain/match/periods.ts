import { PERIODS, type Match, type Period, type PeriodLengths } from './schema';

export const PERIOD_NAMES: Record<Period, string> = {
  1: '1st half',
  2: '2nd half',
  ET1: 'ET 1st half',
  ET2: 'ET 2nd half',
};

/** Returns the selected period, to which running time accrues. */
export function getPeriod(match: Pick<Match, 'half' | 'extraTimePeriod'>): Period {
  return match.half === 'ET' ? match.extraTimePeriod : match.half;
}

export function isExtraTimePeriod(period: Period): period is 'ET1' | 'ET2' {
  return period === 'ET1' || period === 'ET2';
}

export function getPeriodLengthMinutes(lengths: PeriodLengths, period: Period): number {
  return isExtraTimePeriod(period) ? lengths.extraTimeLengthMinutes : lengths.halfLengthMinutes;
}

/** Returns the regulation minutes before period: 0, 45, 90 and 105 with the default lengths. */
export function getPeriodStartMinute(lengths: PeriodLengths, period: Period): number {
  return PERIODS.slice(0, PERIODS.indexOf(period)).reduce(
    (minutes, earlierPeriod) => minutes + getPeriodLengthMinutes(lengths, earlierPeriod),
    0,
  );
}

/** Returns the last regulation minute of period: 45, 90, 105 and 120 with the default lengths. */
export function getPeriodEndMinute(lengths: PeriodLengths, period: Period): number {
  return getPeriodStartMinute(lengths, period) + getPeriodLengthMinutes(lengths, period);
}

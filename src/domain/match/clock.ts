import { clearMinutes } from '../lineup/minutes';
import { formatTimestamp } from '../shared/timestamp';
import type { IntegerRange } from '../text/fields';
import { lowerClock, raiseClock } from './clockCorrection';
import { hasKickedOff } from './match';
import { getPeriod, getPeriodLengthMinutes, isExtraTimePeriod } from './periods';
import type { Match, Period } from './schema';

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60_000;
export const CLOCK_MINUTES_RANGE: IntegerRange = { min: 0, max: 999 };
export const CLOCK_SECONDS_RANGE: IntegerRange = { min: 0, max: 59 };
export const MAX_DISPLAYED_MS = joinDuration(CLOCK_MINUTES_RANGE.max, CLOCK_SECONDS_RANGE.max);

export type ClockState = Pick<Match, 'status' | 'elapsedMs' | 'runningSince'>;

/**
 * Returns the playing time at nowMs. It is never less than elapsedMs, also if the device clock
 * was set back before runningSince.
 */
export function getElapsedMs(
  { status, elapsedMs, runningSince }: ClockState,
  nowMs: number,
): number {
  const runningMs = status === 'live' && runningSince !== null ? nowMs - runningSince : 0;
  return elapsedMs + Math.max(0, runningMs);
}

/** Returns a clock that counts only the selected period of match. */
export function getPeriodClock(match: Match): ClockState {
  const { status, runningSince, periodElapsedMs } = match;
  return { status, runningSince, elapsedMs: periodElapsedMs[getPeriod(match)] };
}

/** Adds the running interval to elapsedMs and the selected period. A live match stays live. */
function accumulateRunningTime(match: Match, nowMs: number): Match {
  return {
    ...match,
    elapsedMs: getElapsedMs(match, nowMs),
    periodElapsedMs: {
      ...match.periodElapsedMs,
      [getPeriod(match)]: getElapsedMs(getPeriodClock(match), nowMs),
    },
    runningSince: match.status === 'live' ? nowMs : null,
  };
}

/**
 * Changes paused to live. Returns any other match unchanged. A match can be prepared days ahead,
 * so its kick-off sets playedAt, unless the user has edited that date.
 */
export function startMatch(match: Match, nowMs: number): Match {
  if (match.status !== 'paused') {
    return match;
  }
  const isDateProvisional = !hasKickedOff(match) && match.playedAt === match.createdAt;
  const playedAt = isDateProvisional ? formatTimestamp(nowMs) : match.playedAt;
  return { ...match, status: 'live', runningSince: nowMs, playedAt };
}

/** Changes live to paused. Returns any other match unchanged. */
export function pauseMatch(match: Match, nowMs: number): Match {
  if (match.status !== 'live') {
    return match;
  }
  return { ...accumulateRunningTime(match, nowMs), status: 'paused', runningSince: null };
}

/** Changes live or paused to finished, pausing the clock first. */
export function finishMatch(match: Match, nowMs: number): Match {
  return match.status === 'finished' ? match : { ...pauseMatch(match, nowMs), status: 'finished' };
}

/** Changes finished to paused. The caller ensures that no other match is unfinished. */
export function reopenMatch(match: Match): Match {
  return match.status === 'finished' ? { ...match, status: 'paused' } : match;
}

/** Pauses an unfinished match at 00:00 and clears minutes played. Events and half are kept. */
export function resetClock(match: Match): Match {
  if (match.status === 'finished') {
    return match;
  }
  return {
    ...match,
    status: 'paused',
    elapsedMs: 0,
    runningSince: null,
    periodElapsedMs: { 1: 0, 2: 0, ET1: 0, ET2: 0 },
    clockReductions: undefined,
    lineup: match.lineup && clearMinutes(match.lineup),
  };
}

/** Corrects the clock to read elapsedMs at nowMs. A live match keeps running. */
export function setElapsedMs(
  match: Match,
  elapsedMs: number,
  nowMs: number,
  mistimedPeriod: Period = getPeriod(match),
): Match {
  const foldedMatch = accumulateRunningTime(match, nowMs);
  return elapsedMs < foldedMatch.elapsedMs
    ? lowerClock(foldedMatch, elapsedMs, mistimedPeriod)
    : raiseClock(foldedMatch, elapsedMs, mistimedPeriod);
}

/** Selects the period to which time accrues from nowMs. The elapsed time does not change. */
export function selectPeriod(match: Match, period: Period, nowMs: number): Match {
  if (period === getPeriod(match)) {
    return match;
  }
  const foldedMatch = accumulateRunningTime(match, nowMs);
  return isExtraTimePeriod(period)
    ? { ...foldedMatch, half: 'ET', extraTimePeriod: period }
    : { ...foldedMatch, half: period };
}

/** Returns the second half of normal or extra time if match is paused at the end of the first. */
export function getOfferedPeriod(match: Match): '2' | 'ET2' | null {
  const period = getPeriod(match);
  const lengthMs = getPeriodLengthMinutes(match, period) * MINUTE_MS;
  if (match.status !== 'paused' || match.periodElapsedMs[period] < lengthMs) {
    return null;
  }
  return ({ 1: '2', 2: null, ET1: 'ET2', ET2: null } as const)[period];
}

export function startPeriod(match: Match, period: Period, nowMs: number): Match {
  return startMatch(selectPeriod(match, period, nowMs), nowMs);
}

export function joinDuration(minutes: number, seconds: number): number {
  return minutes * MINUTE_MS + seconds * SECOND_MS;
}

/** Returns the whole minutes and seconds of durationMs, capped at 999:59. */
export function splitDuration(durationMs: number): { minutes: number; seconds: number } {
  const cappedMs = Math.min(durationMs, MAX_DISPLAYED_MS);
  return {
    minutes: Math.floor(cappedMs / MINUTE_MS),
    seconds: Math.floor((cappedMs % MINUTE_MS) / SECOND_MS),
  };
}

/** Returns mm:ss, for example "07:05", capped at "999:59". */
export function formatClock(durationMs: number): string {
  const { minutes, seconds } = splitDuration(durationMs);
  return `${String(minutes).padStart(2, '0')}:${String(seconds).padStart(2, '0')}`;
}

import { clampNumber } from '../shared/clampNumber';
import { PERIODS, type ClockReduction, type Match, type Period } from './schema';

/** Adds adjustmentMs to elapsedMs and period, and shiftsMs[index] to each substitution's time. */
function adjustPeriod(
  match: Match,
  period: Period,
  adjustmentMs: number,
  shiftsMs: number[],
): Match {
  const { elapsedMs, periodElapsedMs, lineup } = match;
  return {
    ...match,
    elapsedMs: elapsedMs + adjustmentMs,
    periodElapsedMs: { ...periodElapsedMs, [period]: periodElapsedMs[period] + adjustmentMs },
    lineup: lineup && {
      ...lineup,
      substitutions: lineup.substitutions.map((substitution, index) => ({
        ...substitution,
        elapsedMs: substitution.elapsedMs + (shiftsMs[index] ?? 0),
      })),
    },
  };
}

function getPeriodEndMs({ periodElapsedMs }: Match, period: Period): number {
  return PERIODS.slice(0, PERIODS.indexOf(period) + 1).reduce(
    (totalMs, includedPeriod) => totalMs + periodElapsedMs[includedPeriod],
    0,
  );
}

function getSubstitutionTimesMs({ lineup }: Match): number[] {
  return lineup?.substitutions.map(({ elapsedMs }) => elapsedMs) ?? [];
}

/** Adds durationMs at the end of period. Substitutions from that end on move by durationMs. */
function extendPeriod(match: Match, period: Period, durationMs: number): Match {
  const periodEndMs = getPeriodEndMs(match, period);
  const shiftsMs = getSubstitutionTimesMs(match).map(timeMs =>
    timeMs >= periodEndMs ? durationMs : 0,
  );
  return adjustPeriod(match, period, durationMs, shiftsMs);
}

/**
 * Removes durationMs from the end of period and records that in clockReductions. Substitutions in
 * the removed interval move to its start, and later ones move by durationMs.
 */
function shortenPeriod(
  match: Match,
  period: Period,
  durationMs: number,
  mistimedPeriod: Period,
): Match {
  const removalStartMs = getPeriodEndMs(match, period) - durationMs;
  const substitutionShiftsMs = getSubstitutionTimesMs(match).map(timeMs =>
    clampNumber(timeMs - removalStartMs, 0, durationMs),
  );
  const reduction: ClockReduction = { mistimedPeriod, period, durationMs, substitutionShiftsMs };
  const shiftsMs = substitutionShiftsMs.map(shiftMs => -shiftMs);
  return {
    ...adjustPeriod(match, period, -durationMs, shiftsMs),
    clockReductions: [reduction, ...(match.clockReductions ?? [])],
  };
}

/**
 * Reverts durationMs of reduction, which is an element of match.clockReductions. A substitution
 * that was made after reduction moves by durationMs.
 */
function revertReduction(match: Match, reduction: ClockReduction, durationMs: number): Match {
  const shiftsMs = getSubstitutionTimesMs(match).map((_, index) =>
    Math.min(reduction.substitutionShiftsMs[index] ?? durationMs, durationMs),
  );
  const remainder: ClockReduction = {
    ...reduction,
    durationMs: reduction.durationMs - durationMs,
    substitutionShiftsMs: reduction.substitutionShiftsMs.map(shiftMs =>
      Math.max(0, shiftMs - durationMs),
    ),
  };
  return {
    ...adjustPeriod(match, reduction.period, durationMs, shiftsMs),
    clockReductions: match.clockReductions
      ?.map(element => (element === reduction ? remainder : element))
      .filter(element => element.durationMs > 0),
  };
}

/**
 * Lowers match.elapsedMs to elapsedMs at the end of mistimedPeriod. A reduction that exceeds its
 * time continues in the other periods, last first.
 */
export function lowerClock(match: Match, elapsedMs: number, mistimedPeriod: Period): Match {
  const otherPeriods = PERIODS.filter(period => period !== mistimedPeriod).reverse();
  let correctedMatch = match;
  for (const period of [mistimedPeriod, ...otherPeriods]) {
    const excessMs = correctedMatch.elapsedMs - elapsedMs;
    const durationMs = Math.min(excessMs, correctedMatch.periodElapsedMs[period]);
    if (durationMs > 0) {
      correctedMatch = shortenPeriod(correctedMatch, period, durationMs, mistimedPeriod);
    }
  }
  return { ...correctedMatch, elapsedMs };
}

/**
 * Raises match.elapsedMs to elapsedMs. It first reverts the reductions of mistimedPeriod, latest
 * first, so that a mistyped time loses nothing. The rest is added at the end of mistimedPeriod.
 */
export function raiseClock(match: Match, elapsedMs: number, mistimedPeriod: Period): Match {
  let correctedMatch = match;
  for (const reduction of match.clockReductions ?? []) {
    if (reduction.mistimedPeriod === mistimedPeriod) {
      const durationMs = Math.min(elapsedMs - correctedMatch.elapsedMs, reduction.durationMs);
      correctedMatch = revertReduction(correctedMatch, reduction, durationMs);
    }
  }
  return extendPeriod(correctedMatch, mistimedPeriod, elapsedMs - correctedMatch.elapsedMs);
}

import fc from 'fast-check';
import { createLineupFixture } from '../../../../test/fixtures/lineup';
import { createMatchFixture } from '../../../../test/fixtures/records';
import {
  getElapsedMs,
  pauseMatch,
  resetClock,
  selectPeriod,
  setElapsedMs,
  startMatch,
} from '../../match/clock';
import { PERIODS, type Match } from '../../match/schema';
import { getOnPitchIds, getPlayingTimes } from '../minutes';
import type { Lineup } from '../schema';
import { addSubstitution, undoSubstitution } from '../substitutions';

const PLAYER_IDS = ['maya', 'ruby', 'ava', 'priya'];

type Action = (match: Match, lineup: Lineup, nowMs: number) => Match;

const playerIdArbitrary = fc.option(fc.constantFrom(...PLAYER_IDS));
const periodArbitrary = fc.constantFrom(...PERIODS);

const substituteArbitrary = fc
  .tuple(playerIdArbitrary, playerIdArbitrary)
  .map(([outgoingPlayerId, incomingPlayerId]): Action => (match, lineup, nowMs) => {
    const elapsedMs = getElapsedMs(match, nowMs);
    const substitution = { elapsedMs, outgoingPlayerId, incomingPlayerId };
    return { ...match, lineup: addSubstitution(lineup, substitution) };
  });

const playActionArbitrary = fc.oneof(
  { weight: 3, arbitrary: substituteArbitrary },
  fc.constant<Action>((match, _, nowMs) => startMatch(match, nowMs)),
  fc.constant<Action>((match, _, nowMs) => pauseMatch(match, nowMs)),
  periodArbitrary.map(
    (period): Action =>
      (match, _, nowMs) =>
        selectPeriod(match, period, nowMs),
  ),
  fc.constant<Action>(match => JSON.parse(JSON.stringify(match))),
);

const correctionArbitrary = fc.oneof(
  fc.constant<Action>(match => resetClock(match)),
  fc.constant<Action>((match, lineup) => ({ ...match, lineup: undoSubstitution(lineup) })),
  fc.tuple(fc.nat(6_000_000), periodArbitrary).map(
    ([elapsedMs, period]): Action =>
      (match, _, nowMs) =>
        setElapsedMs(match, elapsedMs, nowMs, period),
  ),
);

/** Lowers the clock to a percentage of its time and raises it again. */
const revertedReductionArbitrary = fc
  .tuple(fc.nat(99), periodArbitrary)
  .map(([percentage, period]): Action => (match, _, nowMs) => {
    const elapsedMs = getElapsedMs(match, nowMs);
    const loweredMs = Math.floor((elapsedMs * percentage) / 100);
    return setElapsedMs(setElapsedMs(match, loweredMs, nowMs, period), elapsedMs, nowMs, period);
  });

function createStepsArbitrary(action: fc.Arbitrary<Action>, minDelayMs: number) {
  const delayMs = fc.integer({ min: minDelayMs, max: 600_000 });
  return fc.array(fc.record({ delayMs, action }), { maxLength: 60, size: 'max' });
}

/** Runs steps, and counts the filled positions of each interval as an independent reference. */
function playMatch(starterIds: string[], steps: { delayMs: number; action: Action }[]) {
  let match = createMatchFixture({ lineup: createLineupFixture({ starterIds }) });
  let nowMs = 0;
  let filledPositionMs = 0;
  for (const { delayMs, action } of steps) {
    const lineup = match.lineup!;
    filledPositionMs += match.status === 'live' ? getOnPitchIds(lineup).size * delayMs : 0;
    nowMs += delayMs;
    match = action(match, lineup, nowMs);
  }
  const elapsedMs = getElapsedMs(match, nowMs);
  const playedMsValues = getPlayingTimes(match.lineup!, elapsedMs).map(({ playedMs }) => playedMs);
  return { elapsedMs, filledPositionMs, playedMsValues };
}

describe('minutes played', () => {
  it('add up to the time played by the positions that were filled', () => {
    const stepsArbitrary = createStepsArbitrary(playActionArbitrary, 0);

    fc.assert(
      fc.property(fc.subarray(PLAYER_IDS), stepsArbitrary, (starterIds, steps) => {
        const { filledPositionMs, playedMsValues } = playMatch(starterIds, steps);

        expect(playedMsValues.reduce((sum, playedMs) => sum + playedMs)).toBe(filledPositionMs);
      }),
    );
  });

  it('still add up after reductions of the clock that were reverted', () => {
    const actionArbitrary = fc.oneof(
      { weight: 5, arbitrary: playActionArbitrary },
      revertedReductionArbitrary,
    );
    const stepsArbitrary = createStepsArbitrary(actionArbitrary, 0);

    fc.assert(
      fc.property(fc.subarray(PLAYER_IDS), stepsArbitrary, (starterIds, steps) => {
        const { filledPositionMs, playedMsValues } = playMatch(starterIds, steps);

        expect(playedMsValues.reduce((sum, playedMs) => sum + playedMs)).toBe(filledPositionMs);
      }),
    );
  });

  it('stay between 0 and the elapsed time through corrections and device clock changes', () => {
    const actionArbitrary = fc.oneof(
      { weight: 5, arbitrary: playActionArbitrary },
      correctionArbitrary,
    );
    const stepsArbitrary = createStepsArbitrary(actionArbitrary, -200_000);

    fc.assert(
      fc.property(fc.subarray(PLAYER_IDS), stepsArbitrary, (starterIds, steps) => {
        const { elapsedMs, playedMsValues } = playMatch(starterIds, steps);

        expect(playedMsValues.filter(playedMs => playedMs < 0 || playedMs > elapsedMs)).toEqual([]);
      }),
    );
  });
});

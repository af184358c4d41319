import fc from 'fast-check';
import * as v from 'valibot';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  finishMatch,
  getElapsedMs,
  pauseMatch,
  reopenMatch,
  resetClock,
  selectPeriod,
  setElapsedMs,
  startMatch,
} from '../../domain/match/clock';
import { addGoal, getGoals, removeLatestGoal, setScore } from '../../domain/match/events';
import { createMatch, isUnfinished, setTeamName } from '../../domain/match/match';
import { matchSchema, PERIODS, type Match } from '../../domain/match/schema';
import { DEFAULT_SETTINGS } from '../../domain/settings/schema';
import { TEAMS } from '../../domain/shared/schema';
import { createAppStores, type AppStores } from '../appStores';
import type { MatchUpdate } from '../matchStore';

/** Drives the stores of one device through edits, clock changes and relaunches. */
class Device {
  readonly services = createFakeServices();
  readonly createId = this.services.idGenerator.createId;
  stores!: AppStores;

  async launch() {
    await this.stores?.writeQueue.flush();
    this.stores = createAppStores(this.services);
    await this.stores.launchStore.getState().loadRecords();
  }

  getState() {
    return this.stores.matchStore.getState();
  }

  listMatches() {
    return Array.from(this.getState().matchesById.values());
  }

  getMatchId(index: number) {
    return this.listMatches()[index]?.id ?? 'missing';
  }

  editMatch(update: MatchUpdate, isDebounced = false) {
    const createNewMatch = (nowMs: number) => createMatch(this.createId(), DEFAULT_SETTINGS, nowMs);
    this.getState().updateCurrentMatch(update, createNewMatch, { isDebounced });
  }
}

type Action = (device: Device) => unknown;

/** name is shown in a counterexample, in place of the function's source. */
function defineAction<Value>(
  name: string,
  arbitrary: fc.Arbitrary<Value>,
  run: (device: Device, value: Value) => unknown,
) {
  return arbitrary.map((value): Action =>
    Object.assign((device: Device) => run(device, value), {
      toString: () => `${name}(${JSON.stringify(value)})`,
    }),
  );
}

const team = fc.constantFrom(...TEAMS);
const matchIndex = fc.nat(3);
const noValue = fc.constant(null);

const action = fc.oneof(
  defineAction('start', noValue, device => device.editMatch(startMatch)),
  defineAction('pause', noValue, device => device.editMatch(pauseMatch)),
  defineAction('reset', noValue, device => device.editMatch(resetClock)),
  defineAction('finish', noValue, device => device.editMatch(finishMatch)),
  defineAction('increment', team, (device, side) =>
    device.editMatch((match, nowMs) => addGoal(match, side, device.createId(), nowMs)),
  ),
  defineAction('decrement', team, (device, side) =>
    device.editMatch(match => removeLatestGoal(match, side)),
  ),
  defineAction('setScore', fc.tuple(team, fc.constantFrom(0, 3, 98, 99)), (device, [side, score]) =>
    device.editMatch(match => setScore(match, side, score, device.createId)),
  ),
  defineAction(
    'rename',
    fc.tuple(team, fc.constantFrom('Lions', 'Zoë ⚽')),
    (device, [side, name]) => device.editMatch(match => setTeamName(match, side, name), true),
  ),
  defineAction('selectPeriod', fc.constantFrom(...PERIODS), (device, period) =>
    device.editMatch((match, nowMs) => selectPeriod(match, period, nowMs)),
  ),
  defineAction('correctClock', fc.nat(7_200_000), (device, elapsedMs) =>
    device.editMatch((match, nowMs) => setElapsedMs(match, elapsedMs, nowMs)),
  ),
  defineAction('reopen', matchIndex, (device, index) =>
    device.getState().updateMatch(device.getMatchId(index), reopenMatch),
  ),
  defineAction('delete', matchIndex, (device, index) =>
    device.getState().deleteMatch(device.getMatchId(index)),
  ),
  defineAction('shiftDeviceClock', fc.integer({ min: -3_600_000, max: 3_600_000 }), (_, offsetMs) =>
    jest.setSystemTime(Date.now() + offsetMs),
  ),
  defineAction('relaunch', noValue, device => device.launch()),
);
const actionSequence = fc.array(action, { maxLength: 40, size: 'max' });

/** Runs random action sequences and calls checkMatches after every action. */
function assertInvariant(checkMatches: (matches: Match[]) => void) {
  return fc.assert(
    fc.asyncProperty(actionSequence, async actions => {
      const device = new Device();
      await device.launch();
      for (const runAction of actions) {
        await runAction(device);
        checkMatches(device.listMatches());
      }
    }),
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 9) });
});

it('keeps every match valid, with scores from 0 to 99', () =>
  assertInvariant(matches =>
    expect(matches.filter(match => !v.is(matchSchema, match))).toEqual([]),
  ));

it('keeps one goal event per point of the score', () =>
  assertInvariant(matches =>
    matches.forEach(match =>
      expect(TEAMS.map(side => getGoals(match, side).length)).toEqual([
        match.homeScore,
        match.awayScore,
      ]),
    ),
  ));

it('never has a negative elapsed time', () =>
  assertInvariant(matches =>
    matches.forEach(match => expect(getElapsedMs(match, Date.now())).toBeGreaterThanOrEqual(0)),
  ));

it('keeps elapsedMs equal to the sum of the periods', () =>
  assertInvariant(matches =>
    matches.forEach(({ elapsedMs, periodElapsedMs }) =>
      expect(PERIODS.reduce((sumMs, period) => sumMs + periodElapsedMs[period], 0)).toBe(elapsedMs),
    ),
  ));

it('has at most one unfinished match', () =>
  assertInvariant(matches => expect(matches.filter(isUnfinished).length).toBeLessThanOrEqual(1)));

it('has the same state after a relaunch', () =>
  fc.assert(
    fc.asyncProperty(actionSequence, async actions => {
      const device = new Device();
      await device.launch();
      for (const runAction of actions) {
        await runAction(device);
      }
      const { matchesById, unfinishedMatchId } = device.getState();

      await device.launch();

      expect(device.getState().matchesById).toEqual(matchesById);
      expect(device.getState().unfinishedMatchId).toBe(unfinishedMatchId);
    }),
  ));

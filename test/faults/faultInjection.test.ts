import { isDeepStrictEqual } from 'node:util';
import { isUnfinished } from '../../src/domain/match/match';
import type { Fault } from './helpers/injectFault';
import {
  runScriptedDay,
  UNREADABLE_KEY,
  UNREADABLE_TEXT,
  type DayOutcome,
  type RecordHistory,
} from './helpers/runScriptedDay';

let faultlessOutcome: DayOutcome;

beforeAll(async () => {
  jest.useFakeTimers();
  faultlessOutcome = await runScriptedDay(null);
});

async function runWithFaultAtEveryCall(mode: Fault['mode']) {
  const outcomes: DayOutcome[] = [];
  for (let callIndex = 0; callIndex < faultlessOutcome.callCount; callIndex++) {
    outcomes.push(await runScriptedDay({ callIndex, mode }));
  }
  return outcomes;
}

/** Returns the records whose value after the relaunch is not among getExpectedValues. */
function findUnexpectedRecords(
  outcomes: DayOutcome[],
  getExpectedValues: (history: RecordHistory) => unknown[],
) {
  return outcomes.flatMap(({ fault, histories, relaunchedRecords }) =>
    Array.from(histories)
      .filter(([key, history]) =>
        getExpectedValues(history).every(
          value => !isDeepStrictEqual(value, relaunchedRecords[key]),
        ),
      )
      .map(([key]) => ({ fault, key })),
  );
}

function findViolatingFaults(outcomes: DayOutcome[], isValid: (outcome: DayOutcome) => boolean) {
  return outcomes.filter(outcome => !isValid(outcome)).map(({ fault }) => fault);
}

it('stores the whole scripted day if no call fails', () => {
  expect(Object.keys(faultlessOutcome.relaunchedRecords).sort()).toEqual([
    'match:imported-finished',
    'match:imported-paused',
    'match:league',
    'match:today',
    'settings',
    'squad',
    'tactic:corner',
    'tactic:imported',
    'tactic:overlap',
  ]);
});

it('stores the same records in the end if any one call fails once', async () => {
  const outcomes = await runWithFaultAtEveryCall('once');

  const faults = findViolatingFaults(outcomes, ({ relaunchedRecords }) =>
    isDeepStrictEqual(relaunchedRecords, faultlessOutcome.relaunchedRecords),
  );

  expect(faults).toEqual([]);
});

describe.each<[string, Fault['mode']]>([
  ['the Nth call fails once', 'once'],
  ['every call fails from the Nth on', 'persistent'],
  ['the app is killed at the Nth call', 'kill'],
])('for every N, after %s and the app is relaunched', (_description, mode) => {
  let outcomes: DayOutcome[];

  beforeAll(async () => {
    outcomes = await runWithFaultAtEveryCall(mode);
  });

  it('every record has its old or its new value', () => {
    expect(findUnexpectedRecords(outcomes, ({ values }) => values)).toEqual([]);
  });

  it('every confirmed save and deletion is stored', () => {
    const records = findUnexpectedRecords(outcomes, ({ values, confirmedIndex }) =>
      values.slice(confirmedIndex),
    );

    expect(records).toEqual([]);
  });

  it('the draft is removed only if its tactic is stored', () => {
    const faults = findViolatingFaults(
      outcomes,
      ({ relaunchedRecords }) =>
        'draft' in relaunchedRecords || 'tactic:overlap' in relaunchedRecords,
    );

    expect(faults).toEqual([]);
  });

  it('the unfinished match is the only one and can be resumed', () => {
    const faults = findViolatingFaults(outcomes, ({ relaunchedStores }) => {
      const { matchesById, unfinishedMatchId } = relaunchedStores.matchStore.getState();
      const unfinishedMatches = Array.from(matchesById.values()).filter(isUnfinished);
      return unfinishedMatches.every(({ id }) => id === unfinishedMatchId);
    });

    expect(faults).toEqual([]);
  });

  it('an unreadable record is under its backup key', () => {
    const faults = findViolatingFaults(
      outcomes,
      ({ relaunchedStores: { services } }) =>
        services.store.entries.get(`${UNREADABLE_KEY}.backup`) === UNREADABLE_TEXT,
    );

    expect(faults).toEqual([]);
  });

  it('every file that was offered to the user is complete', () => {
    const faults = findViolatingFaults(outcomes, ({ offeredFiles, files }) =>
      offeredFiles.every(({ fileName, byteCount }) => files.get(fileName)?.length === byteCount),
    );

    expect(faults).toEqual([]);
  });
});

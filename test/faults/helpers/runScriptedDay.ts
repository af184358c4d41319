import { isDeepStrictEqual } from 'node:util';
import { createAppStores } from '../../../src/state/appStores';
import { createBackupActions } from '../../../src/state/backupActions';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createStoredFixtureStore } from '../../fixtures/backup';
import { getRecordsByKey, launchStores } from '../../helpers/launchStores';
import { injectFault, type Fault } from './injectFault';
import { SCRIPTED_DAY, type ActionContext } from './scriptedDay';

export const UNREADABLE_KEY = 'tactic:truncated';
export const UNREADABLE_TEXT = '{"formatVersion":1,"id":"trunc';

const START_TIME_MS = Date.parse('2027-01-09T10:00:00.000Z');
const ACTION_INTERVAL_MS = 60_000;

/** The values that one record had in memory, in order. undefined means that it did not exist. */
export interface RecordHistory {
  values: (object | undefined)[];
  /** The index of the latest value that the app confirmed as stored. */
  confirmedIndex: number;
}

function recordChanges(
  histories: Map<string, RecordHistory>,
  recordsByKey: Record<string, object>,
  isConfirmed: boolean,
) {
  for (const key of new Set([...histories.keys(), ...Object.keys(recordsByKey)])) {
    const history = histories.get(key) ?? { values: [undefined], confirmedIndex: 0 };
    histories.set(key, history);
    if (!isDeepStrictEqual(history.values.at(-1), recordsByKey[key])) {
      history.values.push(recordsByKey[key]);
      history.confirmedIndex = isConfirmed ? history.values.length - 1 : history.confirmedIndex;
    }
  }
}

/** Resolves with "killed" if operation is still pending once its timers have run. */
async function settleOperation<Result>(operation: Promise<Result>) {
  await jest.advanceTimersByTimeAsync(ACTION_INTERVAL_MS);
  return Promise.race([operation, 'killed' as const]);
}

/** Launches, pressing Try again once if loading fails. Resolves with true on success. */
async function loadRecords({ launchStore }: ActionContext) {
  await launchStore.getState().loadRecords();
  if (launchStore.getState().status === 'failed') {
    await launchStore.getState().loadRecords();
  }
  return launchStore.getState().isHistoryLoaded;
}

/** Runs SCRIPTED_DAY with fault, then relaunches on a working device. Requires fake timers. */
export async function runScriptedDay(fault: Fault | null) {
  jest.setSystemTime(START_TIME_MS);
  const services = createFakeServices(createStoredFixtureStore());
  const histories = new Map<string, RecordHistory>();
  recordChanges(histories, getRecordsByKey(await launchStores(services.store.clone())), true);
  services.store.entries.set(UNREADABLE_KEY, UNREADABLE_TEXT);

  const { faultyServices, getCallCount } = injectFault(services, fault);
  const stores = createAppStores(faultyServices);
  const backupActions = createBackupActions(stores, faultyServices);
  const context: ActionContext = { ...stores, backupActions, offeredFiles: [] };

  if ((await settleOperation(loadRecords(context))) === true) {
    for (const performAction of Object.values(SCRIPTED_DAY)) {
      const result = await settleOperation(performAction(context));
      recordChanges(histories, getRecordsByKey(stores), result === true);
      if (result === 'killed') {
        break;
      }
    }
  }

  const relaunchedStores = await launchStores(services.store.clone());
  return {
    fault,
    callCount: getCallCount(),
    histories,
    offeredFiles: context.offeredFiles,
    files: services.fileStorage.files,
    relaunchedStores,
    relaunchedRecords: getRecordsByKey(relaunchedStores),
  };
}

export type DayOutcome = Awaited<ReturnType<typeof runScriptedDay>>;

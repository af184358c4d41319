import type { StoreApi } from 'zustand';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/schema';
import { EMPTY_SQUAD, type Squad } from '../domain/squad/schema';
import { SETTINGS_RECORD, SQUAD_RECORD } from '../persistence/recordTypes';
import { createWriteQueue, type WriteQueue } from '../persistence/writeQueue';
import { createDraftStore, type DraftState } from './draftStore';
import { createLaunchStore, type LaunchState } from './launchStore';
import { createMatchStore, type MatchState } from './matchStore';
import { createSingleRecordStore, type SingleRecordState } from './singleRecordStore';
import type { StoreContext } from './storeContext';
import { createTacticStore, type TacticState } from './tacticStore';

export interface RecordStores {
  tacticStore: StoreApi<TacticState>;
  matchStore: StoreApi<MatchState>;
  settingsStore: StoreApi<SingleRecordState<Settings>>;
  squadStore: StoreApi<SingleRecordState<Squad>>;
  draftStore: StoreApi<DraftState>;
}

export interface AppStores extends RecordStores {
  launchStore: StoreApi<LaunchState>;
  writeQueue: WriteQueue;
}

export function createAppStores(services: Omit<StoreContext, 'writeQueue'>): AppStores {
  const writeQueue = createWriteQueue(services.store);
  const context: StoreContext = { ...services, writeQueue };
  const recordStores: RecordStores = {
    tacticStore: createTacticStore(context),
    matchStore: createMatchStore(context),
    settingsStore: createSingleRecordStore(context, SETTINGS_RECORD, DEFAULT_SETTINGS),
    squadStore: createSingleRecordStore(context, SQUAD_RECORD, EMPTY_SQUAD),
    draftStore: createDraftStore(context),
  };
  return { ...recordStores, launchStore: createLaunchStore(context, recordStores), writeQueue };
}

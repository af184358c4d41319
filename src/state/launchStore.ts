import { createStore, type StoreApi } from 'zustand';
import { isUnfinished } from '../domain/match/match';
import {
  loadHistoryRecords,
  loadLaunchRecords,
  type LaunchRecords,
} from '../persistence/loadRecords';
import { protectRejectedRecords, type RejectedRecord } from '../persistence/rejectedRecords';
import type { RecordStores } from './appStores';
import type { StoreContext } from './storeContext';

export interface LaunchState {
  status: 'loading' | 'ready' | 'failed';
  /** Until it is true, the stores hold only the unfinished match and what changed since launch. */
  isHistoryLoaded: boolean;
  /** The counts of records that loading left out, until the user dismisses the notice. */
  unreadableCount: number;
  newerFormatCount: number;
  /** Loads what Home needs, then the history. After a failure it repeats the part that failed. */
  loadRecords(): Promise<void>;
  dismissNotice(): void;
}

export function createLaunchStore(
  { store, writeQueue }: StoreContext,
  stores: RecordStores,
): StoreApi<LaunchState> {
  let launchRecords: LaunchRecords | null = null;

  return createStore<LaunchState>((set, get) => {
    function reportRejectedRecords(records: RejectedRecord[], storedKeys: string[]): void {
      protectRejectedRecords(records, storedKeys, writeQueue);
      const unreadableCount = records.filter(({ reason }) => reason === 'unreadable').length;
      set({
        unreadableCount: get().unreadableCount + unreadableCount,
        newerFormatCount: get().newerFormatCount + records.length - unreadableCount,
      });
    }

    async function loadLaunchStores(): Promise<LaunchRecords> {
      const records = await loadLaunchRecords(store);
      const { settings, squad, draft, indexedMatch } = records;
      reportRejectedRecords(records.rejectedRecords, records.storedKeys);
      stores.settingsStore.setState(({ record }) => ({ record: settings ?? record }));
      stores.squadStore.setState(({ record }) => ({ record: squad ?? record }));
      stores.draftStore.setState({ draft });
      if (indexedMatch) {
        stores.matchStore.setState({
          matchesById: new Map([[indexedMatch.id, indexedMatch]]),
          unfinishedMatchId: isUnfinished(indexedMatch) ? indexedMatch.id : null,
        });
      }
      return records;
    }

    async function loadHistoryStores({ historyKeys, storedKeys }: LaunchRecords): Promise<void> {
      const { tactics, matches, rejectedRecords } = await loadHistoryRecords(store, historyKeys);
      reportRejectedRecords(rejectedRecords, storedKeys);
      stores.tacticStore.getState().addLoadedTactics(tactics);
      stores.matchStore.getState().addLoadedMatches(matches);
    }

    return {
      status: 'loading',
      isHistoryLoaded: false,
      unreadableCount: 0,
      newerFormatCount: 0,

      async loadRecords() {
        set({ status: 'loading' });
        try {
          launchRecords ??= await loadLaunchStores();
          set({ status: 'ready' });
          await loadHistoryStores(launchRecords);
          set({ isHistoryLoaded: true });
        } catch {
          set({ status: 'failed' });
        }
      },

      dismissNotice: () => set({ unreadableCount: 0, newerFormatCount: 0 }),
    };
  });
}

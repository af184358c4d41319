import { createStore, type StoreApi } from 'zustand';
import type { Tactic } from '../domain/tactic/schema';
import { encodeRecord } from '../persistence/recordCodec';
import { getRecordKey, TACTIC_RECORDS } from '../persistence/recordTypes';
import { omitRecord, putRecords, type RecordMap } from './recordMap';
import { removeCacheFile } from './removeCacheFile';
import type { StoreContext } from './storeContext';

export interface TacticState {
  tacticsById: RecordMap<Tactic>;
  /** Adds or replaces tactics exactly as given; the caller sets updatedAt. */
  saveTactics(tactics: Tactic[]): Promise<boolean>;
  /** Removes the record and its thumbnail file. */
  deleteTactic(tacticId: string): Promise<boolean>;
  /** Adds tactics that were read from the Store, without writing them. */
  addLoadedTactics(tactics: Tactic[]): void;
}

export function createTacticStore({
  writeQueue,
  fileStorage,
}: StoreContext): StoreApi<TacticState> {
  return createStore<TacticState>((set, get) => ({
    tacticsById: new Map(),

    async saveTactics(tactics) {
      const writes = tactics.map(tactic =>
        writeQueue.write(getRecordKey(TACTIC_RECORDS, tactic.id), encodeRecord(tactic)),
      );
      set({ tacticsById: putRecords(get().tacticsById, tactics) });
      return (await Promise.all(writes)).every(Boolean);
    },

    async deleteTactic(tacticId) {
      const thumbnailFileName = get().tacticsById.get(tacticId)?.thumbnailUri;
      set({ tacticsById: omitRecord(get().tacticsById, tacticId) });
      const isRemoved = await writeQueue.remove(getRecordKey(TACTIC_RECORDS, tacticId));
      if (thumbnailFileName) {
        await removeCacheFile(fileStorage, thumbnailFileName);
      }
      return isRemoved;
    },

    addLoadedTactics(tactics) {
      set({ tacticsById: putRecords(get().tacticsById, tactics) });
    },
  }));
}

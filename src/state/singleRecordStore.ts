import { createStore, type StoreApi } from 'zustand';
import { getNextUpdatedAt } from '../domain/shared/timestamp';
import { encodeRecord } from '../persistence/recordCodec';
import type { SingleRecordType } from '../persistence/recordTypes';
import type { WriteOptions } from '../persistence/writeQueue';
import type { StoreContext } from './storeContext';

export interface SingleRecordState<Value> {
  record: Value;
  /** Applies changes and sets updatedAt. */
  updateRecord(changes: Partial<Value>, options?: WriteOptions): Promise<boolean>;
  /** Stores record exactly as given. */
  replaceRecord(record: Value, options?: WriteOptions): Promise<boolean>;
}

/** Creates the store of the settings or of the squad. */
export function createSingleRecordStore<Value extends { updatedAt: string }>(
  { writeQueue, clock }: StoreContext,
  { key }: SingleRecordType<Value>,
  defaultRecord: Value,
): StoreApi<SingleRecordState<Value>> {
  return createStore<SingleRecordState<Value>>((set, get) => ({
    record: defaultRecord,

    updateRecord(changes, options) {
      const { record, replaceRecord } = get();
      const updatedAt = getNextUpdatedAt(record.updatedAt, clock.getNowMs());
      return replaceRecord({ ...record, ...changes, updatedAt }, options);
    },

    replaceRecord(record, options) {
      set({ record });
      return writeQueue.write(key, encodeRecord(record), options);
    },
  }));
}

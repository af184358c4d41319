import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Store } from '../services/types';

const DATABASE_NAME = 'chalkwhistle';
/** AsyncStorage binds one SQL variable per key, and SQLite before Android 12 allows 999. */
const MAX_BATCH_SIZE = 900;

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  const batchCount = Math.ceil(items.length / MAX_BATCH_SIZE);
  return Array.from({ length: batchCount }, (_, batchIndex) =>
    items.slice(batchIndex * MAX_BATCH_SIZE, (batchIndex + 1) * MAX_BATCH_SIZE),
  );
}

const database = createAsyncStorage(DATABASE_NAME);

export const store: Store = {
  listKeys: () => database.getAllKeys(),

  async get(keys) {
    const valuesByKey: Record<string, string | null> = {};
    for (const keyBatch of splitIntoBatches(keys)) {
      Object.assign(valuesByKey, await database.getMany(keyBatch));
    }
    return valuesByKey;
  },

  async set(entries) {
    for (const entryBatch of splitIntoBatches(Object.entries(entries))) {
      await database.setMany(Object.fromEntries(entryBatch));
    }
  },

  async remove(keys) {
    for (const keyBatch of splitIntoBatches(keys)) {
      await database.removeMany(keyBatch);
    }
  },
};

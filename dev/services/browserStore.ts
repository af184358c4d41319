import { createStore, delMany, getMany, keys as getKeys, setMany } from 'idb-keyval';
import type { Store } from '../../src/services/types';

export function createBrowserStore(databaseName: string): Store {
  const database = createStore(`${databaseName}-records`, 'records');
  return {
    listKeys: () => getKeys<string>(database),
    async get(keys) {
      const texts = await getMany<string | undefined>(keys, database);
      return Object.fromEntries(keys.map((key, index) => [key, texts[index] ?? null]));
    },
    set: entries => setMany(Object.entries(entries), database),
    remove: keys => delMany(keys, database),
  };
}

/** Applies the ?storage switch to store. */
export function applyStorageFault(store: Store, fault: string | null): Store {
  const rejectCall = (): Promise<never> => Promise.reject(new Error(`?storage=${fault} is set`));
  const neverResolve = (): Promise<never> => new Promise(() => undefined);
  switch (fault) {
    case 'error':
      return { ...store, set: rejectCall, remove: rejectCall };
    case 'read-error':
      return { ...store, get: rejectCall };
    case 'loading':
      return { ...store, get: neverResolve };
    case 'history-loading':
      return { ...store, get: keys => (keys.length > 1 ? neverResolve() : store.get(keys)) };
    default:
      return store;
  }
}

import { createStore, delMany, getMany, keys as getKeys, setMany, type UseStore } from 'idb-keyval';
import type { Store } from '../../src/services/types';

/**
 * Commits each transaction as soon as its requests are issued. IndexedDB's automatic commit waits
 * for the page to handle their results, so a reload in that interval would abort the write.
 */
function addExplicitCommit(database: UseStore): UseStore {
  return (mode, issueRequests) =>
    database(mode, objectStore => {
      const result = issueRequests(objectStore);
      objectStore.transaction.commit();
      return result;
    });
}

export function createBrowserStore(databaseName: string): Store {
  const database = createStore(`${databaseName}-records`, 'records');
  const writeDatabase = addExplicitCommit(database);
  return {
    listKeys: () => getKeys<string>(database),
    async get(keys) {
      const texts = await getMany<string | undefined>(keys, database);
      return Object.fromEntries(keys.map((key, index) => [key, texts[index] ?? null]));
    },
    set: entries => setMany(Object.entries(entries), writeDatabase),
    remove: keys => delMany(keys, writeDatabase),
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

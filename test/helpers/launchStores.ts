import { createAppStores, type AppStores } from '../../src/state/appStores';
import { createBackupActions } from '../../src/state/backupActions';
import { createFakeServices } from '../fakes/createFakeServices';
import type { MemoryStore } from '../fakes/MemoryStore';

/** Loads the app's stores from store, without rendering anything. */
export async function launchStores(store?: MemoryStore) {
  const services = createFakeServices(store);
  const stores = createAppStores(services);
  await stores.launchStore.getState().loadRecords();
  await stores.writeQueue.flush();
  return { ...stores, services, backupActions: createBackupActions(stores, services) };
}

/** Returns the records that stores hold in memory, by Store key. */
export function getRecordsByKey(stores: AppStores): Record<string, object> {
  const { draft } = stores.draftStore.getState();
  const { tacticsById } = stores.tacticStore.getState();
  const { matchesById } = stores.matchStore.getState();
  return {
    settings: stores.settingsStore.getState().record,
    squad: stores.squadStore.getState().record,
    ...(draft && { draft }),
    ...Object.fromEntries(Array.from(tacticsById, ([id, tactic]) => [`tactic:${id}`, tactic])),
    ...Object.fromEntries(Array.from(matchesById, ([id, match]) => [`match:${id}`, match])),
  };
}

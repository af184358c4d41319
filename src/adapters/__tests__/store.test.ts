import type { Store } from '../../services/types';
import { createNativeError, DEVICES, simulateDevice, type Device } from './support/devices';

function createSqliteError(message: string) {
  return Object.assign(createNativeError('AsyncStorageError', message), {
    userInfo: { type: 'SqliteException' },
  });
}

function loadStore(device: Device) {
  const rows = new Map<string, string>();
  const maxVariableCount = device.version === 28 ? 999 : 32_766;

  function bindVariables(variableCount: number) {
    if (variableCount > maxVariableCount) {
      throw createSqliteError('too many SQL variables (code 1 SQLITE_ERROR)');
    }
  }

  const nativeModule = {
    getKeys: async () => [...rows.keys()],
    getValues: jest.fn(async (_databaseName: string, keys: string[]) => {
      bindVariables(keys.length);
      return keys.map(key => ({ key, value: rows.get(key) ?? null }));
    }),
    setValues: jest.fn(async (_databaseName: string, entries: { key: string; value: string }[]) => {
      bindVariables(entries.length);
      entries.forEach(({ key, value }) => rows.set(key, value));
      return entries;
    }),
    removeValues: async (_databaseName: string, keys: string[]) => {
      bindVariables(keys.length);
      keys.forEach(key => rows.delete(key));
    },
  };
  simulateDevice(device, { RNAsyncStorage: nativeModule });
  const store: Store = require('../store').store;
  return { store, rows, nativeModule };
}

const MATCH_KEYS = Array.from({ length: 2_000 }, (_, index) => `match:${index}`);
const MATCH_ENTRIES = Object.fromEntries(MATCH_KEYS.map(key => [key, '{}']));

describe.each(DEVICES)('store on $name', device => {
  it('reads a written value, and null for a missing key', async () => {
    const { store } = loadStore(device);
    await store.set({ settings: '{"version":1}' });

    expect(await store.get(['settings', 'draft'])).toEqual({
      settings: '{"version":1}',
      draft: null,
    });
  });

  it('does not list a removed key', async () => {
    const { store } = loadStore(device);
    await store.set({ 'match:1': '{}', 'match:2': '{}' });

    await store.remove(['match:1']);

    expect(await store.listKeys()).toEqual(['match:2']);
  });

  it('writes several entries to the named database in one transaction', async () => {
    const { store, nativeModule } = loadStore(device);

    await store.set({ 'match:1': 'first', 'match:2': 'second' });

    expect(nativeModule.setValues.mock.calls).toEqual([
      [
        'chalkwhistle',
        [
          { key: 'match:1', value: 'first' },
          { key: 'match:2', value: 'second' },
        ],
      ],
    ]);
  });

  it('writes and reads 2,000 keys', async () => {
    const { store } = loadStore(device);

    await store.set(MATCH_ENTRIES);

    expect(await store.get(MATCH_KEYS)).toEqual(MATCH_ENTRIES);
  });

  it('removes 2,000 keys', async () => {
    const { store, rows } = loadStore(device);
    await store.set(MATCH_ENTRIES);

    await store.remove(MATCH_KEYS);

    expect(rows.size).toBe(0);
  });

  it('rejects a failed read instead of resolving with null', async () => {
    const { store, nativeModule } = loadStore(device);
    nativeModule.getValues.mockRejectedValue(createSqliteError('disk I/O error'));

    await expect(store.get(['settings'])).rejects.toThrow('disk I/O error');
  });

  it('rejects a write to a full disk', async () => {
    const { store, nativeModule } = loadStore(device);
    nativeModule.setValues.mockRejectedValue(createSqliteError('database or disk is full'));

    await expect(store.set({ settings: '{}' })).rejects.toThrow('database or disk is full');
  });
});

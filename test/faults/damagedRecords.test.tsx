import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { createStoredFixtureStore } from '../fixtures/backup';
import { renderApp } from '../helpers/launchApp';
import { getRecordsByKey, launchStores } from '../helpers/launchStores';

const STORED_KEYS = Array.from(createStoredFixtureStore().entries.keys());

const CORRUPTIONS: Record<string, (text: string) => string> = {
  truncated: text => text.slice(0, text.length / 2),
  empty: () => '',
  'filled with NUL': text => '\0'.repeat(text.length),
  'JSON null': () => 'null',
  'without its fields': () => '{"formatVersion":1}',
  'without formatVersion': text => text.replace('"formatVersion":1,', ''),
};

function createDamagedStore(key: string, corruptText: (text: string) => string) {
  const store = createStoredFixtureStore();
  const damagedText = corruptText(store.entries.get(key)!);
  store.entries.set(key, damagedText);
  return { store, damagedText };
}

function omitKey(recordsByKey: Record<string, object>, omittedKey: string) {
  return Object.fromEntries(Object.entries(recordsByKey).filter(([key]) => key !== omittedKey));
}

describe.each(STORED_KEYS)('if the record %s', key => {
  describe.each(Object.entries(CORRUPTIONS))('is %s', (_description, corruptText) => {
    it('opens every other record unchanged', async () => {
      const expectedRecords = getRecordsByKey(await launchStores(createStoredFixtureStore()));

      const stores = await launchStores(createDamagedStore(key, corruptText).store);

      expect(omitKey(getRecordsByKey(stores), key)).toEqual(omitKey(expectedRecords, key));
    });

    it('copies the original text of that record alone to a backup key', async () => {
      const { store, damagedText } = createDamagedStore(key, corruptText);

      await launchStores(store);

      const backups = Array.from(store.entries).filter(([name]) => name.includes('.backup'));
      expect(backups).toEqual([[`${key}.backup`, damagedText]]);
    });
  });

  it('is damaged, shows the notice on Home', async () => {
    await renderApp(createFakeServices(createDamagedStore(key, () => '{').store));

    expect(screen.getByText(/^1 saved item was damaged and set aside/)).toBeOnTheScreen();
  });
});

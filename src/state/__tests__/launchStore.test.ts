import { createStoreEntries, type RecordSet } from '../../../dev/samples/storeEntries';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { MemoryStore } from '../../../test/fakes/MemoryStore';
import {
  createMatchFixture,
  createTacticFixture,
  createTokenFixture,
} from '../../../test/fixtures/records';
import { createAppStores } from '../appStores';

function createStores(records: RecordSet, rawEntries: Record<string, string> = {}) {
  const store = new MemoryStore({ ...createStoreEntries(records), ...rawEntries });
  return { store, ...createAppStores(createFakeServices(store)) };
}

async function loadStores(records: RecordSet, rawEntries: Record<string, string> = {}) {
  const stores = createStores(records, rawEntries);
  await stores.launchStore.getState().loadRecords();
  await stores.writeQueue.flush();
  return stores;
}

it('clamps token positions on load', async () => {
  const tactic = createTacticFixture({ tokens: [createTokenFixture({ x: 1.4, y: -0.2 })] });

  const { tacticStore } = await loadStores({ tactics: [tactic] });

  expect(tacticStore.getState().tacticsById.get('tactic-1').tokens[0]).toMatchObject({
    x: expect.closeTo(0.974, 2),
    y: expect.closeTo(0.04, 2),
  });
});

it('has the unfinished match, and no other, when Home first shows', async () => {
  const finishedMatch = createMatchFixture({ id: 'old', status: 'finished' });
  const { launchStore, matchStore } = createStores({
    matches: [finishedMatch, createMatchFixture()],
  });
  let matchIds;
  launchStore.subscribe(({ status }) => {
    matchIds ??= status === 'ready' ? [...matchStore.getState().matchesById.keys()] : undefined;
  });

  await launchStore.getState().loadRecords();

  expect(matchIds).toEqual(['match-1']);
});

it('finds the unfinished match although its index entry is unreadable', async () => {
  const { matchStore } = await loadStores(
    { matches: [createMatchFixture()] },
    { 'unfinished-match': '{' },
  );

  expect(matchStore.getState().unfinishedMatchId).toBe('match-1');
});

describe('an unreadable record', () => {
  it.each([
    ['truncated JSON', '{"formatVersion":1,"id":'],
    ['empty text', ''],
    ['JSON null', 'null'],
    ['a missing formatVersion', JSON.stringify(createTacticFixture({ id: 'bad' }))],
    ['a missing field', '{"formatVersion":1,"id":"bad"}'],
    [
      'an id that differs from its key',
      JSON.stringify({ formatVersion: 1, ...createTacticFixture() }),
    ],
  ])('with %s moves to its backup key', async (_description, text) => {
    const { store } = await loadStores({}, { 'tactic:bad': text });

    expect(Object.fromEntries(store.entries)).toEqual({ 'tactic:bad.backup': text });
  });

  it('never replaces an earlier backup', async () => {
    const { store } = await loadStores(
      {},
      { settings: 'third', 'settings.backup': 'first', 'settings.backup.2': 'second' },
    );

    expect(Object.fromEntries(store.entries)).toEqual({
      'settings.backup': 'first',
      'settings.backup.2': 'second',
      'settings.backup.3': 'third',
    });
  });
});

it('never overwrites a record of a newer format', async () => {
  const { store, settingsStore } = await loadStores({}, { settings: '{"formatVersion":2}' });

  await settingsStore.getState().updateRecord({ appearance: 'dark' });

  expect(store.entries.get('settings')).toBe('{"formatVersion":2}');
});

it('writes nothing if a read fails', async () => {
  const { store, launchStore, writeQueue } = createStores({}, { settings: 'unreadable' });
  jest.spyOn(store, 'listKeys').mockRejectedValue(new Error('Database locked'));

  await launchStore.getState().loadRecords();
  await writeQueue.flush();

  expect(Object.fromEntries(store.entries)).toEqual({ settings: 'unreadable' });
});

it('reports a save over a tactic of a newer format as not stored', async () => {
  const { tacticStore } = await loadStores({}, { 'tactic:tactic-1': '{"formatVersion":2}' });

  expect(await tacticStore.getState().saveTactics([createTacticFixture()])).toBe(false);
});

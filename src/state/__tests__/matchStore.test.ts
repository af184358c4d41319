import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createMatchFixture } from '../../../test/fixtures/records';
import { reopenMatch, startMatch } from '../../domain/match/clock';
import { createAppStores } from '../appStores';

function setUpStore() {
  const services = createFakeServices();
  const { matchStore, writeQueue } = createAppStores(services);
  return { store: services.store, getState: matchStore.getState, writeQueue };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 9) });
});

it('sets updatedAt on an update', () => {
  const { getState } = setUpStore();

  getState().updateCurrentMatch(startMatch, () => createMatchFixture());

  expect(getState().matchesById.get('match-1')?.updatedAt).toBe('2027-01-09T00:00:00.000Z');
});

it('does not create a match for an update that changes nothing', () => {
  const { getState } = setUpStore();

  getState().updateCurrentMatch(
    match => match,
    () => createMatchFixture(),
  );

  expect(getState().matchesById.size).toBe(0);
});

it('finishes the unfinished match when another is reopened', () => {
  const { getState } = setUpStore();
  getState().saveMatch(createMatchFixture({ id: 'earlier', status: 'finished' }));
  getState().saveMatch(createMatchFixture({ id: 'current' }));

  getState().updateMatch('earlier', reopenMatch);

  expect(getState().matchesById.get('current')?.status).toBe('finished');
});

it('does not restore a deleted match through a pending write', async () => {
  const { getState, store } = setUpStore();
  await getState().saveMatch(createMatchFixture());
  getState().saveMatch(createMatchFixture({ homeName: 'Rovers' }), { isDebounced: true });

  getState().deleteMatch('match-1');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(store.readRecords('match:')).toEqual([]);
});

it('does not restore a deleted match through the retry of a failed write', async () => {
  const { getState, store, writeQueue } = setUpStore();
  store.isWriteFailing = true;
  await getState().saveMatch(createMatchFixture());
  await getState().deleteMatch('match-1');
  store.isWriteFailing = false;

  await writeQueue.flush();

  expect(store.readRecords('match:')).toEqual([]);
});

it('does not restore a deleted match through a later update', () => {
  const { getState } = setUpStore();
  getState().saveMatch(createMatchFixture());
  getState().deleteMatch('match-1');

  getState().updateMatch('match-1', startMatch);

  expect(getState().matchesById.size).toBe(0);
});

it('reports an import as failed if the key of a match is locked', async () => {
  const { getState, writeQueue } = setUpStore();
  writeQueue.lockKey('match:match-1');

  expect(await getState().importMatches([createMatchFixture()])).toBe(false);
});

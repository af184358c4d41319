import { createFakeServices } from '../../../../../test/fakes/createFakeServices';
import { createTacticFixture } from '../../../../../test/fixtures/records';
import { createAppStores } from '../../../../state/appStores';
import { createThumbnailQueue } from '../thumbnailQueue';

const CAPTURE_DURATION_MS = 50;
const FILE_NAME = 'thumbnail-tactic-1-1798884000000.png';

beforeEach(() => jest.useFakeTimers());

function createQueue(tactics, fileNames = []) {
  const services = createFakeServices();
  const { fileStorage, store } = services;
  const { tacticStore } = createAppStores(services);
  tacticStore.getState().addLoadedTactics(tactics);
  fileNames.forEach(fileName => fileStorage.files.set(fileName, 'PNG'));
  const captureThumbnail = jest.fn(async (_tactic, fileName) => {
    await new Promise(resolve => setTimeout(resolve, CAPTURE_DURATION_MS));
    fileStorage.files.set(fileName, 'PNG');
  });
  return {
    ...createThumbnailQueue({ tacticStore, fileStorage, captureThumbnail }),
    ...tacticStore.getState(),
    captureThumbnail,
    store,
    listFileNames: () => Array.from(fileStorage.files.keys()),
  };
}

async function generateThumbnail(queue) {
  queue.requestThumbnail('tactic-1');
  await jest.runAllTimersAsync();
}

async function startCapture(queue) {
  queue.requestThumbnail('tactic-1');
  await jest.advanceTimersByTimeAsync(CAPTURE_DURATION_MS / 2);
}

it('stores the file name and leaves updatedAt unchanged', async () => {
  const queue = createQueue([createTacticFixture()]);

  await generateThumbnail(queue);

  expect(queue.store.readRecord('tactic:tactic-1')).toMatchObject({
    thumbnailUri: FILE_NAME,
    updatedAt: '2027-01-02T10:00:00.000Z',
  });
});

it('removes the superseded file', async () => {
  const queue = createQueue([createTacticFixture({ thumbnailUri: 'old.png' })], ['old.png']);

  await generateThumbnail(queue);

  expect(queue.listFileNames()).toEqual([FILE_NAME]);
});

it('does not capture a current thumbnail again', async () => {
  const queue = createQueue([createTacticFixture({ thumbnailUri: FILE_NAME })], [FILE_NAME]);

  await generateThumbnail(queue);

  expect(queue.captureThumbnail).not.toHaveBeenCalled();
});

it('regenerates a purged file without writing the record', async () => {
  const queue = createQueue([createTacticFixture({ thumbnailUri: FILE_NAME })]);

  await generateThumbnail(queue);

  expect([queue.listFileNames(), queue.store.writtenBatches]).toEqual([[FILE_NAME], []]);
});

it('leaves no record or file of a tactic that is deleted during the capture', async () => {
  const queue = createQueue([createTacticFixture()]);
  await startCapture(queue);

  await queue.deleteTactic('tactic-1');
  await jest.runAllTimersAsync();

  expect([queue.store.readRecords('tactic:'), queue.listFileNames()]).toEqual([[], []]);
});

it('keeps a save that happens during the capture', async () => {
  const queue = createQueue([createTacticFixture()]);
  await startCapture(queue);

  await queue.saveTactics([
    createTacticFixture({ name: 'Corner B', updatedAt: '2027-01-03T10:00:00.000Z' }),
  ]);
  await jest.runAllTimersAsync();

  expect(queue.store.readRecord('tactic:tactic-1')).toMatchObject({
    name: 'Corner B',
    thumbnailUri: null,
  });
});

it('clears an outdated thumbnail when the capture fails', async () => {
  const queue = createQueue([createTacticFixture({ thumbnailUri: 'old.png' })], ['old.png']);
  queue.captureThumbnail.mockRejectedValue(new Error('capturePng failed'));

  await generateThumbnail(queue);

  expect(queue.store.readRecord('tactic:tactic-1').thumbnailUri).toBeNull();
});

it('stops retrying after 2 failed captures', async () => {
  const queue = createQueue([createTacticFixture()]);
  queue.captureThumbnail.mockRejectedValue(new Error('capturePng failed'));

  for (let index = 0; index < 5; index++) {
    await generateThumbnail(queue);
  }

  expect(queue.captureThumbnail).toHaveBeenCalledTimes(2);
});

it('captures one thumbnail at a time', async () => {
  const queue = createQueue([createTacticFixture(), createTacticFixture({ id: 'tactic-2' })]);

  queue.requestThumbnail('tactic-2');
  await startCapture(queue);

  expect(queue.captureThumbnail).toHaveBeenCalledTimes(1);
});

it('skips a request that is cancelled while it waits', async () => {
  const queue = createQueue([createTacticFixture(), createTacticFixture({ id: 'tactic-2' })]);
  await startCapture(queue);

  const cancelRequest = queue.requestThumbnail('tactic-2');
  cancelRequest();
  await jest.runAllTimersAsync();

  expect(queue.listFileNames()).toEqual([FILE_NAME]);
});

import { readBackupFile } from '../../src/persistence/backup/readBackupFile';
import { FORMAT_VERSION } from '../../src/persistence/recordCodec';
import {
  createDocumentFixture,
  createStoredFixtureStore,
  readStoredFixture,
} from '../fixtures/backup';
import { getRecordsByKey, launchStores } from '../helpers/launchStores';

const FORMAT_VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

function readBackupFixture(formatVersion: number) {
  return readBackupFile(createDocumentFixture(readStoredFixture(`backup-v${formatVersion}.json`)));
}

describe.each(FORMAT_VERSIONS)('format version %i', formatVersion => {
  it('has a Store fixture that opens without a rejected record', async () => {
    const { launchStore } = await launchStores(createStoredFixtureStore(formatVersion));

    expect(launchStore.getState()).toMatchObject({
      isHistoryLoaded: true,
      unreadableCount: 0,
      newerFormatCount: 0,
    });
  });

  it('has a backup fixture that opens without a skipped record', async () => {
    expect((await readBackupFixture(formatVersion)).skippedRecords).toEqual([]);
  });
});

describe('store-v1.json', () => {
  it('opens with every field of every record', async () => {
    const storedRecords = JSON.parse(readStoredFixture('store-v1.json'), (name, value) =>
      ['formatVersion', 'unfinished-match'].includes(name) ? undefined : value,
    );

    const stores = await launchStores(createStoredFixtureStore(1));

    expect(getRecordsByKey(stores)).toEqual(storedRecords);
  });

  it('opens with its unfinished match', async () => {
    const { matchStore } = await launchStores(createStoredFixtureStore(1));

    expect(matchStore.getState().unfinishedMatchId).toBe('league');
  });

  it('is backed up with the content of backup-v1.json', async () => {
    const { backupActions, services } = await launchStores(createStoredFixtureStore(1));
    services.clock.getNowMs = () => Date.parse('2027-01-02T09:40:00.000Z');

    const { fileName } = await backupActions.createBackupFile();

    expect(JSON.parse(services.fileStorage.files.get(fileName)!)).toEqual(
      JSON.parse(readStoredFixture('backup-v1.json')),
    );
  });
});

describe('backup-v1.json', () => {
  it('restores every field of store-v1.json but the thumbnail and the running clock', async () => {
    const originalRecords = getRecordsByKey(await launchStores(createStoredFixtureStore(1)));
    const { backupActions, services } = await launchStores();

    await backupActions.restoreBackup((await readBackupFixture(1)).backup);

    expect(getRecordsByKey(await launchStores(services.store))).toEqual({
      ...originalRecords,
      'tactic:corner': { ...originalRecords['tactic:corner'], thumbnailUri: null },
      'match:league': {
        ...originalRecords['match:league'],
        status: 'paused',
        runningSince: null,
        elapsedMs: 660_000,
        periodElapsedMs: { 1: 660_000, 2: 0, ET1: 0, ET2: 0 },
      },
    });
  });
});

import { createStoreEntries, type RecordSet } from '../../../dev/samples/storeEntries';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { MemoryStore } from '../../../test/fakes/MemoryStore';
import { createBackupFixture } from '../../../test/fixtures/backup';
import {
  createMatchFixture,
  createSquadFixture,
  createTacticFixture,
} from '../../../test/fixtures/records';
import { launchStores } from '../../../test/helpers/launchStores';
import { extractBoard } from '../../domain/board/extractBoard';
import { DEFAULT_SETTINGS } from '../../domain/settings/schema';
import { createAppStores } from '../appStores';
import { createBackupActions, type Backup } from '../backupActions';

const OLDER = '2027-01-01T00:00:00.000Z';
const NEWER = '2027-01-03T00:00:00.000Z';
const BOARD = extractBoard(createTacticFixture());

function launchDevice(records: RecordSet = {}) {
  return launchStores(new MemoryStore(createStoreEntries(records)));
}

/** Restores backup on a device that holds records, and returns its Store. */
async function restoreOnDevice(records: RecordSet, backup: Partial<Backup>) {
  const { backupActions, services } = await launchDevice(records);
  await backupActions.restoreBackup(createBackupFixture(backup));
  return services.store;
}

function createTactics(count: number) {
  return Array.from({ length: count }, (_, index) => createTacticFixture({ id: `id-${index}` }));
}

describe('before the history is loaded', () => {
  const services = createFakeServices();
  const backupActions = createBackupActions(createAppStores(services), services);

  it('rejects createBackupFile', async () => {
    await expect(backupActions.createBackupFile()).rejects.toThrow('isHistoryLoaded');
  });

  it('rejects restoreBackup', async () => {
    await expect(backupActions.restoreBackup(createBackupFixture())).rejects.toThrow(
      'isHistoryLoaded',
    );
  });
});

it('removes an incomplete backup file', async () => {
  const { backupActions, services } = await launchDevice();
  jest.spyOn(services.fileStorage, 'appendText').mockRejectedValue(new Error('ENOSPC'));

  await expect(backupActions.createBackupFile()).rejects.toThrow('ENOSPC');

  expect(services.fileStorage.files.size).toBe(0);
});

describe('restoreBackup', () => {
  it.each([
    ['newer', OLDER, NEWER, 'Backup'],
    ['older', NEWER, OLDER, 'Device'],
    ['equally old', OLDER, OLDER, 'Device'],
  ])('keeps the newer record if the backup’s is %s', async (_age, deviceTime, backupTime, name) => {
    const store = await restoreOnDevice(
      {
        tactics: [createTacticFixture({ name: 'Device', updatedAt: deviceTime })],
        matches: [createMatchFixture({ notes: 'Device', updatedAt: deviceTime })],
        settings: { defaultHomeName: 'Device', updatedAt: deviceTime },
      },
      {
        tactics: [createTacticFixture({ name: 'Backup', updatedAt: backupTime })],
        matches: [createMatchFixture({ notes: 'Backup', updatedAt: backupTime })],
        settings: { ...DEFAULT_SETTINGS, defaultHomeName: 'Backup', updatedAt: backupTime },
      },
    );

    expect([
      store.readRecord('tactic:tactic-1').name,
      store.readRecord('match:match-1').notes,
      store.readRecord('settings').defaultHomeName,
    ]).toEqual([name, name, name]);
  });

  it('keeps a record that the backup lacks', async () => {
    const store = await restoreOnDevice(
      { tactics: [createTacticFixture({ id: 'device' })] },
      { tactics: [createTacticFixture({ id: 'backup' })] },
    );

    expect(store.readRecords('tactic:').map(({ id }) => id)).toEqual(['device', 'backup']);
  });

  it('takes the newer of two records with one id', async () => {
    const tactics = [NEWER, OLDER].map(updatedAt => createTacticFixture({ updatedAt }));

    const store = await restoreOnDevice({}, { tactics });

    expect(store.readRecord('tactic:tactic-1').updatedAt).toBe(NEWER);
  });

  it('writes nothing the second time', async () => {
    const { backupActions, services } = await launchDevice({
      matches: [createMatchFixture({ id: 'device' })],
    });
    const backup = createBackupFixture({
      tactics: createTactics(2),
      matches: [createMatchFixture()],
      squad: createSquadFixture(),
      settings: { ...DEFAULT_SETTINGS, updatedAt: NEWER },
      draft: { tacticId: null, board: BOARD },
    });
    await backupActions.restoreBackup(backup);
    const setEntries = jest.spyOn(services.store, 'set');

    await backupActions.restoreBackup(backup);

    expect(setEntries).not.toHaveBeenCalled();
  });

  it('removes the thumbnail file of a replaced tactic', async () => {
    const { backupActions, services } = await launchDevice({
      tactics: [createTacticFixture({ updatedAt: OLDER, thumbnailUri: 'old.png' })],
    });
    await services.fileStorage.writeText('old.png', 'PNG');

    await backupActions.restoreBackup(
      createBackupFixture({ tactics: [createTacticFixture({ updatedAt: NEWER })] }),
    );

    expect(services.fileStorage.files.size).toBe(0);
  });

  it('finishes the backup’s unfinished match if the device has its own', async () => {
    const store = await restoreOnDevice(
      { matches: [createMatchFixture({ id: 'device', updatedAt: OLDER })] },
      { matches: [createMatchFixture({ id: 'backup', updatedAt: NEWER })] },
    );

    expect(store.readRecords('match:')).toMatchObject([
      { id: 'device', status: 'paused' },
      { id: 'backup', status: 'finished' },
    ]);
  });

  it('keeps the backup’s match unfinished if a later batch finishes the device’s', async () => {
    const otherMatches = Array.from({ length: 60 }, (_, index) =>
      createMatchFixture({ id: `id-${index}`, status: 'finished' }),
    );
    const finishedMatch = createMatchFixture({ id: 'device', status: 'finished' });

    const store = await restoreOnDevice(
      { matches: [createMatchFixture({ id: 'device', updatedAt: OLDER })] },
      { matches: [createMatchFixture({ id: 'backup' }), ...otherMatches, finishedMatch] },
    );

    expect(store.readRecord('match:backup').status).toBe('paused');
  });

  it('never replaces the device’s draft', async () => {
    const store = await restoreOnDevice(
      { draft: { tacticId: 'device', board: BOARD } },
      { draft: { tacticId: 'backup', board: BOARD } },
    );

    expect(store.readRecord('draft').tacticId).toBe('device');
  });

  it('ignores the draft of a tactic that was saved after the backup', async () => {
    const store = await restoreOnDevice(
      { tactics: [createTacticFixture({ updatedAt: NEWER })] },
      { createdAt: OLDER, draft: { tacticId: 'tactic-1', board: BOARD } },
    );

    expect(store.readRecord('draft')).toBeUndefined();
  });

  it.each([1, 120])('stores all %i tactics if it is repeated after a failure', async count => {
    const { backupActions, services } = await launchDevice();
    const backup = createBackupFixture({ tactics: createTactics(count) });
    jest.spyOn(services.store, 'set').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(backupActions.restoreBackup(backup)).rejects.toMatchObject({
      code: 'write-failed',
    });

    await backupActions.restoreBackup(backup);

    expect(services.store.readRecords('tactic:')).toHaveLength(count);
  });

  it('writes each record once, in batches of 50', async () => {
    const store = await restoreOnDevice({}, { tactics: createTactics(120) });

    const batchSizes = store.writtenBatches.map(batch => Object.keys(batch).length);
    expect(batchSizes).toEqual([50, 50, 20]);
  });
});

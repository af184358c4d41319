import { MemoryFileStorage } from '../../../../test/fakes/MemoryFileStorage';
import { createBackupFixture, createDocumentFixture } from '../../../../test/fixtures/backup';
import { createMatchFixture, createTacticFixture } from '../../../../test/fixtures/records';
import type { TaskOptions } from '../batchRunner';
import type { Backup } from '../format';
import { readBackupFile } from '../readBackupFile';
import { writeBackupFile } from '../writeBackupFile';

function createTactics(count: number) {
  return Array.from({ length: count }, (_, index) => createTacticFixture({ id: `id-${index}` }));
}

async function writeText(backup: Backup, options?: TaskOptions) {
  const fileStorage = new MemoryFileStorage();
  await writeBackupFile(fileStorage, 'backup.json', backup, options);
  return fileStorage.files.get('backup.json')!;
}

it.each([0, 1, 50, 51])('writes %i tactics so that they are read back equal', async count => {
  const backup = createBackupFixture({ tactics: createTactics(count) });

  const text = await writeText(backup);

  expect((await readBackupFile(createDocumentFixture(text))).backup).toEqual(backup);
});

it('escapes every character outside ASCII', async () => {
  const tactics = [createTacticFixture({ name: 'Zoë 🏆' })];

  const text = await writeText(createBackupFixture({ tactics }));

  expect(text).toContain('"name":"Zo\\u00eb \\ud83c\\udfc6"');
});

it('reports progress over tactics and matches after each batch', async () => {
  const onProgress = jest.fn();
  const backup = createBackupFixture({
    tactics: createTactics(60),
    matches: [createMatchFixture()],
  });

  await writeText(backup, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual(
    [0, 50, 60, 61].map(completedCount => ({ completedCount, totalCount: 61 })),
  );
});

it('stops at the next batch once signal is aborted', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  const write = writeText(createBackupFixture({ tactics: createTactics(60) }), options);

  await expect(write).rejects.toMatchObject({ code: 'cancelled' });
});

it('rejects a backup that exceeds 100 MB', async () => {
  const tactics = Array(101).fill(createTacticFixture({ name: 'x'.repeat(1_000_000) }));

  await expect(writeText(createBackupFixture({ tactics }))).rejects.toMatchObject({
    code: 'backup-too-large',
  });
});

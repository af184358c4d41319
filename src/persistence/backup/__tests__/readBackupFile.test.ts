import fc from 'fast-check';
import {
  createBackupText,
  createDocumentFixture,
  readStoredFixture,
} from '../../../../test/fixtures/backup';
import {
  createMatchFixture,
  createStrokeFixture,
  createTacticFixture,
  createTokenFixture,
} from '../../../../test/fixtures/records';
import { readBackupFile } from '../readBackupFile';

const BACKUP_TEXT = readStoredFixture('backup-v1.json');

function readText(text: string) {
  return readBackupFile(createDocumentFixture(text));
}

describe('a re-saved file', () => {
  it.each([
    ['a byte-order mark', `\uFEFF${BACKUP_TEXT}`],
    ['CRLF line endings', BACKUP_TEXT.replace(/\n/g, '\r\n')],
    ['indentation and unescaped letters', JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t')],
    ['surrounding blank lines', `\n\n${BACKUP_TEXT}\n\n`],
  ])('with %s gives the same backup', async (_description, text) => {
    expect(await readText(text)).toEqual(await readText(BACKUP_TEXT));
  });
});

describe('a rejected file', () => {
  it.each([
    ['no bytes', '', 'empty-file'],
    ['only a byte-order mark and white space', '\uFEFF \r\n', 'empty-file'],
    ['another app’s JSON', '{"app":"other","formatVersion":7,"tactics":[]}', 'foreign-file'],
    ['another app’s truncated JSON', '{"players":[{"na', 'foreign-file'],
    ['a JSON array', '[1,2]', 'foreign-file'],
    ['JSON null', 'null', 'foreign-file'],
    ['CSV', 'Name,Number\nMaya,1', 'foreign-file'],
    ['UTF-16', Buffer.from(`\uFEFF${BACKUP_TEXT}`, 'utf16le').toString(), 'unsupported-encoding'],
    ['a newer formatVersion', '{"app":"chalkwhistle","formatVersion":2}', 'newer-format'],
    ['no formatVersion', createBackupText({ formatVersion: undefined }), 'malformed-file'],
    ['tactics that are not an array', createBackupText({ tactics: {} }), 'malformed-file'],
  ])('with %s has its own error code', async (_description, text, code) => {
    await expect(readText(text)).rejects.toMatchObject({ code });
  });

  it('is malformed wherever it is truncated', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: BACKUP_TEXT.trim().length - 1 }), length =>
        expect(readText(BACKUP_TEXT.slice(0, length))).rejects.toMatchObject({
          code: 'malformed-file',
        }),
      ),
    ));

  it('is not read if sizeBytes exceeds 100 MB', async () => {
    const document = createDocumentFixture('', { sizeBytes: 100_000_001, readText: jest.fn() });

    await expect(readBackupFile(document)).rejects.toMatchObject({ code: 'file-too-large' });
    expect(document.readText).not.toHaveBeenCalled();
  });

  it('is not parsed if it has no sizeBytes and its text exceeds 100 MB', async () => {
    const readLongText = async () => ' '.repeat(100_000_001);
    const document = createDocumentFixture('', { sizeBytes: null, readText: readLongText });

    await expect(readBackupFile(document)).rejects.toMatchObject({ code: 'file-too-large' });
  });

  it('has the code read-failed if readText rejects', async () => {
    const document = createDocumentFixture('', { readText: jest.fn().mockRejectedValue('EIO') });

    await expect(readBackupFile(document)).rejects.toMatchObject({ code: 'read-failed' });
  });
});

describe('an invalid record', () => {
  const tactics = [{ ...createTacticFixture({ name: 'Broken' }), tokens: 7 }, null];

  it('does not affect the other records', async () => {
    const validTactic = createTacticFixture({ id: 'valid' });

    const { backup } = await readText(createBackupText({ tactics: [...tactics, validTactic] }));

    expect(backup.tactics).toEqual([validTactic]);
  });

  it('is reported with its kind and any valid name', async () => {
    const matches = [createMatchFixture({ homeScore: 100 })];

    const { skippedRecords } = await readText(createBackupText({ tactics, matches, squad: 'x' }));

    expect(skippedRecords).toEqual([
      { kind: 'tactic', name: 'Broken', reason: 'invalid' },
      { kind: 'tactic', name: null, reason: 'invalid' },
      { kind: 'match', name: 'Lions v Tigers', reason: 'invalid' },
      { kind: 'squad', name: null, reason: 'invalid' },
    ]);
  });

  it('includes a tactic whose id is a path', async () => {
    const text = createBackupText({ tactics: [createTacticFixture({ id: '../settings' })] });

    expect((await readText(text)).backup.tactics).toEqual([]);
  });
});

it('skips a tactic whose record exceeds 1 MB', async () => {
  const points = Array.from({ length: 60_000 }, () => ({ x: 0.5, y: 0.5 }));
  const tactic = createTacticFixture({ strokes: [createStrokeFixture({ points })] });

  const { skippedRecords } = await readText(createBackupText({ tactics: [tactic] }));

  expect(skippedRecords).toEqual([{ kind: 'tactic', name: 'Corner A', reason: 'too-large' }]);
});

it('drops thumbnailUri', async () => {
  const tactic = createTacticFixture({ thumbnailUri: '../databases/chalkwhistle' });

  const { backup } = await readText(createBackupText({ tactics: [tactic] }));

  expect(backup.tactics[0]?.thumbnailUri).toBeNull();
});

it('clamps token positions', async () => {
  const tactic = createTacticFixture({ tokens: [createTokenFixture({ x: 4 })] });

  const { backup } = await readText(createBackupText({ tactics: [tactic] }));

  expect(backup.tactics[0]?.tokens[0]?.x).toBeCloseTo(0.974, 3);
});

it('pauses a live match at the time of the backup', async () => {
  const runningSince = Date.parse('2027-01-05T09:50:00.000Z');
  const matches = [createMatchFixture({ status: 'live', elapsedMs: 5_000, runningSince })];

  const { backup } = await readText(
    createBackupText({ createdAt: '2027-01-05T10:00:00.000Z', matches }),
  );

  expect(backup.matches[0]).toMatchObject({ status: 'paused', elapsedMs: 605_000 });
});

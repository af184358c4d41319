import type { FileStorage } from '../../services/types';
import { FORMAT_VERSION } from '../recordCodec';
import { createBatchRunner, type TaskOptions } from './batchRunner';
import { BACKUP_APP_ID, BackupError, MAX_BACKUP_BYTE_COUNT, type Backup } from './format';

/** Returns JSON in ASCII, which survives an editor that saves it in a legacy encoding. */
function encodeJson(value: object): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/**
 * Writes backup to fileName in batches, so that the whole text is never in memory, and resolves
 * with the size in bytes. If it rejects, the file may be incomplete.
 */
export async function writeBackupFile(
  fileStorage: FileStorage,
  fileName: string,
  { createdAt, settings, squad, draft, tactics, matches }: Backup,
  options: TaskOptions = {},
): Promise<number> {
  const runBatches = createBatchRunner(tactics.length + matches.length, options);
  const header = { app: BACKUP_APP_ID, formatVersion: FORMAT_VERSION, createdAt };
  const unclosedObject = encodeJson({ ...header, settings, squad, draft }).slice(0, -1);
  let byteCount = unclosedObject.length;

  async function appendText(text: string): Promise<void> {
    byteCount += text.length;
    if (byteCount > MAX_BACKUP_BYTE_COUNT) {
      throw new BackupError(
        'backup-too-large',
        `byteCount ${byteCount} exceeds ${MAX_BACKUP_BYTE_COUNT}`,
      );
    }
    await fileStorage.appendText(fileName, text);
  }

  function appendRecords(records: object[], startIndex: number): Promise<void> {
    return appendText(`${startIndex === 0 ? '' : ','}\n${records.map(encodeJson).join(',\n')}`);
  }

  await fileStorage.writeText(fileName, unclosedObject);
  await appendText(',\n"tactics":[');
  await runBatches(
    tactics.map(tactic => ({ ...tactic, thumbnailUri: null })),
    appendRecords,
  );
  await appendText('],\n"matches":[');
  await runBatches(matches, appendRecords);
  await appendText(']}\n');
  return byteCount;
}

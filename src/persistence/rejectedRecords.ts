import type { WriteQueue } from './writeQueue';

const BACKUP_KEY_PATTERN = /\.backup(\.\d+)?$/;

/** A stored record that loading left out. text is its original value. */
export interface RejectedRecord {
  key: string;
  text: string;
  reason: 'unreadable' | 'newer-format';
}

export function isBackupKey(key: string): boolean {
  return BACKUP_KEY_PATTERN.test(key);
}

/** Returns the first of `<key>.backup`, `<key>.backup.2`, … that is not in storedKeys. */
function findFreeBackupKey(key: string, storedKeys: string[]): string {
  let backupKey = `${key}.backup`;
  for (let suffix = 2; storedKeys.includes(backupKey); suffix++) {
    backupKey = `${key}.backup.${suffix}`;
  }
  return backupKey;
}

/** Moves each unreadable record to a backup key, and locks each record of a newer format. */
export function protectRejectedRecords(
  records: RejectedRecord[],
  storedKeys: string[],
  writeQueue: WriteQueue,
): void {
  for (const { key, text, reason } of records) {
    if (reason === 'newer-format') {
      writeQueue.lockKey(key);
    } else {
      writeQueue.write(findFreeBackupKey(key, storedKeys), text);
      writeQueue.remove(key);
    }
  }
}

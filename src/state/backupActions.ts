import { formatIsoDay } from '../domain/history/dates';
import { isUnfinished } from '../domain/match/match';
import { formatTimestamp } from '../domain/shared/timestamp';
import type { Tactic } from '../domain/tactic/schema';
import { createFileName } from '../domain/text/fileName';
import { createBatchRunner, type TaskOptions } from '../persistence/backup/batchRunner';
import { BackupError, createTacticBackup, type Backup } from '../persistence/backup/format';
import {
  planRestore,
  type DeviceRecords,
  type RestorePlan,
} from '../persistence/backup/planRestore';
import { writeBackupFile } from '../persistence/backup/writeBackupFile';
import type { Services } from '../services/types';
import type { AppStores } from './appStores';
import { removeCacheFile } from './removeCacheFile';

export type { Progress, TaskOptions } from '../persistence/backup/batchRunner';
export {
  BackupError,
  createTacticBackup,
  type Backup,
  type BackupErrorCode,
} from '../persistence/backup/format';
export { hasChanges, type RestorePlan } from '../persistence/backup/planRestore';
export {
  readBackupFile,
  type ParsedBackup,
  type SkippedRecord,
} from '../persistence/backup/readBackupFile';

export interface BackupFile {
  /** A FileStorage file name. */
  fileName: string;
  byteCount: number;
  backup: Backup;
}

/** Every action but createTacticFile throws until the history is loaded. */
export interface BackupActions {
  createBackupFile(options?: TaskOptions): Promise<BackupFile>;
  createTacticFile(tactic: Tactic): Promise<BackupFile>;
  planRestore(backup: Backup): RestorePlan;
  /** Rejects with a BackupError at the first batch that is not stored. It can be repeated. */
  restoreBackup(backup: Backup, options?: TaskOptions): Promise<void>;
}

async function assertStored(write: Promise<boolean>): Promise<void> {
  if (!(await write)) {
    throw new BackupError('write-failed', 'The WriteQueue could not store a restored record');
  }
}

export function createBackupActions(
  stores: AppStores,
  { clock, fileStorage }: Pick<Services, 'clock' | 'fileStorage'>,
): BackupActions {
  const { launchStore, tacticStore, matchStore, settingsStore, squadStore, draftStore } = stores;

  function getDeviceRecords(): DeviceRecords {
    if (!launchStore.getState().isHistoryLoaded) {
      throw new Error('Backup and restore require isHistoryLoaded to be true');
    }
    return {
      settings: settingsStore.getState().record,
      squad: squadStore.getState().record,
      draft: draftStore.getState().draft,
      tacticsById: tacticStore.getState().tacticsById,
      matchesById: matchStore.getState().matchesById,
    };
  }

  async function createFile(
    fileName: string,
    backup: Backup,
    options?: TaskOptions,
  ): Promise<BackupFile> {
    try {
      const byteCount = await writeBackupFile(fileStorage, fileName, backup, options);
      return { fileName, byteCount, backup };
    } catch (error) {
      await removeCacheFile(fileStorage, fileName);
      throw error;
    }
  }

  async function restoreTactics(tactics: Tactic[]): Promise<void> {
    const { tacticsById, saveTactics } = tacticStore.getState();
    const staleThumbnails = tactics.flatMap(({ id }) => tacticsById.get(id)?.thumbnailUri ?? []);
    await assertStored(saveTactics(tactics));
    await Promise.all(staleThumbnails.map(fileName => removeCacheFile(fileStorage, fileName)));
  }

  return {
    async createBackupFile(options) {
      const { tacticsById, matchesById, ...singleRecords } = getDeviceRecords();
      const createdAt = formatTimestamp(clock.getNowMs());
      const backup: Backup = {
        createdAt,
        ...singleRecords,
        tactics: Array.from(tacticsById.values()),
        matches: Array.from(matchesById.values()),
      };
      return createFile(`Chalkwhistle backup ${formatIsoDay(createdAt)}.json`, backup, options);
    },

    createTacticFile(tactic) {
      const backup = createTacticBackup([tactic], formatTimestamp(clock.getNowMs()));
      return createFile(createFileName(tactic.name, 'chalkwhistle.json'), backup);
    },

    planRestore: backup => planRestore(getDeviceRecords(), backup),

    async restoreBackup(backup, options = {}) {
      const { tactics, matches, settings, squad, draft } = planRestore(getDeviceRecords(), backup);
      // An unfinished match goes last, because an earlier batch may finish the device's own.
      const orderedMatches = [
        ...matches.records.filter(match => !isUnfinished(match)),
        ...matches.records.filter(isUnfinished),
      ];
      const runBatches = createBatchRunner(tactics.records.length + orderedMatches.length, options);
      await runBatches(tactics.records, restoreTactics);
      await runBatches(orderedMatches, batch =>
        assertStored(matchStore.getState().importMatches(batch)),
      );
      if (settings) {
        await assertStored(settingsStore.getState().replaceRecord(settings));
      }
      if (squad) {
        await assertStored(squadStore.getState().replaceRecord(squad));
      }
      if (draft) {
        draftStore.getState().saveDraft(draft);
      }
      // This also stores what a failed attempt left queued, which the plan no longer contains.
      await assertStored(stores.writeQueue.flush());
    },
  };
}

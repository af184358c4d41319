import type { Match } from '../../domain/match/schema';
import type { Settings } from '../../domain/settings/schema';
import type { Squad } from '../../domain/squad/schema';
import type { Draft, Tactic } from '../../domain/tactic/schema';

/** The value of the first property, "app", which identifies a backup file. */
export const BACKUP_APP_ID = 'chalkwhistle';
export const MAX_BACKUP_BYTE_COUNT = 100_000_000;
export const MAX_RECORD_BYTE_COUNT = 1_000_000;

/** The content of a backup file. A shared tactic is a backup of that tactic alone. */
export interface Backup {
  createdAt: string;
  settings: Settings | null;
  squad: Squad | null;
  draft: Draft | null;
  tactics: Tactic[];
  matches: Match[];
}

export function createTacticBackup(tactics: Tactic[], createdAt: string): Backup {
  return { createdAt, settings: null, squad: null, draft: null, tactics, matches: [] };
}

export type BackupErrorCode =
  | 'cancelled'
  | 'read-failed'
  | 'empty-file'
  | 'file-too-large'
  | 'foreign-file'
  | 'unsupported-encoding'
  | 'malformed-file'
  | 'newer-format'
  | 'backup-too-large'
  | 'write-failed';

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'BackupError';
  }
}

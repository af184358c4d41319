import { BackupError, type BackupErrorCode } from '../../../state/backupActions';

interface ErrorMessage {
  title: string;
  message: string;
}

export type FileErrorCode = BackupErrorCode | 'no-tactics';

export const ERROR_MESSAGES: Record<FileErrorCode, ErrorMessage> = {
  cancelled: {
    title: 'Stopped part-way',
    message: 'What was added so far is kept. Try again to add the rest.',
  },
  'read-failed': {
    title: 'Couldn’t open this file',
    message: 'Check that it came from Chalkwhistle. If it is stored online, download it first.',
  },
  'empty-file': {
    title: 'This file is empty',
    message: 'It may not have finished downloading. Download or send it again.',
  },
  'file-too-large': {
    title: 'This file is over 100 MB',
    message: 'A Chalkwhistle file is never that large. Check that you picked the right one.',
  },
  'foreign-file': {
    title: 'Not a Chalkwhistle file',
    message: 'Pick a backup or a tactic that Chalkwhistle made. Its name ends in .json.',
  },
  'unsupported-encoding': {
    title: 'This file was saved as UTF-16',
    message: 'A text editor changed its encoding. Save it as UTF-8, or pick the original.',
  },
  'malformed-file': {
    title: 'This file is cut short or damaged',
    message:
      'Part of it is missing or was edited. Download or send it again, or pick another copy.',
  },
  'newer-format': {
    title: 'Made by a newer version',
    message: 'Update Chalkwhistle on this device, then pick the file again.',
  },
  'no-tactics': {
    title: 'This file has no tactics',
    message: 'It is a backup. Use Restore to bring back what it holds.',
  },
  'backup-too-large': {
    title: 'Too much for one backup',
    message: 'A backup holds up to 100 MB. Share and then delete some tactics, and try again.',
  },
  'write-failed': {
    title: 'Couldn’t finish',
    message: 'Nothing on this device was lost. Free some space, then try again.',
  },
};

/** Returns the code of a BackupError, or fallbackCode for an error of a service. */
export function getErrorCode(error: unknown, fallbackCode: BackupErrorCode): BackupErrorCode {
  return error instanceof BackupError ? error.code : fallbackCode;
}

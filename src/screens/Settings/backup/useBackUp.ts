import { useState } from 'react';
import { showToast } from '../../../design-system';
import { useServices } from '../../../services/ServicesContext';
import type { BackupErrorCode, BackupFile, Progress } from '../../../state/backupActions';
import { useBackupActions } from '../../shared/backup/useBackupActions';
import { getErrorCode } from './errorMessages';
import { useAbortableTask } from './useAbortableTask';

export type Destination = 'file' | 'share-sheet';

type BackUpState =
  | { status: 'writing'; progress: Progress }
  | { status: 'ready'; file: BackupFile; pendingDestination?: Destination; hasFailed?: boolean }
  | { status: 'failed'; errorCode: BackupErrorCode };

export interface BackUpFlow {
  /** Null while no backup is in progress. */
  state: BackUpState | null;
  createFile(): Promise<void>;
  sendFile(file: BackupFile, destination: Destination): Promise<void>;
  closeFlow(): void;
}

export function useBackUp(): BackUpFlow {
  const { documentPicker, shareSheet } = useServices();
  const { createBackupFile } = useBackupActions();
  const { createSignal, abortTask } = useAbortableTask();
  const [state, setState] = useState<BackUpState | null>(null);

  async function createFile(): Promise<void> {
    const signal = createSignal();
    const nextState = await createBackupFile({
      signal,
      onProgress: progress => setState({ status: 'writing', progress }),
    }).then<BackUpState, BackUpState>(
      file => ({ status: 'ready', file }),
      error => ({ status: 'failed', errorCode: getErrorCode(error, 'write-failed') }),
    );
    setState(signal.aborted ? null : nextState);
  }

  async function sendFile(file: BackupFile, destination: Destination): Promise<void> {
    setState({ status: 'ready', file, pendingDestination: destination });
    try {
      const result = await (destination === 'file'
        ? documentPicker.saveDocument(file.fileName)
        : shareSheet.shareFiles({
            fileNames: [file.fileName],
            mimeType: 'application/json',
            title: 'Chalkwhistle backup',
          }));
      if (result === 'cancelled') {
        setState({ status: 'ready', file });
        return;
      }
      setState(null);
      showToast({ tone: 'success', message: `Backup ${result}` });
    } catch {
      setState({ status: 'ready', file, hasFailed: true });
    }
  }

  function closeFlow(): void {
    abortTask();
    // An aborted write closes the flow itself, so that two writes never share the file.
    if (state?.status !== 'writing') {
      setState(null);
    }
  }

  return { state, createFile, sendFile, closeFlow };
}

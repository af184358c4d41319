import { useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import type { PickedDocument } from '../../../services/types';
import {
  createTacticBackup,
  readBackupFile,
  type BackupErrorCode,
  type ParsedBackup,
  type Progress,
  type RestorePlan,
} from '../../../state/backupActions';
import { useBackupActions } from '../../shared/backup/useBackupActions';
import { getErrorCode, type FileErrorCode } from './errorMessages';
import { useAbortableTask } from './useAbortableTask';

/** Which records of the picked file are merged. */
type RestoreScope = 'everything' | 'tactics';

export interface RestoreReview extends ParsedBackup {
  fileName: string;
  plan: RestorePlan;
}

export type RestoreState =
  | { status: 'reading'; progress: Progress | null }
  | { status: 'rejected'; errorCode: FileErrorCode }
  | { status: 'reviewing'; review: RestoreReview }
  | { status: 'restoring'; progress: Progress }
  | { status: 'failed'; review: RestoreReview; errorCode: BackupErrorCode }
  | { status: 'restored'; review: RestoreReview };

export interface RestoreFlow {
  scope: RestoreScope;
  /** Null until a file is picked. */
  state: RestoreState | null;
  isPicking: boolean;
  pickFile(): Promise<void>;
  restoreFile(review: RestoreReview): Promise<void>;
  /** Stops a running restore, which then reports that it is incomplete, or else closes the flow. */
  closeFlow(): void;
}

function selectTactics({ backup, skippedRecords }: ParsedBackup): ParsedBackup {
  return {
    backup: createTacticBackup(backup.tactics, backup.createdAt),
    skippedRecords: skippedRecords.filter(({ kind }) => kind === 'tactic'),
  };
}

export function useRestore(scope: RestoreScope): RestoreFlow {
  const { documentPicker } = useServices();
  const { planRestore, restoreBackup } = useBackupActions();
  const { createSignal, abortTask } = useAbortableTask();
  const [state, setState] = useState<RestoreState | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  function createReviewState(fileName: string, parsedBackup: ParsedBackup): RestoreState {
    const selection = scope === 'tactics' ? selectTactics(parsedBackup) : parsedBackup;
    const { backup, skippedRecords } = selection;
    if (scope === 'tactics' && backup.tactics.length + skippedRecords.length === 0) {
      return { status: 'rejected', errorCode: 'no-tactics' };
    }
    return { status: 'reviewing', review: { ...selection, fileName, plan: planRestore(backup) } };
  }

  async function readFile(document: PickedDocument): Promise<void> {
    const signal = createSignal();
    function setStateUnlessAborted(nextState: RestoreState): void {
      if (!signal.aborted) {
        setState(nextState);
      }
    }
    setState({ status: 'reading', progress: null });
    try {
      const parsedBackup = await readBackupFile(document, {
        signal,
        onProgress: progress => setStateUnlessAborted({ status: 'reading', progress }),
      });
      setStateUnlessAborted(createReviewState(document.name, parsedBackup));
    } catch (error) {
      setStateUnlessAborted({ status: 'rejected', errorCode: getErrorCode(error, 'read-failed') });
    }
  }

  async function pickFile(): Promise<void> {
    setIsPicking(true);
    const document = await documentPicker.pickDocument().catch(() => {
      setState({ status: 'rejected', errorCode: 'read-failed' });
      return null;
    });
    setIsPicking(false);
    if (document) {
      await readFile(document);
    }
  }

  async function restoreFile(review: RestoreReview): Promise<void> {
    try {
      await restoreBackup(review.backup, {
        signal: createSignal(),
        onProgress: progress => setState({ status: 'restoring', progress }),
      });
      setState({ status: 'restored', review });
    } catch (error) {
      setState({ status: 'failed', review, errorCode: getErrorCode(error, 'write-failed') });
    }
  }

  function closeFlow(): void {
    abortTask();
    if (state?.status !== 'restoring') {
      setState(null);
    }
  }

  return { scope, state, isPicking, pickFile, restoreFile, closeFlow };
}

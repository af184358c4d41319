import { BackupError } from './format';

/** Small enough that processing one batch does not delay a touch. */
const BATCH_SIZE = 50;

export interface Progress {
  completedCount: number;
  totalCount: number;
}

export interface TaskOptions {
  /** Called before the first batch and after each batch. */
  onProgress?(progress: Progress): void;
  /** Once it is aborted, the task rejects with the code "cancelled" before its next batch. */
  signal?: AbortSignal;
}

type BatchRunner = <Item>(
  items: Item[],
  processBatch: (batch: Item[], startIndex: number) => Promise<void>,
) => Promise<void>;

/** Returns a function that processes arrays in batches. Their lengths add up to totalCount. */
export function createBatchRunner(
  totalCount: number,
  { onProgress, signal }: TaskOptions,
): BatchRunner {
  let completedCount = 0;
  onProgress?.({ completedCount, totalCount });

  return async (items, processBatch) => {
    for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
      if (signal?.aborted) {
        throw new BackupError('cancelled', `signal aborted at ${completedCount} of ${totalCount}`);
      }
      const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
      await processBatch(batch, startIndex);
      completedCount += batch.length;
      onProgress?.({ completedCount, totalCount });
    }
  };
}

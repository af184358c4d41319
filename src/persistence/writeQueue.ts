import type { Store } from '../services/types';

/** Below the specified 500 ms, so that a late timer still meets that limit. */
const WRITE_DEBOUNCE_MS = 400;
const MAX_BATCH_SIZE = 100;

type WriteEvent = 'failed' | 'recovered' | 'locked';

export interface WriteOptions {
  /** Delays the write by at most WRITE_DEBOUNCE_MS, counted from the first unsaved change. */
  isDebounced?: boolean;
}

/**
 * The only writer to the Store. Writes run in order, and a later write or removal of a key
 * replaces its pending one. Writes that are queued in the same tick share a transaction.
 * Each promise resolves with true once the write is stored, and with false if it failed; a failed
 * write stays queued and is retried by the next flush.
 */
export interface WriteQueue {
  write(key: string, text: string, options?: WriteOptions): Promise<boolean>;
  remove(key: string): Promise<boolean>;
  flush(): Promise<boolean>;
  /** Makes every later write or removal of key fail, to protect a record of a newer format. */
  lockKey(key: string): void;
  /** Returns a function that removes listener. */
  subscribe(listener: (event: WriteEvent) => void): () => void;
}

/** text is null for a removal. */
interface PendingWrite {
  key: string;
  text: string | null;
}

/** Returns the leading writes that are all removals or all non-removals. */
function takeBatch(writes: Iterable<PendingWrite>): PendingWrite[] {
  const batch: PendingWrite[] = [];
  for (const write of writes) {
    const isSameOperation = !batch[0] || (batch[0].text === null) === (write.text === null);
    if (!isSameOperation || batch.length === MAX_BATCH_SIZE) {
      break;
    }
    batch.push(write);
  }
  return batch;
}

function storeBatch(store: Store, batch: PendingWrite[]): Promise<void> {
  const entries = batch.flatMap(({ key, text }) => (text === null ? [] : [[key, text] as const]));
  return entries.length > 0
    ? store.set(Object.fromEntries(entries))
    : store.remove(batch.map(({ key }) => key));
}

export function createWriteQueue(store: Store): WriteQueue {
  const pendingWrites = new Map<string, PendingWrite>();
  const lockedKeys = new Set<string>();
  const listeners = new Set<(event: WriteEvent) => void>();
  let latestFlush = Promise.resolve(true);
  let isFlushWaiting = false;
  let debouncedFlush: Promise<boolean> | null = null;
  /** Clears the debounce timer and resolves debouncedFlush with result. */
  let endDebounce: ((result: Promise<boolean>) => void) | null = null;

  function emitEvent(event: WriteEvent): void {
    listeners.forEach(listener => listener(event));
  }

  async function storePendingWrites(hasPreviousFlushSucceeded: boolean): Promise<boolean> {
    isFlushWaiting = false;
    try {
      while (pendingWrites.size > 0) {
        const batch = takeBatch(pendingWrites.values());
        await storeBatch(store, batch);
        // A write that was replaced meanwhile is not the stored one, so its successor stays.
        batch
          .filter(write => pendingWrites.get(write.key) === write)
          .forEach(({ key }) => pendingWrites.delete(key));
      }
    } catch {
      emitEvent('failed');
      return false;
    }
    if (!hasPreviousFlushSucceeded) {
      emitEvent('recovered');
    }
    return true;
  }

  function flush(): Promise<boolean> {
    if (!isFlushWaiting) {
      isFlushWaiting = true;
      latestFlush = latestFlush.then(storePendingWrites);
    }
    endDebounce?.(latestFlush);
    return latestFlush;
  }

  function flushAfterDebounce(): Promise<boolean> {
    debouncedFlush ??= new Promise(resolve => {
      const timeoutId = setTimeout(flush, WRITE_DEBOUNCE_MS);
      endDebounce = result => {
        clearTimeout(timeoutId);
        debouncedFlush = null;
        endDebounce = null;
        resolve(result);
      };
    });
    return debouncedFlush;
  }

  function enqueueWrite(write: PendingWrite, options?: WriteOptions): Promise<boolean> {
    if (lockedKeys.has(write.key)) {
      emitEvent('locked');
      return Promise.resolve(false);
    }
    // Deleting first moves the key to the end of the Map's insertion order.
    pendingWrites.delete(write.key);
    pendingWrites.set(write.key, write);
    return options?.isDebounced ? flushAfterDebounce() : flush();
  }

  return {
    write: (key, text, options) => enqueueWrite({ key, text }, options),
    remove: key => enqueueWrite({ key, text: null }),
    flush,
    lockKey: key => lockedKeys.add(key),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

import type { WriteQueue } from '../persistence/writeQueue';
import type { Services } from '../services/types';

/**
 * What a store is created from. Every action changes the in-memory state at once and returns the
 * WriteQueue's promise, which resolves with true once the change is stored and never rejects.
 */
export interface StoreContext extends Pick<Services, 'store' | 'clock' | 'fileStorage'> {
  writeQueue: WriteQueue;
}

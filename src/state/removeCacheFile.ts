import type { FileStorage } from '../services/types';

/** Never rejects. A file that cannot be removed is harmless: the system purges the cache directory. */
export function removeCacheFile(fileStorage: FileStorage, fileName: string): Promise<void> {
  return fileStorage.remove(fileName).catch(() => undefined);
}

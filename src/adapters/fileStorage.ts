import { appendFile, exists, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import type { FileStorage } from '../services/types';
import { getCachePath, getCacheUri } from './cacheDirectory';

export const fileStorage: FileStorage = {
  async resolveUri(fileName) {
    return (await exists(getCachePath(fileName))) ? getCacheUri(fileName) : null;
  },

  writeText: (fileName, text) => writeFile(getCachePath(fileName), text, 'utf8'),

  appendText: (fileName, text) => appendFile(getCachePath(fileName), text, 'utf8'),

  async remove(fileName) {
    const path = getCachePath(fileName);
    try {
      await unlink(path);
    } catch (error) {
      // Android rejects a missing file with the same code as any other failure.
      if (await exists(path)) {
        throw error;
      }
    }
  },
};

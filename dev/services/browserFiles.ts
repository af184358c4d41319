import { createStore, del, get, set, update } from 'idb-keyval';
import type { FileStorage } from '../../src/services/types';

export interface BrowserFiles extends FileStorage {
  writeBlob(fileName: string, blob: Blob): Promise<void>;
  /** Saves the file through the browser's downloads. Rejects if it does not exist. */
  downloadFile(fileName: string): Promise<void>;
}

export function createBrowserFiles(databaseName: string): BrowserFiles {
  const database = createStore(`${databaseName}-files`, 'files');

  async function resolveUri(fileName: string): Promise<string | null> {
    const blob = await get<Blob>(fileName, database);
    return blob ? URL.createObjectURL(blob) : null;
  }

  return {
    resolveUri,
    writeBlob: (fileName, blob) => set(fileName, blob, database),
    writeText: (fileName, text) => set(fileName, new Blob([text]), database),
    appendText: (fileName, text) =>
      update<Blob>(fileName, blob => new Blob([blob ?? '', text]), database),
    remove: fileName => del(fileName, database),
    async downloadFile(fileName) {
      const href = await resolveUri(fileName);
      if (href === null) {
        throw new Error(`File "${fileName}" does not exist`);
      }
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },
  };
}

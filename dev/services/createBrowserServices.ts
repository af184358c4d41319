import { v4 as createUuid } from 'uuid';
import type { PhotoLibrary, Services } from '../../src/services/types';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserCapture } from './browserCapture';
import { createBrowserFiles, type BrowserFiles } from './browserFiles';
import { applyStorageFault, createBrowserStore } from './browserStore';
import { pickBrowserDocument } from './pickBrowserDocument';

function createBrowserPhotoLibrary(files: BrowserFiles, fault: string | null): PhotoLibrary {
  let isDenied = fault === 'denied';
  return {
    async savePng(fileName) {
      if (isDenied) {
        return 'denied';
      }
      if (fault === 'error') {
        throw new Error('?photos=error is set');
      }
      await files.downloadFile(fileName);
      return 'saved';
    },
    /** Stands in for a user who grants the permission in the system settings. */
    async openSettings() {
      isDenied = false;
    },
  };
}

/** Creates the stand-ins for the phone's adapters. Each ?sample has databases of its own. */
export async function createBrowserServices(query: URLSearchParams): Promise<Services> {
  const sampleName = query.get('sample');
  const databaseName = sampleName ? `chalkwhistle-${sampleName}` : 'chalkwhistle';
  const store = createBrowserStore(databaseName);
  const files = createBrowserFiles(databaseName);

  if (sampleName && localStorage.getItem(databaseName) === null) {
    const { createSampleEntries } = await import('../samples/createSampleEntries');
    await store.set(createSampleEntries(sampleName, Date.now()));
    localStorage.setItem(databaseName, 'seeded');
  }

  return {
    store: applyStorageFault(store, query.get('storage')),
    clock: { getNowMs: () => Date.now() },
    idGenerator: { createId: () => createUuid() },
    fileStorage: files,
    viewCapture: createBrowserCapture(files),
    photoLibrary: createBrowserPhotoLibrary(files, query.get('photos')),
    shareSheet: {
      async shareFiles({ fileNames }) {
        for (const fileName of fileNames) {
          await files.downloadFile(fileName);
        }
        return 'shared';
      },
    },
    documentPicker: {
      pickDocument: pickBrowserDocument,
      saveDocument: fileName => files.downloadFile(fileName).then(() => 'saved'),
    },
    DatePicker: BrowserDatePicker,
    // A desktop browser has no haptics and needs no wake lock.
    haptics: { playLightImpact: () => undefined },
    keepAwake: { activate: () => undefined, deactivate: () => undefined },
  };
}

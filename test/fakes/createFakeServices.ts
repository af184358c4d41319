import type {
  CaptureOptions,
  DocumentPicker,
  PhotoLibrary,
  Services,
  ShareSheet,
} from '../../src/services/types';
import { FakeDatePicker } from './FakeDatePicker';
import { MemoryFileStorage } from './MemoryFileStorage';
import { MemoryStore } from './MemoryStore';

function createAsyncMock<Method extends (...parameters: never[]) => Promise<unknown>>(
  result: Awaited<ReturnType<Method>>,
) {
  return jest
    .fn<Promise<Awaited<ReturnType<Method>>>, Parameters<Method>>()
    .mockResolvedValue(result as never);
}

let idCount = 0;

/** The clock is Date.now, which Jest's fake timers control. A captured PNG is its size as text. */
export function createFakeServices(
  store = new MemoryStore(),
  fileStorage = new MemoryFileStorage(),
) {
  return {
    store,
    fileStorage,
    clock: { getNowMs: () => Date.now() },
    idGenerator: { createId: () => `id-${++idCount}` },
    viewCapture: {
      capturePng: jest.fn((_view: unknown, { fileName, widthPx, heightPx }: CaptureOptions) =>
        fileStorage.writeText(fileName, `PNG ${widthPx}x${heightPx}`),
      ),
    },
    photoLibrary: {
      savePng: createAsyncMock<PhotoLibrary['savePng']>('saved'),
      openSettings: createAsyncMock<PhotoLibrary['openSettings']>(undefined),
    },
    shareSheet: { shareFiles: createAsyncMock<ShareSheet['shareFiles']>('shared') },
    documentPicker: {
      pickDocument: createAsyncMock<DocumentPicker['pickDocument']>(null),
      saveDocument: createAsyncMock<DocumentPicker['saveDocument']>('saved'),
    },
    DatePicker: FakeDatePicker,
    haptics: { playLightImpact: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

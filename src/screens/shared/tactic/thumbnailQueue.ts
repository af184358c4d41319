import { createStore, type StoreApi } from 'zustand';
import type { Tactic } from '../../../domain/tactic/schema';
import { getThumbnailFileName } from '../../../domain/tactic/tactic';
import type { FileStorage } from '../../../services/types';
import { removeCacheFile } from '../../../state/removeCacheFile';
import type { TacticState } from '../../../state/tacticStore';

interface ThumbnailQueueOptions {
  tacticStore: StoreApi<TacticState>;
  fileStorage: FileStorage;
  /** Writes the thumbnail of tactic to FileStorage under fileName. */
  captureThumbnail(tactic: Tactic, fileName: string): Promise<void>;
}

/** Generates thumbnails one at a time, in the order of the requests. */
export interface ThumbnailQueue {
  /** The URI of each thumbnail file that is known to exist, by file name. */
  uriStore: StoreApi<ReadonlyMap<string, string>>;
  /** Adds the URI of fileName to uriStore, if the file exists. */
  loadUri(fileName: string): Promise<void>;
  /** Removes the file fileName and its URI. */
  discardFile(fileName: string): Promise<void>;
  /**
   * Generates the thumbnail of the tactic unless it is current and its file exists. Returns a
   * function that cancels the request if it has not started.
   */
  requestThumbnail(tacticId: string): () => void;
}

/** The delay between two captures, which leaves the JavaScript thread free for touches. */
const CAPTURE_INTERVAL_MS = 100;
/** A file name is given up for this launch after so many captures, so that a fault cannot loop. */
const MAX_CAPTURE_COUNT = 2;

export function createThumbnailQueue({
  tacticStore,
  fileStorage,
  captureThumbnail,
}: ThumbnailQueueOptions): ThumbnailQueue {
  const uriStore = createStore<ReadonlyMap<string, string>>(() => new Map());
  const requests = new Set<{ tacticId: string }>();
  const captureCounts = new Map<string, number>();
  let isRunning = false;

  async function loadUri(fileName: string): Promise<void> {
    if (!uriStore.getState().has(fileName)) {
      const uri = await fileStorage.resolveUri(fileName).catch(() => null);
      if (uri !== null) {
        uriStore.setState(uris => new Map(uris).set(fileName, uri), true);
      }
    }
  }

  async function discardFile(fileName: string): Promise<void> {
    const uris = new Map(uriStore.getState());
    uris.delete(fileName);
    uriStore.setState(uris, true);
    await removeCacheFile(fileStorage, fileName);
  }

  /** Sets thumbnailUri, and nothing else, on the latest value of a tactic. */
  async function replaceThumbnail(tactic: Tactic, thumbnailUri: string | null): Promise<void> {
    if (tactic.thumbnailUri !== thumbnailUri) {
      await tacticStore.getState().saveTactics([{ ...tactic, thumbnailUri }]);
      if (tactic.thumbnailUri !== null) {
        await discardFile(tactic.thumbnailUri);
      }
    }
  }

  async function generateThumbnail(tactic: Tactic, fileName: string): Promise<void> {
    const isCaptured = await captureThumbnail(tactic, fileName).then(
      () => true,
      () => false,
    );
    if (isCaptured) {
      await loadUri(fileName);
    }
    // The tactic may have been deleted or saved again during the capture.
    const latestTactic = tacticStore.getState().tacticsById.get(tactic.id);
    if (latestTactic?.updatedAt === tactic.updatedAt) {
      await replaceThumbnail(latestTactic, isCaptured ? fileName : null);
    } else {
      await discardFile(fileName);
    }
  }

  async function processRequest(tacticId: string): Promise<void> {
    const tactic = tacticStore.getState().tacticsById.get(tacticId);
    if (!tactic) {
      return;
    }
    const fileName = getThumbnailFileName(tactic);
    await loadUri(fileName);
    const isCurrent = tactic.thumbnailUri === fileName && uriStore.getState().has(fileName);
    const captureCount = captureCounts.get(fileName) ?? 0;
    if (!isCurrent && captureCount < MAX_CAPTURE_COUNT) {
      captureCounts.set(fileName, captureCount + 1);
      await generateThumbnail(tactic, fileName);
      await new Promise<void>(resolve => setTimeout(resolve, CAPTURE_INTERVAL_MS));
    }
  }

  async function processRequests(): Promise<void> {
    isRunning = true;
    // Iteration over a Set includes the entries that are added meanwhile.
    for (const request of requests) {
      requests.delete(request);
      await processRequest(request.tacticId);
    }
    isRunning = false;
  }

  function requestThumbnail(tacticId: string): () => void {
    const request = { tacticId };
    requests.add(request);
    if (!isRunning) {
      processRequests();
    }
    return () => requests.delete(request);
  }

  return { uriStore, loadUri, discardFile, requestThumbnail };
}

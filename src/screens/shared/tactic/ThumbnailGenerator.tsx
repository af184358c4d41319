import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardView } from '../../../components/board';
import { useCaptureImage } from '../../../components/capture/CaptureProvider';
import { pitchColors } from '../../../design-system';
import { createProjection } from '../../../domain/geometry/projection';
import type { Tactic } from '../../../domain/tactic/schema';
import { useServices } from '../../../services/ServicesContext';
import { useAppStores } from '../../../state/hooks';
import { createThumbnailQueue, type ThumbnailQueue } from './thumbnailQueue';

/** In design points. The PNG has 2 pixels per point. */
export const THUMBNAIL_SIZE = { width: 270, height: 180 };

/** The thumbnails of a larger batch, such as a restored backup, wait until a list shows them. */
const MAX_BATCH_REQUEST_COUNT = 8;

const ThumbnailQueueContext = createContext<ThumbnailQueue | null>(null);

/**
 * Step 1 of tactic, without player names, which would be illegible. A full pitch fits best in
 * landscape, and a half in portrait.
 */
function ThumbnailImage({ tactic, scale }: { tactic: Tactic; scale: number }): ReactElement {
  const boxSize = { width: THUMBNAIL_SIZE.width * scale, height: THUMBNAIL_SIZE.height * scale };
  const orientation = tactic.pitchView === 'full' ? 'landscape' : 'portrait';
  const tokens = tactic.tokens.map(token => ({ ...token, player: undefined }));
  return (
    <View style={styles.image}>
      <BoardView
        projection={createProjection(boxSize, orientation, tactic.pitchView)}
        step={{ ...tactic, tokens }}
        hasBuildOutLines={tactic.hasBuildOutLines}
        hasFrame={false}
      />
    </View>
  );
}

/** Regenerates the thumbnail of each tactic that is saved, and serves TacticThumbnail. */
export function ThumbnailGenerator({ children }: { children: ReactNode }): ReactElement {
  const { tacticStore, launchStore } = useAppStores();
  const { fileStorage } = useServices();
  const captureImage = useCaptureImage();
  const [queue] = useState(() =>
    createThumbnailQueue({
      tacticStore,
      fileStorage,
      captureThumbnail: (tactic, fileName) =>
        captureImage({
          ...THUMBNAIL_SIZE,
          fileName,
          renderContent: scale => <ThumbnailImage tactic={tactic} scale={scale} />,
        }),
    }),
  );

  useEffect(
    () =>
      tacticStore.subscribe(({ tacticsById }, previousState) => {
        const savedTactics = Array.from(tacticsById.values()).filter(
          ({ id, updatedAt }) => previousState.tacticsById.get(id)?.updatedAt !== updatedAt,
        );
        if (
          launchStore.getState().isHistoryLoaded &&
          savedTactics.length <= MAX_BATCH_REQUEST_COUNT
        ) {
          savedTactics.forEach(({ id }) => queue.requestThumbnail(id));
        }
      }),
    [launchStore, queue, tacticStore],
  );

  return <ThumbnailQueueContext value={queue}>{children}</ThumbnailQueueContext>;
}

export function useThumbnailQueue(): ThumbnailQueue {
  const queue = useContext(ThumbnailQueueContext);
  if (!queue) {
    throw new Error('useThumbnailQueue requires a ThumbnailGenerator ancestor');
  }
  return queue;
}

const styles = StyleSheet.create({
  image: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: pitchColors.surround,
  },
});

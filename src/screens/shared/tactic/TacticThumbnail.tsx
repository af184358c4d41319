import { memo, useDeferredValue, useEffect, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BoardView } from '../../../components/board';
import { createThemedStyles, pitchColors, radii } from '../../../design-system';
import { EMPTY_STEP } from '../../../domain/board/steps';
import { createProjection } from '../../../domain/geometry/projection';
import type { Tactic } from '../../../domain/tactic/schema';
import { THUMBNAIL_SIZE, useThumbnailQueue } from './ThumbnailGenerator';

/** A row that scrolls past within this time requests no thumbnail. */
const REQUEST_DELAY_MS = 300;

const PlaceholderPitch = memo(function PlaceholderPitchContent({
  width,
}: {
  width: number;
}): ReactElement {
  const projection = createProjection({ width, height: Infinity }, 'landscape');
  return (
    <View testID="tactic-thumbnail-placeholder">
      <BoardView projection={projection} step={EMPTY_STEP} hasFrame={false} />
    </View>
  );
});

interface TacticThumbnailProps {
  tactic: Tactic;
  /** The height is two thirds of it. */
  width: number;
}

/**
 * The thumbnail of tactic, or a plain pitch while there is none. A missing or outdated file is
 * regenerated. It keeps no state of its own, so a recycled row never shows another tactic's image.
 */
export function TacticThumbnail({ tactic, width }: TacticThumbnailProps): ReactElement {
  const styles = useStyles();
  const queue = useThumbnailQueue();
  const { id, updatedAt, thumbnailUri: fileName } = tactic;
  const uri = useStore(queue.uriStore, uris =>
    fileName === null ? undefined : uris.get(fileName),
  );
  // The placeholder is costly to mount, and a stored file usually replaces it at once.
  const canDrawPlaceholder = useDeferredValue(true, false);

  useEffect(() => {
    if (fileName !== null) {
      queue.loadUri(fileName);
    }
  }, [fileName, queue]);

  // uri is a dependency so that a file that stops loading is requested again.
  useEffect(() => {
    let cancelRequest: (() => void) | undefined;
    const timeoutId = setTimeout(() => {
      cancelRequest = queue.requestThumbnail(id);
    }, REQUEST_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      cancelRequest?.();
    };
  }, [id, updatedAt, uri, queue]);

  const height = (width * THUMBNAIL_SIZE.height) / THUMBNAIL_SIZE.width;
  return (
    <View style={[styles.thumbnail, { width, height }]}>
      {fileName !== null && uri !== undefined ? (
        <Image
          key={uri}
          testID="tactic-thumbnail"
          source={{ uri }}
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          style={{ width, height }}
          onError={() => queue.discardFile(fileName)}
        />
      ) : (
        canDrawPlaceholder && <PlaceholderPitch width={width} />
      )}
      <View style={styles.frame} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  thumbnail: { overflow: 'hidden', borderRadius: radii.sm, backgroundColor: pitchColors.surround },
  frame: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radii.sm,
  },
}));

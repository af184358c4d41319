import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { BoardView } from '../../../components/board';
import { radii } from '../../../design-system';
import { EMPTY_STEP } from '../../../domain/board/steps';
import {
  getBoardSizeMetres,
  type Projection,
  type Size,
} from '../../../domain/geometry/projection';

interface HalfPitchLayoutProps {
  /** The projection of the visible half. */
  projection: Projection;
  boxSize: Size;
  /** The board of the visible half. */
  children: ReactNode;
}

/** Aligns a half pitch with its end of a faded full pitch, which fills the rest of boxSize. */
export function HalfPitchLayout({
  projection: { orientation, pitchView, scale },
  boxSize,
  children,
}: HalfPitchLayoutProps): ReactElement {
  const sizeMetres = getBoardSizeMetres(orientation, 'full');
  const width = sizeMetres.width * scale;
  const height = sizeMetres.height * scale;
  const visibleSize = {
    width: Math.min(width, boxSize.width),
    height: Math.min(height, boxSize.height),
  };
  // The home goal is at the bottom in portrait and on the left in landscape.
  const alignment: ViewStyle =
    pitchView === 'own-half'
      ? { justifyContent: 'flex-end', alignItems: 'flex-start' }
      : { justifyContent: 'flex-start', alignItems: 'flex-end' };

  return (
    <View style={[styles.layout, visibleSize, alignment]}>
      <View style={[styles.backdrop, alignment]}>
        <BoardView
          projection={{ orientation, pitchView: 'full', scale, width, height }}
          step={EMPTY_STEP}
          hasFrame={false}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { position: 'absolute' },
  backdrop: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.md,
    opacity: 0.22,
    overflow: 'hidden',
  },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import type { PitchBounds } from '../../../domain/geometry/pitch';
import {
  projectExtent,
  projectToScreen,
  type Projection,
} from '../../../domain/geometry/projection';
import { convertToMetres } from '../../../domain/geometry/vector';

interface PitchCanvasProps {
  projection: Projection;
  /** The region that the canvas covers and clips to. */
  bounds: PitchBounds;
  testID?: string;
  children: ReactNode;
}

/**
 * An Svg over a region of the board. Its children use metres along the pitch axes, so their
 * paths do not depend on the board's size or orientation.
 */
export function PitchCanvas({
  projection,
  bounds,
  testID,
  children,
}: PitchCanvasProps): ReactElement {
  const { minX, maxX, minY, maxY } = bounds;
  const isPortrait = projection.orientation === 'portrait';
  const extent = { x: maxX - minX, y: maxY - minY };
  const topLeft = { x: isPortrait ? maxX : minX, y: minY };
  const { x: left, y: top } = projectToScreen(topLeft, projection);
  const { width, height } = projectExtent(extent, projection);
  const origin = convertToMetres(topLeft);
  const size = convertToMetres(extent);
  const viewBox = isPortrait
    ? `${origin.y} ${-origin.x} ${size.y} ${size.x}`
    : `${origin.x} ${origin.y} ${size.x} ${size.y}`;

  return (
    <View testID={testID} style={[styles.canvas, { left, top, width, height }]}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none">
        <G transform={isPortrait ? 'rotate(-90)' : 'rotate(0)'}>{children}</G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { position: 'absolute' } });

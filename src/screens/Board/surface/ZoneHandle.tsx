import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { pitchColors, radii, sizes } from '../../../design-system';
import { getZoneHandle } from '../../../domain/board/items';
import type { Zone } from '../../../domain/board/pieces';
import { getHalfExtent } from '../../../domain/geometry/pitch';
import {
  projectExtent,
  projectToScreen,
  type Projection,
} from '../../../domain/geometry/projection';

const HANDLE_SIZE = 16;

interface ZoneProps {
  zone: Zone;
  projection: Projection;
}

/** Marks the corner that resizes zone. */
export function ZoneHandle({ zone, projection }: ZoneProps): ReactElement {
  const { x, y } = projectToScreen(getZoneHandle(zone), projection);
  return <View testID="zone-handle" style={[styles.handle, { left: x, top: y }]} />;
}

/** Shows the size that zone will have when its handle is released. */
export function ZoneOutline({ zone, projection }: ZoneProps): ReactElement {
  const { x, y } = projectToScreen(zone, projection);
  const { width, height } = projectExtent(getHalfExtent(zone), projection);
  const frame = { left: x - width, top: y - height, width: 2 * width, height: 2 * height };
  return <View style={[styles.outline, frame]} />;
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    margin: -HANDLE_SIZE / 2,
    borderWidth: sizes.border,
    borderColor: pitchColors.ink,
    borderRadius: radii.xs,
    backgroundColor: pitchColors.zoneOutline,
  },
  outline: {
    position: 'absolute',
    borderWidth: sizes.border,
    borderColor: pitchColors.zoneOutline,
    borderRadius: radii.xs,
    backgroundColor: pitchColors.zone,
  },
});

import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useWindowLayout } from '../../design-system';
import { createProjection, type Projection, type Size } from '../../domain/geometry/projection';
import type { Tactic } from '../../domain/tactic/schema';

const MIN_SIDE_COLUMN_WIDTH = 310;
const MIN_PREVIEW_HEIGHT = 280;
const CONTROLS_HEIGHT = sizes.touchTarget + spacing.md;
/** The title, the edit button, the gaps and a row and a half of actions, which shows that more follow. */
const PHONE_RESERVED_HEIGHT = 212;
/** The same with every row of actions. */
const TABLET_RESERVED_HEIGHT = 426;
/** The preview leaves the orientation of the tactic only to become larger by this factor. */
const MIN_ROTATION_GAIN = 1.25;

interface PreviewLayout {
  projection: Projection;
  /** True if the preview is beside the actions, not above them. */
  hasColumns: boolean;
}

function selectProjection(boxSize: Size, { orientation, pitchView }: Tactic): Projection {
  const projection = createProjection(boxSize, orientation, pitchView);
  const otherOrientation = orientation === 'portrait' ? 'landscape' : 'portrait';
  const rotatedProjection = createProjection(boxSize, otherOrientation, pitchView);
  return rotatedProjection.scale > projection.scale * MIN_ROTATION_GAIN
    ? rotatedProjection
    : projection;
}

/** Returns the largest preview of tactic that leaves room in the window for the actions. */
export function usePreviewLayout(tactic: Tactic, hasControls: boolean): PreviewLayout {
  const { width, height, isLandscape, isTablet } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const margin = 2 * (spacing.lg + sizes.border);
  const contentWidth = width - insets.left - insets.right - margin;
  const contentHeight = height - insets.top - insets.bottom - sizes.header - margin;
  const reservedHeight =
    (isTablet ? TABLET_RESERVED_HEIGHT : PHONE_RESERVED_HEIGHT) +
    (hasControls ? CONTROLS_HEIGHT : 0);
  const boxSize = isLandscape
    ? { width: contentWidth - MIN_SIDE_COLUMN_WIDTH, height: contentHeight }
    : { width: contentWidth, height: Math.max(MIN_PREVIEW_HEIGHT, contentHeight - reservedHeight) };
  return { projection: selectProjection(boxSize, tactic), hasColumns: isLandscape };
}

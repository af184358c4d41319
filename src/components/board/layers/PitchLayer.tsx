import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { pitchColors } from '../../../design-system';
import {
  BUILD_OUT_LINES_PATH,
  FIELD_PATH,
  GOALS_PATH,
  LINES_PATH,
  MARKS_PATH,
  STRIPES_PATH,
} from '../../../domain/geometry/markings';
import { getVisibleBounds, SURROUND_METRES } from '../../../domain/geometry/pitch';
import type { Projection } from '../../../domain/geometry/projection';
import { convertToPitchPoint } from '../../../domain/geometry/vector';
import { PitchCanvas } from './PitchCanvas';

const LINE_WIDTH_METRES = 0.3;
const MIN_LINE_WIDTH_POINTS = 0.5;
const BUILD_OUT_DASH_PATTERN = [1.6, 1.2];
const SURROUND = convertToPitchPoint({ x: SURROUND_METRES, y: SURROUND_METRES });

interface PitchLayerProps {
  projection: Projection;
  hasBuildOutLines: boolean;
}

/** The grass, markings and goals. */
export const PitchLayer = memo(function PitchLayerContent({
  projection,
  hasBuildOutLines,
}: PitchLayerProps): ReactElement {
  const { minX, maxX, minY, maxY } = getVisibleBounds(projection.pitchView);
  const bounds = {
    minX: minX - SURROUND.x,
    maxX: maxX + SURROUND.x,
    minY: minY - SURROUND.y,
    maxY: maxY + SURROUND.y,
  };
  const lineProps = {
    stroke: pitchColors.line,
    strokeWidth: Math.max(LINE_WIDTH_METRES, MIN_LINE_WIDTH_POINTS / projection.scale),
  };
  return (
    <PitchCanvas projection={projection} bounds={bounds}>
      <Path d={FIELD_PATH} fill={pitchColors.stripeLight} />
      <Path d={STRIPES_PATH} fill={pitchColors.stripeDark} />
      <Path d={GOALS_PATH} fill={pitchColors.net} {...lineProps} />
      <Path d={LINES_PATH} fill="none" {...lineProps} />
      <Path d={MARKS_PATH} fill={pitchColors.line} />
      {hasBuildOutLines && (
        <Path
          testID="build-out-lines"
          d={BUILD_OUT_LINES_PATH}
          fill="none"
          strokeDasharray={BUILD_OUT_DASH_PATTERN}
          {...lineProps}
        />
      )}
    </PitchCanvas>
  );
});

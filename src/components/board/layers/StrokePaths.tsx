import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { StrokeShape } from '../../../domain/geometry/strokeShape';

interface StrokePathsProps {
  shape: StrokeShape;
  color: string;
  /** The length, in metres, of the line that precedes shape, so that dashes continue. */
  dashOffset?: number;
  testID?: string;
}

/** Draws one stroke inside an Svg whose unit is the metre. */
export function StrokePaths({ shape, color, dashOffset, testID }: StrokePathsProps): ReactElement {
  return (
    <G testID={testID}>
      <Path
        d={shape.linePath}
        fill="none"
        stroke={color}
        strokeWidth={shape.lineWidth}
        strokeDasharray={shape.dashPattern}
        strokeDashoffset={dashOffset}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {shape.headPath !== undefined && <Path d={shape.headPath} fill={color} />}
    </G>
  );
}

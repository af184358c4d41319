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
  const lineProps = {
    d: shape.linePath,
    fill: 'none',
    stroke: color,
    strokeWidth: shape.lineWidth,
    strokeDasharray: shape.dashPattern,
    strokeDashoffset: dashOffset,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  // Each Svg element is a native view, so a line without a head gets no group.
  if (shape.headPath === undefined) {
    return <Path testID={testID} {...lineProps} />;
  }
  return (
    <G testID={testID}>
      <Path {...lineProps} />
      <Path d={shape.headPath} fill={color} />
    </G>
  );
}

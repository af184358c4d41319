import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import type { LineType } from '../../domain/board/schema';
import { createStrokeShape } from '../../domain/geometry/strokeShape';
import { convertToPitchPoint } from '../../domain/geometry/vector';
import { StrokePaths } from './layers/StrokePaths';

export const LINE_TYPE_LABELS: Record<LineType, string> = {
  pass: 'Pass',
  run: 'Run',
  dribble: 'Dribble',
  shot: 'Shot',
};

const WIDTH_METRES = 12;
const HEIGHT_METRES = 4;
const POINTS = [0.5, WIDTH_METRES].map(x => convertToPitchPoint({ x, y: HEIGHT_METRES / 2 }));

interface LineSampleProps {
  lineType: LineType;
  color: string;
  width: number;
}

/** A short arrow of lineType, drawn as on the board. It is a third as high as it is wide. */
export function LineSample({ lineType, color, width }: LineSampleProps): ReactElement {
  const shape = createStrokeShape({ kind: 'arrow', width: 4, lineType, points: POINTS });
  return (
    <Svg
      width={width}
      height={(width * HEIGHT_METRES) / WIDTH_METRES}
      viewBox={`0 0 ${WIDTH_METRES} ${HEIGHT_METRES}`}
    >
      <StrokePaths shape={shape} color={color} />
    </Svg>
  );
}

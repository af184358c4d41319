import { memo, type ReactElement } from 'react';
import type { Stroke, Token } from '../../../domain/board/schema';
import { getVisibleBounds } from '../../../domain/geometry/pitch';
import type { Projection } from '../../../domain/geometry/projection';
import { createStrokeShape, findTokenAtTip } from '../../../domain/geometry/strokeShape';
import { PitchCanvas } from './PitchCanvas';
import { StrokePaths } from './StrokePaths';

interface FinishedStrokeProps {
  stroke: Stroke;
  tokenAtTip?: Token;
  testID?: string;
}

const FinishedStroke = memo(function FinishedStrokeContent({
  stroke,
  tokenAtTip,
  testID,
}: FinishedStrokeProps): ReactElement {
  return (
    <StrokePaths
      shape={createStrokeShape(stroke, tokenAtTip)}
      color={stroke.color}
      testID={testID}
    />
  );
});

interface StrokeLayerProps {
  projection: Projection;
  strokes: Stroke[];
  tokens: Token[];
  hasTestIds: boolean;
}

/** The finished strokes, clipped to the visible part of the pitch. */
export const StrokeLayer = memo(function StrokeLayerContent({
  projection,
  strokes,
  tokens,
  hasTestIds,
}: StrokeLayerProps): ReactElement {
  return (
    <PitchCanvas
      projection={projection}
      bounds={getVisibleBounds(projection.pitchView)}
      testID={hasTestIds ? 'pitch' : undefined}
    >
      {strokes.map(stroke => (
        <FinishedStroke
          key={stroke.id}
          stroke={stroke}
          tokenAtTip={findTokenAtTip(stroke, tokens)}
          testID={hasTestIds ? 'stroke' : undefined}
        />
      ))}
    </PitchCanvas>
  );
});

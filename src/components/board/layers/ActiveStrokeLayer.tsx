import { memo, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import type { PitchPoint } from '../../../domain/board/schema';
import {
  createActiveHeadPath,
  createActiveStroke,
  createChunkShape,
  extendActiveStroke,
  getChunkBounds,
  type ActiveStroke,
  type StrokeChunk,
} from '../../../domain/geometry/activeStroke';
import type { Projection } from '../../../domain/geometry/projection';
import { clampStrokePoint } from '../../../domain/geometry/simplifyStroke';
import type { StrokeStyle } from '../../../domain/geometry/strokeShape';
import { PitchCanvas } from './PitchCanvas';
import { StrokePaths } from './StrokePaths';

export interface ActiveStrokeHandle {
  /** Starts to show a stroke that is not part of the step yet. */
  startStroke(style: StrokeStyle, point: PitchPoint): void;
  /** Appends point, clamped to the visible pitch. Only the end of the stroke is rendered again. */
  extendStroke(point: PitchPoint): void;
  /** Removes the stroke. Call it in the same event that commits or cancels the stroke. */
  endStroke(): void;
}

interface ChunkCanvasProps {
  projection: Projection;
  chunk: StrokeChunk;
  style: StrokeStyle;
  headPath?: string;
}

/** Android redraws a whole Svg on any change, so each chunk has a small one of its own. */
function ChunkCanvas({ projection, chunk, style, headPath }: ChunkCanvasProps): ReactElement {
  return (
    <PitchCanvas projection={projection} bounds={getChunkBounds(chunk, projection.pitchView)}>
      <StrokePaths
        shape={{ ...createChunkShape(chunk, style), headPath }}
        color={style.color}
        dashOffset={chunk.startLengthMetres}
      />
    </PitchCanvas>
  );
}

const ClosedChunkCanvas = memo(ChunkCanvas);

interface ClosedChunksProps {
  projection: Projection;
  chunks: StrokeChunk[];
  style: StrokeStyle;
}

const ClosedChunks = memo(function ClosedChunksContent({
  chunks,
  ...canvasProps
}: ClosedChunksProps): ReactElement[] {
  return chunks.map((chunk, index) => (
    <ClosedChunkCanvas key={index} chunk={chunk} {...canvasProps} />
  ));
});

interface ActiveStrokeLayerProps {
  projection: Projection;
  ref: Ref<ActiveStrokeHandle>;
}

/** The stroke under the finger. */
export function ActiveStrokeLayer({
  projection,
  ref,
}: ActiveStrokeLayerProps): ReactElement | null {
  const [stroke, setStroke] = useState<ActiveStroke | null>(null);
  const { pitchView } = projection;

  useImperativeHandle(
    ref,
    () => ({
      startStroke: (style, point) =>
        setStroke(createActiveStroke(style, clampStrokePoint(point, pitchView))),
      extendStroke: point =>
        setStroke(
          current => current && extendActiveStroke(current, clampStrokePoint(point, pitchView)),
        ),
      endStroke: () => setStroke(null),
    }),
    [pitchView],
  );

  if (!stroke) {
    return null;
  }
  return (
    <>
      <ClosedChunks projection={projection} chunks={stroke.closedChunks} style={stroke.style} />
      <ChunkCanvas
        projection={projection}
        chunk={stroke.openChunk}
        style={stroke.style}
        headPath={createActiveHeadPath(stroke)}
      />
    </>
  );
}

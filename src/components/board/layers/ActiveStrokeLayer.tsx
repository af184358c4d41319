import { memo, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/shallow';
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

interface StrokeState {
  stroke: ActiveStroke | null;
}

/** Each part of the stroke subscribes to it separately, so most points render one path alone. */
type StrokeStore = StoreApi<StrokeState>;

interface ChunkPathsProps {
  chunk: StrokeChunk;
  style: StrokeStyle;
  headPath?: string;
}

function ChunkPaths({ chunk, style, headPath }: ChunkPathsProps): ReactElement {
  return (
    <StrokePaths
      shape={{ ...createChunkShape(chunk, style), headPath }}
      color={style.color}
      dashOffset={chunk.startLengthMetres}
    />
  );
}

/** Android redraws a whole Svg on any change, so each chunk has a small one of its own. */
const ClosedChunk = memo(function ClosedChunkContent({
  projection,
  chunk,
  style,
}: ChunkPathsProps & { projection: Projection }): ReactElement {
  return (
    <PitchCanvas projection={projection} bounds={getChunkBounds(chunk, projection.pitchView)}>
      <ChunkPaths chunk={chunk} style={style} />
    </PitchCanvas>
  );
});

function OpenChunkPaths({ strokeStore }: { strokeStore: StrokeStore }): ReactElement | null {
  const stroke = useStore(strokeStore, state => state.stroke);
  return (
    stroke && (
      <ChunkPaths
        chunk={stroke.openChunk}
        style={stroke.style}
        headPath={createActiveHeadPath(stroke)}
      />
    )
  );
}

interface OpenChunkProps {
  projection: Projection;
  strokeStore: StrokeStore;
}

function OpenChunk({ projection, strokeStore }: OpenChunkProps): ReactElement | null {
  const bounds = useStore(
    strokeStore,
    useShallow(({ stroke }) => stroke && getChunkBounds(stroke.openChunk, projection.pitchView)),
  );
  return (
    bounds && (
      <PitchCanvas projection={projection} bounds={bounds}>
        <OpenChunkPaths strokeStore={strokeStore} />
      </PitchCanvas>
    )
  );
}

interface ActiveStrokeLayerProps {
  projection: Projection;
  ref: Ref<ActiveStrokeHandle>;
}

/** The stroke under the finger. */
export function ActiveStrokeLayer({
  projection,
  ref,
}: ActiveStrokeLayerProps): ReactElement | null {
  const [strokeStore] = useState(() => createStore<StrokeState>(() => ({ stroke: null })));
  const style = useStore(strokeStore, ({ stroke }) => stroke?.style);
  const closedChunks = useStore(strokeStore, ({ stroke }) => stroke?.closedChunks);
  const { pitchView } = projection;

  useImperativeHandle(
    ref,
    () => ({
      startStroke: (strokeStyle, point) =>
        strokeStore.setState({
          stroke: createActiveStroke(strokeStyle, clampStrokePoint(point, pitchView)),
        }),
      extendStroke: point =>
        strokeStore.setState(({ stroke }) => ({
          stroke: stroke && extendActiveStroke(stroke, clampStrokePoint(point, pitchView)),
        })),
      endStroke: () => strokeStore.setState({ stroke: null }),
    }),
    [pitchView, strokeStore],
  );

  if (!style || !closedChunks) {
    return null;
  }
  return (
    <>
      {closedChunks.map((chunk, index) => (
        <ClosedChunk key={index} projection={projection} chunk={chunk} style={style} />
      ))}
      <OpenChunk projection={projection} strokeStore={strokeStore} />
    </>
  );
}

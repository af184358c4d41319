import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardView, type Playback } from '../../../components/board';
import type { GestureResult, Mode } from '../../../domain/board/gesture';
import type { Board } from '../../../domain/board/schema';
import { listResizableZones } from '../../../domain/board/touchTargets';
import { createProjection, type Projection, type Size } from '../../../domain/geometry/projection';
import type { Orientation } from '../../../domain/tactic/schema';
import type { Pen } from '../pen';
import { createPieceAccessibility } from './createPieceAccessibility';
import { HalfPitchLayout } from './HalfPitchLayout';
import { useBoardGesture } from './useBoardGesture';
import { usePrimaryTouch } from './usePrimaryTouch';
import { ZoneHandle, ZoneOutline } from './ZoneHandle';

interface BoardSurfaceProps {
  board: Board;
  playback: Playback;
  orientation: Orientation;
  mode: Mode;
  pen: Pen;
  /** Returns true if the result changed the board. */
  onResult(result: GestureResult): boolean;
}

function TouchableBoard({
  board,
  playback,
  projection,
  mode,
  pen,
  onResult,
}: BoardSurfaceProps & { projection: Projection }): ReactElement {
  const { step, transition } = playback;
  const { listeners, boardViewRef, resizedZone, draggedZoneId } = useBoardGesture({
    mode,
    pen,
    step,
    projection,
    onResult,
  });
  // During playback the pieces are between positions, so a touch only stops it.
  const panHandlers = usePrimaryTouch(
    transition ? { ...listeners, onStart: playback.stop } : listeners,
  );
  const zones = mode === 'move' && !transition ? listResizableZones(step, board.pitchView) : [];
  // While a zone is resized, its outline replaces it.
  const visibleStep = resizedZone
    ? { ...step, items: step.items.filter(item => item.id !== resizedZone.id) }
    : step;

  return (
    <View testID="board" collapsable={false} style={styles.surface} {...panHandlers}>
      <BoardView
        ref={boardViewRef}
        isSubject
        projection={projection}
        step={visibleStep}
        transition={transition}
        hasBuildOutLines={board.hasBuildOutLines}
        getPieceAccessibility={piece => createPieceAccessibility(piece, board.pitchView, onResult)}
      />
      {resizedZone && <ZoneOutline zone={resizedZone} projection={projection} />}
      {zones
        .filter(zone => zone.id !== draggedZoneId)
        .map(zone => (
          <ZoneHandle
            key={zone.id}
            zone={zone.id === resizedZone?.id ? resizedZone : zone}
            projection={projection}
          />
        ))}
    </View>
  );
}

/** Fills its parent with the largest board that fits, and turns touches on it into results. */
export function BoardSurface(props: BoardSurfaceProps): ReactElement {
  const { orientation } = props;
  const { pitchView } = props.board;
  const [{ width, height }, setBoxSize] = useState<Size>({ width: 0, height: 0 });
  const projection = useMemo(
    () => createProjection({ width, height }, orientation, pitchView),
    [width, height, orientation, pitchView],
  );
  const board = projection.scale > 0 && <TouchableBoard {...props} projection={projection} />;
  return (
    <View
      testID="board-area"
      style={styles.area}
      onLayout={event => setBoxSize(event.nativeEvent.layout)}
    >
      {pitchView === 'full' ? (
        board
      ) : (
        <HalfPitchLayout projection={projection} boxSize={{ width, height }}>
          {board}
        </HalfPitchLayout>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that the size of the board never feeds back into the size of its area.
  surface: { position: 'absolute', pointerEvents: 'box-only' },
});

import { useImperativeHandle, useMemo, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { pitchColors, radii, useTheme } from '../../design-system';
import type { BoardItem, PitchPoint, Step } from '../../domain/board/schema';
import type { Piece } from '../../domain/geometry/pitch';
import type { Projection } from '../../domain/geometry/projection';
import { clampNumber } from '../../domain/shared/clampNumber';
import { ActiveStrokeLayer, type ActiveStrokeHandle } from './layers/ActiveStrokeLayer';
import { PieceLayer, type PieceAccessibility } from './layers/PieceLayer';
import { PitchLayer } from './layers/PitchLayer';
import { StrokeLayer } from './layers/StrokeLayer';
import type { PieceHandle } from './pieces/PieceViews';
import type { Transition } from './playback/usePlayback';

/** Shows a gesture in progress without a render of the board. It requires isSubject. */
export interface BoardViewHandle extends ActiveStrokeHandle {
  /** Shows the piece at point until its position in step changes or resetPiece is called. */
  movePiece(pieceId: string, point: PitchPoint): void;
  /** Animates the piece back to its position in step. */
  resetPiece(pieceId: string): void;
}

interface BoardViewProps {
  /** Sets the size, orientation and pitch view. See createProjection. */
  projection: Projection;
  /** A Board or Tactic is also a Step: its first. */
  step: Step;
  hasBuildOutLines?: boolean;
  /**
   * True for the board that a screen is about. Its pieces animate to new positions and have test
   * ids. Any other board is a static picture that screen readers skip.
   */
  isSubject?: boolean;
  /** Draws tokens as enlarged dots without text, for a board under about 100 points across. */
  isSchematic?: boolean;
  /** False for a board whose parent draws the outline and the corners. */
  hasFrame?: boolean;
  /** The motion of usePlayback. */
  transition?: Transition | null;
  /** Returns the props, such as accessible, role, aria-label and actions, of a piece's View. */
  getPieceAccessibility?(piece: Piece): PieceAccessibility;
  ref?: Ref<BoardViewHandle>;
}

const FRAME_RADIUS_METRES = 1.8;

function selectItems(items: BoardItem[], ...kinds: BoardItem['kind'][]): BoardItem[] {
  return items.filter(item => kinds.includes(item.kind));
}

/** Returns an object that keeps its identity while the fields of projection are equal. */
function useStableProjection({
  orientation,
  pitchView,
  scale,
  width,
  height,
}: Projection): Projection {
  return useMemo(
    () => ({ orientation, pitchView, scale, width, height }),
    [orientation, pitchView, scale, width, height],
  );
}

/** Draws one step of a board, in the editor, previews, thumbnails and exports. It handles no touches. */
export function BoardView({
  step: { tokens, strokes, items },
  hasBuildOutLines = false,
  isSubject = false,
  isSchematic = false,
  hasFrame = true,
  transition,
  getPieceAccessibility,
  ref,
  ...props
}: BoardViewProps): ReactElement {
  const { colors } = useTheme();
  const projection = useStableProjection(props.projection);
  const [handles] = useState(() => new Map<string, PieceHandle>());
  const activeStrokeRef = useRef<ActiveStrokeHandle>(null);

  useImperativeHandle(
    ref,
    () => ({
      movePiece: (pieceId, point) => handles.get(pieceId)?.moveTo(point),
      resetPiece: pieceId => handles.get(pieceId)?.reset(),
      startStroke: (style, point) => activeStrokeRef.current?.startStroke(style, point),
      extendStroke: point => activeStrokeRef.current?.extendStroke(point),
      endStroke: () => activeStrokeRef.current?.endStroke(),
    }),
    [handles],
  );

  const { width, height, scale, orientation, pitchView } = projection;
  if (!(scale > 0)) {
    return <View />;
  }
  const borderRadius = hasFrame ? clampNumber(FRAME_RADIUS_METRES * scale, radii.xs, radii.md) : 0;
  const layerProps = {
    projection,
    isSubject,
    isSchematic,
    handles,
    transition,
    getPieceAccessibility,
  };
  const frontPieces = [
    ...selectItems(items, 'mini-goal', 'cone', 'note'),
    ...tokens,
    ...selectItems(items, 'ball'),
  ];

  return (
    <View
      // A new projection mounts the pieces again, so that they do not animate after a rotation.
      key={`${orientation} ${pitchView} ${scale}`}
      aria-hidden={!isSubject}
      style={[styles.board, { width, height, borderRadius }]}
    >
      <PitchLayer projection={projection} hasBuildOutLines={hasBuildOutLines} />
      <PieceLayer pieces={selectItems(items, 'zone')} {...layerProps} />
      <StrokeLayer
        projection={projection}
        strokes={strokes}
        tokens={tokens}
        hasTestIds={isSubject}
      />
      {isSubject && <ActiveStrokeLayer ref={activeStrokeRef} projection={projection} />}
      <PieceLayer pieces={frontPieces} {...layerProps} />
      {hasFrame && <View style={[styles.frame, { borderRadius, borderColor: colors.outline }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { backgroundColor: pitchColors.surround },
  frame: { ...StyleSheet.absoluteFill, borderWidth: 1.5 },
});

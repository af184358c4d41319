import {
  memo,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Animated, Easing, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { durationsMs, useReducedMotion } from '../../../design-system';
import type { PitchPoint } from '../../../domain/board/schema';
import { getHalfExtent, type Piece } from '../../../domain/geometry/pitch';
import {
  projectExtent,
  projectToScreen,
  type Projection,
} from '../../../domain/geometry/projection';
import type { MotionPath } from '../../../domain/playback/motionPaths';
import { ItemShape } from './ItemShape';
import { SchematicTokenShape, TokenShape } from './TokenShape';

/** The part of a transition during which pieces wait, so that the step's arrows can be read. */
const MOTION_START_PROGRESS = 0.15;
/** In points. Rounding a dropped piece's position moves it by less, which needs no animation. */
const MIN_ANIMATION_DISTANCE = 0.25;

export interface PieceHandle {
  moveTo(point: PitchPoint): void;
  reset(): void;
}

interface PieceShapeProps {
  piece: Piece;
  projection: Projection;
  isSchematic?: boolean;
}

interface PieceViewProps extends PieceShapeProps {
  viewProps?: ViewProps;
}

const PieceShape = memo(function PieceShapeContent({
  piece,
  projection,
  isSchematic,
}: PieceShapeProps): ReactElement {
  if ('kind' in piece) {
    return <ItemShape item={piece} projection={projection} />;
  }
  const Shape = isSchematic ? SchematicTokenShape : TokenShape;
  return <Shape token={piece} projection={projection} />;
});

/** Returns the box of piece, centred on the origin of the board. A translation positions it. */
function getBoxStyle(piece: Piece, projection: Projection): ViewStyle {
  const { width, height } = projectExtent(getHalfExtent(piece), projection);
  return { position: 'absolute', left: -width, top: -height, width: 2 * width, height: 2 * height };
}

/** A piece on a board that is only a picture. */
export function StaticPiece({ piece, projection, isSchematic }: PieceShapeProps): ReactElement {
  const { x, y } = projectToScreen(piece, projection);
  return (
    <View
      style={[
        getBoxStyle(piece, projection),
        { transform: [{ translateX: x }, { translateY: y }] },
      ]}
    >
      <PieceShape piece={piece} projection={projection} isSchematic={isSchematic} />
    </View>
  );
}

interface PlayingPieceProps extends PieceViewProps {
  path: MotionPath;
  progress: Animated.Value;
}

/** A piece that follows path while progress runs from 0 to 1. */
export function PlayingPiece({
  piece,
  projection,
  viewProps,
  path,
  progress,
}: PlayingPieceProps): ReactElement {
  const transform = useMemo(() => {
    const points = path.map(point => projectToScreen(point, projection));
    const inputRange = points.map(
      (_, index) =>
        MOTION_START_PROGRESS + ((1 - MOTION_START_PROGRESS) * index) / (points.length - 1),
    );
    const interpolateAxis = (axis: 'x' | 'y'): Animated.AnimatedInterpolation<number> =>
      progress.interpolate({
        inputRange,
        outputRange: points.map(point => point[axis]),
        extrapolate: 'clamp',
      });
    return [{ translateX: interpolateAxis('x') }, { translateY: interpolateAxis('y') }];
  }, [path, progress, projection]);

  return (
    <Animated.View {...viewProps} style={[getBoxStyle(piece, projection), { transform }]}>
      <PieceShape piece={piece} projection={projection} />
    </Animated.View>
  );
}

interface MovablePieceProps extends PieceViewProps {
  /** The piece registers itself here under its id. */
  handles: Map<string, PieceHandle>;
}

/** A piece that animates when its position changes, and that its handle moves without a render. */
export function MovablePiece({
  piece,
  projection,
  viewProps,
  handles,
}: MovablePieceProps): ReactElement {
  const { x, y } = projectToScreen(piece, projection);
  const [position] = useState(() => new Animated.ValueXY({ x, y }, { useNativeDriver: true }));
  const [isDragged, setIsDragged] = useState(false);
  const targetRef = useRef({ x, y });
  const isMotionReduced = useReducedMotion();

  const animateToPosition = useCallback(() => {
    setIsDragged(false);
    if (Math.hypot(targetRef.current.x - x, targetRef.current.y - y) < MIN_ANIMATION_DISTANCE) {
      return;
    }
    targetRef.current = { x, y };
    Animated.timing(position, {
      toValue: { x, y },
      duration: isMotionReduced ? 0 : durationsMs.sheet,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [isMotionReduced, position, x, y]);

  useLayoutEffect(animateToPosition, [animateToPosition]);

  useEffect(() => {
    handles.set(piece.id, {
      moveTo(point) {
        targetRef.current = projectToScreen(point, projection);
        position.setValue(targetRef.current);
        if (!isDragged) {
          setIsDragged(true);
        }
      },
      reset: animateToPosition,
    });
    return () => {
      handles.delete(piece.id);
    };
  }, [animateToPosition, handles, isDragged, piece.id, position, projection]);

  return (
    <Animated.View
      {...viewProps}
      style={[
        getBoxStyle(piece, projection),
        isDragged && styles.dragged,
        { transform: position.getTranslateTransform() },
      ]}
    >
      <PieceShape piece={piece} projection={projection} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ dragged: { zIndex: 1 } });

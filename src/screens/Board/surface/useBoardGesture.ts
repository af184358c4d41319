import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { BoardViewHandle } from '../../../components/board';
import { hideToast } from '../../../design-system';
import {
  finishGesture,
  getLongPressResult,
  IDLE_GESTURE,
  moveGesture,
  startGesture,
  type Gesture,
  type GestureResult,
  type Mode,
} from '../../../domain/board/gesture';
import { isZone, type Zone } from '../../../domain/board/pieces';
import type { Step } from '../../../domain/board/schema';
import { projectToPitch, type Projection } from '../../../domain/geometry/projection';
import { getStrokeStyle, type Pen } from '../pen';
import { useLongPressTimer } from './useLongPressTimer';
import type { TouchListeners } from './usePrimaryTouch';

interface BoardGestureOptions {
  mode: Mode;
  pen: Pen;
  step: Step;
  projection: Projection;
  /** Returns true if the result changed the board. */
  onResult(result: GestureResult): boolean;
}

interface BoardGesture {
  listeners: TouchListeners;
  boardViewRef: RefObject<BoardViewHandle | null>;
  /** The zone whose handle is being dragged, at its current size. */
  resizedZone: Zone | null;
  /** The id of a zone that is being dragged. */
  draggedZoneId: string | null;
}

/** Runs the gesture state machine. Until the finger lifts, only the gesture's subject is redrawn. */
export function useBoardGesture({
  mode,
  pen,
  step,
  projection,
  onResult,
}: BoardGestureOptions): BoardGesture {
  const boardViewRef = useRef<BoardViewHandle>(null);
  const gestureRef = useRef<Gesture>(IDLE_GESTURE);
  const [resizedZone, setResizedZone] = useState<Zone | null>(null);
  const [draggedZoneId, setDraggedZoneId] = useState<string | null>(null);
  const { startTimer, cancelTimer } = useLongPressTimer(() => {
    const result = getLongPressResult(gestureRef.current);
    if (result) {
      endGesture(result);
    }
  });

  /** Removes the gesture's preview and applies result. With null it rolls the gesture back. */
  function endGesture(result: GestureResult | null): void {
    const gesture = gestureRef.current;
    gestureRef.current = IDLE_GESTURE;
    cancelTimer();
    const hasChanged = result !== null && onResult(result);
    if (gesture.status === 'dragging' && !hasChanged) {
      boardViewRef.current?.resetPiece(gesture.piece.id);
    }
    boardViewRef.current?.endStroke();
    setResizedZone(null);
    setDraggedZoneId(null);
  }

  // A gesture's coordinates and subject belong to the projection, step and mode that it began in.
  const cancelGesture = useEffectEvent(() => endGesture(null));
  useEffect(() => cancelGesture(), [mode, projection, step]);

  const listeners: TouchListeners = {
    onStart(screenPoint) {
      // A toast covers the top of the pitch.
      hideToast();
      const point = projectToPitch(screenPoint, projection);
      const gesture = startGesture(mode, step, point, projection);
      gestureRef.current = gesture;
      if (gesture.status === 'dragging') {
        startTimer();
        setDraggedZoneId(isZone(gesture.piece) ? gesture.piece.id : null);
      } else if (gesture.status === 'drawing') {
        boardViewRef.current?.startStroke(getStrokeStyle(pen, gesture.kind), point);
      }
    },
    onMove(screenPoint) {
      const point = projectToPitch(screenPoint, projection);
      const gesture = moveGesture(gestureRef.current, point, projection);
      gestureRef.current = gesture;
      if (gesture.status === 'dragging') {
        boardViewRef.current?.movePiece(gesture.piece.id, gesture.position);
      } else if (gesture.status === 'drawing') {
        boardViewRef.current?.extendStroke(point);
      } else if (gesture.status === 'resizing') {
        setResizedZone(gesture.resizedZone);
      }
    },
    onEnd: () => endGesture(finishGesture(gestureRef.current, projection)),
    onCancel: () => endGesture(null),
  };

  return { listeners, boardViewRef, resizedZone, draggedZoneId };
}

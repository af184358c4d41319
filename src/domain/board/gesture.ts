import { getScreenDistance } from '../geometry/hitTest';
import { clampPosition, type Piece } from '../geometry/pitch';
import type { Projection } from '../geometry/projection';
import { simplifyArrow, simplifyStroke } from '../geometry/simplifyStroke';
import { getZoneHandle, moveZoneHandle } from './items';
import type { Zone } from './pieces';
import type { PitchPoint, Step, Stroke } from './schema';
import { findDragTarget, findEraseTarget, type EraseTarget } from './touchTargets';
import { ERASE_DISTANCE, LONG_PRESS_MAX_TRAVEL, TAP_MAX_TRAVEL } from './touchThresholds';

export type Mode = 'move' | 'draw' | 'arrow' | 'erase';

/** The points of the active stroke, newest first. Adding a point takes constant time. */
interface PointList {
  point: PitchPoint;
  previous: PointList | null;
}

interface Press {
  origin: PitchPoint;
  /** The largest distance from origin so far, in screen points. */
  travel: number;
}

export type Gesture =
  | { status: 'idle' }
  | (Press & { status: 'dragging'; piece: Piece; position: PitchPoint })
  | (Press & { status: 'resizing'; zone: Zone; resizedZone: Zone })
  | (Press & { status: 'erasing'; target: EraseTarget | null })
  | { status: 'drawing'; kind: Stroke['kind']; points: PointList };

/** What a finished gesture asks for. A cancelled gesture has no result. */
export type GestureResult =
  | { type: 'tap'; piece: Piece }
  | { type: 'long-press'; piece: Piece }
  | { type: 'move'; piece: Piece; position: PitchPoint }
  | { type: 'resize'; zone: Zone }
  | { type: 'stroke'; kind: Stroke['kind']; points: PitchPoint[] }
  | { type: 'erase'; target: EraseTarget | null };

export const IDLE_GESTURE: Gesture = { status: 'idle' };

function startDrag(step: Step, origin: PitchPoint, projection: Projection): Gesture {
  const target = findDragTarget(step, origin, projection);
  if (!target) {
    return IDLE_GESTURE;
  }
  return target.kind === 'piece'
    ? { status: 'dragging', origin, travel: 0, piece: target.piece, position: target.piece }
    : { status: 'resizing', origin, travel: 0, zone: target.zone, resizedZone: target.zone };
}

export function startGesture(
  mode: Mode,
  step: Step,
  point: PitchPoint,
  projection: Projection,
): Gesture {
  switch (mode) {
    case 'move':
      return startDrag(step, point, projection);
    case 'draw':
      return { status: 'drawing', kind: 'free', points: { point, previous: null } };
    case 'arrow':
      return { status: 'drawing', kind: 'arrow', points: { point, previous: null } };
    case 'erase': {
      const target = findEraseTarget(step, point, projection);
      return { status: 'erasing', origin: point, travel: 0, target };
    }
  }
}

/** Returns anchor moved as far as the finger has moved, which keeps the grab offset. */
function translateAnchor(anchor: PitchPoint, { origin }: Press, point: PitchPoint): PitchPoint {
  return { x: anchor.x + point.x - origin.x, y: anchor.y + point.y - origin.y };
}

export function moveGesture(gesture: Gesture, point: PitchPoint, projection: Projection): Gesture {
  if (gesture.status === 'idle') {
    return gesture;
  }
  if (gesture.status === 'drawing') {
    return { ...gesture, points: { point, previous: gesture.points } };
  }
  const { pitchView } = projection;
  const travel = Math.max(gesture.travel, getScreenDistance(gesture.origin, point, projection));
  switch (gesture.status) {
    case 'dragging': {
      const centre = translateAnchor(gesture.piece, gesture, point);
      return { ...gesture, travel, position: clampPosition(gesture.piece, centre, pitchView) };
    }
    case 'resizing': {
      const handle = translateAnchor(getZoneHandle(gesture.zone), gesture, point);
      return { ...gesture, travel, resizedZone: moveZoneHandle(gesture.zone, handle, pitchView) };
    }
    case 'erasing':
      return { ...gesture, travel };
  }
}

function convertToArray(points: PointList): PitchPoint[] {
  const newestFirst: PitchPoint[] = [];
  for (let node: PointList | null = points; node; node = node.previous) {
    newestFirst.push(node.point);
  }
  return newestFirst.reverse();
}

/** Returns the result of lifting the finger, or null if it changes nothing. */
export function finishGesture(gesture: Gesture, projection: Projection): GestureResult | null {
  switch (gesture.status) {
    case 'idle':
      return null;
    case 'dragging':
      return gesture.travel < TAP_MAX_TRAVEL
        ? { type: 'tap', piece: gesture.piece }
        : { type: 'move', piece: gesture.piece, position: gesture.position };
    case 'resizing':
      return gesture.travel < TAP_MAX_TRAVEL ? null : { type: 'resize', zone: gesture.resizedZone };
    case 'erasing':
      return { type: 'erase', target: gesture.travel <= ERASE_DISTANCE ? gesture.target : null };
    case 'drawing': {
      const simplifyPoints = gesture.kind === 'arrow' ? simplifyArrow : simplifyStroke;
      const points = simplifyPoints(convertToArray(gesture.points), projection);
      return points.length < 2 ? null : { type: 'stroke', kind: gesture.kind, points };
    }
  }
}

/** Returns the result of the long-press delay passing, or null if the gesture continues. */
export function getLongPressResult(gesture: Gesture): GestureResult | null {
  return gesture.status === 'dragging' && gesture.travel < LONG_PRESS_MAX_TRAVEL
    ? { type: 'long-press', piece: gesture.piece }
    : null;
}

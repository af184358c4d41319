import { getDistanceToPiece, getDistanceToStroke, getScreenDistance } from '../geometry/hitTest';
import {
  getVisibleBounds,
  isInsideBounds,
  TOKEN_RADIUS_METRES,
  type Piece,
} from '../geometry/pitch';
import type { Projection } from '../geometry/projection';
import { getZoneHandle } from './items';
import { isToken, isZone, listPieces, type Zone } from './pieces';
import type { BoardItem, PitchPoint, PitchView, Step } from './schema';
import { ERASE_DISTANCE, GRAB_DISTANCE, RECTANGLE_MIN_DISTANCE } from './touchThresholds';

type DragTarget = { kind: 'piece'; piece: Piece } | { kind: 'handle'; zone: Zone };
export type EraseTarget = { kind: 'stroke'; id: string } | { kind: 'item'; item: BoardItem };

interface Candidate<Target> {
  target: Target;
  distance: number;
}

/** Of candidates at the same distance, returns the last, which is drawn on top. */
function findNearest<Target>(candidates: Candidate<Target>[], maxDistance: number): Target | null {
  let nearest: Candidate<Target | null> = { target: null, distance: maxDistance };
  for (const candidate of candidates) {
    if (candidate.distance <= nearest.distance) {
      nearest = candidate;
    }
  }
  return nearest.target;
}

/** Returns the zones whose resize handle is inside pitchView. */
export function listResizableZones(step: Step, pitchView: PitchView): Zone[] {
  const { minX, maxX } = getVisibleBounds(pitchView);
  // Rounding can leave a handle on the halfway line marginally beyond it.
  const bounds = { minX, maxX: maxX + 0.001, minY: -Infinity, maxY: Infinity };
  return step.items.filter(isZone).filter(zone => isInsideBounds(getZoneHandle(zone), bounds));
}

/** Returns the pieces with their centre inside pitchView. Zones are not included. */
function listVisiblePieces<Subject extends Piece>(
  pieces: Subject[],
  pitchView: PitchView,
): Subject[] {
  const bounds = getVisibleBounds(pitchView);
  return pieces.filter(piece => !isZone(piece) && isInsideBounds(piece, bounds));
}

function getTargetDistance(piece: Piece, point: PitchPoint, projection: Projection): number {
  const distance = getDistanceToPiece(piece, point, projection);
  const isRectangle = !isToken(piece) && (piece.kind === 'note' || piece.kind === 'mini-goal');
  return isRectangle ? Math.max(distance, RECTANGLE_MIN_DISTANCE) : distance;
}

function findZoneAt(step: Step, point: PitchPoint, projection: Projection): Zone | null {
  const candidates = step.items
    .filter(isZone)
    .map(zone => ({ target: zone, distance: getDistanceToPiece(zone, point, projection) }));
  return findNearest(candidates, 0);
}

/** Returns the nearest piece or zone handle within range, else the zone that contains point. */
export function findDragTarget(
  step: Step,
  point: PitchPoint,
  projection: Projection,
): DragTarget | null {
  const candidates: Candidate<DragTarget>[] = [
    ...listResizableZones(step, projection.pitchView).map(zone => ({
      target: { kind: 'handle' as const, zone },
      distance: getScreenDistance(getZoneHandle(zone), point, projection),
    })),
    ...listVisiblePieces(listPieces(step), projection.pitchView).map(piece => ({
      target: { kind: 'piece' as const, piece },
      distance: getTargetDistance(piece, point, projection),
    })),
  ];
  // On a tablet a token is larger than GRAB_DISTANCE.
  const maxDistance = Math.max(GRAB_DISTANCE, TOKEN_RADIUS_METRES * projection.scale);
  const zone = findZoneAt(step, point, projection);
  return findNearest(candidates, maxDistance) ?? (zone && { kind: 'piece', piece: zone });
}

/** Returns the nearest stroke or item within range, else the zone that contains point. */
export function findEraseTarget(
  step: Step,
  point: PitchPoint,
  projection: Projection,
): EraseTarget | null {
  const candidates: Candidate<EraseTarget>[] = [
    ...listVisiblePieces(step.items, projection.pitchView).map(item => ({
      target: { kind: 'item' as const, item },
      distance: getTargetDistance(item, point, projection),
    })),
    ...step.strokes.map(stroke => ({
      target: { kind: 'stroke' as const, id: stroke.id },
      distance: getDistanceToStroke(stroke, point, projection),
    })),
  ];
  const zone = findZoneAt(step, point, projection);
  return findNearest(candidates, ERASE_DISTANCE) ?? (zone && { kind: 'item', item: zone });
}

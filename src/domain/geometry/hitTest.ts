import type { PitchPoint, Stroke } from '../board/schema';
import { sampleCurve } from './curve';
import { getHalfExtent, type Piece } from './pitch';
import { getDistanceToPolyline } from './polyline';
import type { Projection } from './projection';
import { convertToMetres, convertToPitchPoint, getDistance } from './vector';

/** About 2 lines of text. */
const NOTE_HALF_HEIGHT_METRES = 3;

/** Limits the square extent of note to the height of its text, which is upright on the screen. */
function getNoteHalfExtent(note: Piece, { orientation }: Projection): PitchPoint {
  const { x, y } = getHalfExtent(note);
  const limit = convertToPitchPoint({ x: NOTE_HALF_HEIGHT_METRES, y: NOTE_HALF_HEIGHT_METRES });
  return orientation === 'portrait'
    ? { x: Math.min(x, limit.x), y }
    : { x, y: Math.min(y, limit.y) };
}

/** Returns the distance between two pitch positions, in screen points. */
export function getScreenDistance(
  start: PitchPoint,
  end: PitchPoint,
  projection: Projection,
): number {
  return getDistance(convertToMetres(start), convertToMetres(end)) * projection.scale;
}

/**
 * Returns the distance, in screen points, from point to the centre of a token, ball or cone, or
 * to the rectangle of a zone, mini goal or note. It is 0 inside such a rectangle.
 */
export function getDistanceToPiece(
  piece: Piece,
  point: PitchPoint,
  projection: Projection,
): number {
  if (!('kind' in piece) || piece.kind === 'ball' || piece.kind === 'cone') {
    return getScreenDistance(piece, point, projection);
  }
  const halfExtent =
    piece.kind === 'note' ? getNoteHalfExtent(piece, projection) : getHalfExtent(piece);
  const excess = {
    x: Math.max(0, Math.abs(point.x - piece.x) - halfExtent.x),
    y: Math.max(0, Math.abs(point.y - piece.y) - halfExtent.y),
  };
  return getScreenDistance({ x: 0, y: 0 }, excess, projection);
}

/** Returns the distance, in screen points, from point to the centre line of stroke as rendered. */
export function getDistanceToStroke(
  stroke: Stroke,
  point: PitchPoint,
  projection: Projection,
): number {
  return (
    getDistanceToPolyline(convertToMetres(point), sampleCurve(stroke.points)) * projection.scale
  );
}

import type { PitchPoint } from '../board/schema';
import { clampNumber } from '../shared/clampNumber';
import { PITCH_LENGTH_METRES, PITCH_WIDTH_METRES } from './pitch';

/**
 * A position or displacement in metres, along the axes of PitchPoint. Distances and angles are
 * computed in this space, because a pitch fraction is longer on x than on y.
 */
export interface Vector {
  x: number;
  y: number;
}

export function convertToMetres({ x, y }: PitchPoint): Vector {
  return { x: x * PITCH_LENGTH_METRES, y: y * PITCH_WIDTH_METRES };
}

export function convertToPitchPoint({ x, y }: Vector): PitchPoint {
  return { x: x / PITCH_LENGTH_METRES, y: y / PITCH_WIDTH_METRES };
}

/** Rounds point for storage. 4 decimals are about 1 cm, which is invisible on any screen. */
export function roundPitchPoint({ x, y }: PitchPoint, decimalCount = 4): PitchPoint {
  const factor = 10 ** decimalCount;
  return { x: Math.round(x * factor) / factor, y: Math.round(y * factor) / factor };
}

export function subtractVectors(left: Vector, right: Vector): Vector {
  return { x: left.x - right.x, y: left.y - right.y };
}

/** Returns origin + direction × factor. */
export function addScaledVector(origin: Vector, direction: Vector, factor: number): Vector {
  return { x: origin.x + direction.x * factor, y: origin.y + direction.y * factor };
}

export function interpolateVectors(start: Vector, end: Vector, ratio: number): Vector {
  return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
}

export function rotateVector({ x, y }: Vector, radians: number): Vector {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function getNormal({ x, y }: Vector): Vector {
  return { x: -y, y: x };
}

export function getDotProduct(left: Vector, right: Vector): number {
  return left.x * right.x + left.y * right.y;
}

export function getDistance(start: Vector, end: Vector): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns the unit vector from start to end, or the x axis if they are equal. */
export function getDirection(start: Vector, end: Vector): Vector {
  const distance = getDistance(start, end);
  return distance === 0
    ? { x: 1, y: 0 }
    : { x: (end.x - start.x) / distance, y: (end.y - start.y) / distance };
}

export function getDistanceToSegment(point: Vector, start: Vector, end: Vector): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const ratio = squaredLength === 0 ? 0 : clampNumber(dotProduct / squaredLength, 0, 1);
  return getDistance(point, interpolateVectors(start, end, ratio));
}

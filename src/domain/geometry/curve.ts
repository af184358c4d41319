import type { PitchPoint } from '../board/schema';
import { getElement } from '../shared/getElement';
import { removeRepeatedPoints, type Polyline } from './polyline';
import {
  addScaledVector,
  convertToMetres,
  getDirection,
  getDistance,
  getDotProduct,
  interpolateVectors,
  subtractVectors,
  type Vector,
} from './vector';

/** A cubic Bézier segment. */
interface CurveSegment {
  start: Vector;
  startControl: Vector;
  endControl: Vector;
  end: Vector;
}

/** A turn of more than 75° is a corner and is not smoothed. */
const CORNER_COSINE = Math.cos((75 * Math.PI) / 180);
const SAMPLE_SPACING_METRES = 0.8;
const MAX_SAMPLE_COUNT = 24;

/**
 * Returns the tangent at points[index] of the parabola through that point and its neighbours,
 * or null at an endpoint or a corner.
 */
function getTangent(points: Polyline, index: number): Vector | null {
  const previous = points[index - 1];
  const next = points[index + 1];
  if (!previous || !next) {
    return null;
  }
  const point = getElement(points, index);
  const incoming = getDirection(previous, point);
  const outgoing = getDirection(point, next);
  const incomingLength = getDistance(previous, point);
  const totalLength = incomingLength + getDistance(point, next);
  if (totalLength === 0 || getDotProduct(incoming, outgoing) < CORNER_COSINE) {
    return null;
  }
  return interpolateVectors(incoming, outgoing, incomingLength / totalLength);
}

/** Returns the part of the smooth curve through points between index and index + 1. */
export function createCurveSegment(points: Polyline, index: number): CurveSegment {
  const start = getElement(points, index);
  const end = getElement(points, index + 1);
  const chord = subtractVectors(end, start);
  const handleLength = getDistance(start, end) / 3;
  const startTangent = getTangent(points, index);
  const endTangent = getTangent(points, index + 1);
  const startHandle = startTangent && addScaledVector(start, startTangent, handleLength);
  const endHandle = endTangent && addScaledVector(end, endTangent, -handleLength);

  // An end without a tangent gets the control point that makes the segment a parabola.
  const startControl =
    startHandle ??
    (endHandle ? addScaledVector(endHandle, chord, -1 / 3) : addScaledVector(start, chord, 1 / 3));
  const endControl = endHandle ?? addScaledVector(startControl, chord, 1 / 3);
  return { start, startControl, endControl, end };
}

/** Returns the smooth curve, in metres, through the points of a stroke. */
export function createCurve(strokePoints: readonly PitchPoint[]): CurveSegment[] {
  const points = removeRepeatedPoints(strokePoints.map(convertToMetres));
  const knots = points.length === 1 ? [...points, ...points] : points;
  return knots.slice(1).map((_, index) => createCurveSegment(knots, index));
}

/** Returns a polyline that approximates segment, both endpoints included. */
export function sampleCurveSegment(segment: CurveSegment): Vector[] {
  const { start, startControl, endControl, end } = segment;
  const spacedCount = Math.floor(getDistance(start, end) / SAMPLE_SPACING_METRES) + 2;
  const sampleCount = Math.min(spacedCount, MAX_SAMPLE_COUNT);
  const samples = [start];
  for (let index = 1; index < sampleCount; index++) {
    const ratio = index / sampleCount;
    const middle = interpolateVectors(startControl, endControl, ratio);
    const left = interpolateVectors(interpolateVectors(start, startControl, ratio), middle, ratio);
    const right = interpolateVectors(middle, interpolateVectors(endControl, end, ratio), ratio);
    samples.push(interpolateVectors(left, right, ratio));
  }
  samples.push(end);
  return samples;
}

/** Returns a polyline, in metres, that approximates the curve through the points of a stroke. */
export function sampleCurve(strokePoints: readonly PitchPoint[]): Vector[] {
  return createCurve(strokePoints).flatMap((segment, index) =>
    sampleCurveSegment(segment).slice(index === 0 ? 0 : 1),
  );
}

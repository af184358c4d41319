import { getElement } from '../shared/getElement';
import { getDistance, getDistanceToSegment, interpolateVectors, type Vector } from './vector';

/** Consecutive points joined by straight lines. Every function here requires at least 1 point. */
export type Polyline = readonly Vector[];

export function getPolylineLength(polyline: Polyline): number {
  let length = 0;
  let previous = getElement(polyline, 0);
  for (const point of polyline) {
    length += getDistance(previous, point);
    previous = point;
  }
  return length;
}

export function getDistanceToPolyline(point: Vector, polyline: Polyline): number {
  let minDistance = Infinity;
  let start = getElement(polyline, 0);
  for (const end of polyline) {
    minDistance = Math.min(minDistance, getDistanceToSegment(point, start, end));
    start = end;
  }
  return minDistance;
}

/** Returns the points at the given arc lengths from the start. distances must be ascending. */
export function getPointsAtDistances(polyline: Polyline, distances: number[]): Vector[] {
  let index = 0;
  let startDistance = 0;
  return distances.map(distance => {
    for (; index < polyline.length - 1; index++) {
      const start = getElement(polyline, index);
      const end = getElement(polyline, index + 1);
      const length = getDistance(start, end);
      if (length > 0 && distance <= startDistance + length) {
        return interpolateVectors(start, end, (distance - startDistance) / length);
      }
      startDistance += length;
    }
    return getElement(polyline, -1);
  });
}

/** Returns polyline without its last trimLength of arc length. The first point always remains. */
export function trimPolylineEnd(polyline: Polyline, trimLength: number): Vector[] {
  let remainingLength = trimLength;
  for (let index = polyline.length - 1; index > 0; index--) {
    const start = getElement(polyline, index - 1);
    const end = getElement(polyline, index);
    const length = getDistance(start, end);
    if (length > remainingLength) {
      return [
        ...polyline.slice(0, index),
        interpolateVectors(end, start, remainingLength / length),
      ];
    }
    remainingLength -= length;
  }
  return polyline.slice(0, 1);
}

export function removeRepeatedPoints(points: readonly Vector[]): Vector[] {
  return points.filter(
    (point, index) => point.x !== points[index - 1]?.x || point.y !== points[index - 1]?.y,
  );
}

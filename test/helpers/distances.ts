import type { PitchPoint } from '../../src/domain/board/schema';
import { convertToMetres, getDistance } from '../../src/domain/geometry/vector';

export function getDistanceMetres(first: PitchPoint, second: PitchPoint) {
  return getDistance(convertToMetres(first), convertToMetres(second));
}

/** Returns the distance between the closest pair of points. */
export function getMinDistanceMetres(points: PitchPoint[]) {
  const distances = points.flatMap((point, index) =>
    points.slice(index + 1).map(otherPoint => getDistanceMetres(point, otherPoint)),
  );
  return Math.min(...distances);
}

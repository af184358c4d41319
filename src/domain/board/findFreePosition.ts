import { getVisibleBounds, TOKEN_RADIUS_METRES } from '../geometry/pitch';
import {
  addScaledVector,
  convertToMetres,
  convertToPitchPoint,
  getDistance,
  roundPitchPoint,
} from '../geometry/vector';
import { isZone, listPieces } from './pieces';
import type { PitchPoint, PitchView, Step } from './schema';

const GRID_SPACING_METRES = 6.5;
/** 3 cells each way fit inside half a pitch. */
const GRID_INDEXES = [0, 1, -1, 2, -2, 3, -3];
/** In order of distance from the centre. */
const GRID_CELLS = GRID_INDEXES.flatMap(x => GRID_INDEXES.map(y => ({ x, y }))).sort(
  (first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y),
);

/**
 * Returns the centre of pitchView or, if a piece is there, the nearest free position, so that a
 * new piece does not cover another. Returns the centre if no position is free.
 */
export function findFreePosition(step: Step, pitchView: PitchView): PitchPoint {
  const { minX, maxX } = getVisibleBounds(pitchView);
  const centre = { x: (minX + maxX) / 2, y: 0.5 };
  const obstacles = listPieces(step)
    .filter(piece => !isZone(piece))
    .map(convertToMetres);
  const freePosition = GRID_CELLS.map(cell =>
    addScaledVector(convertToMetres(centre), cell, GRID_SPACING_METRES),
  ).find(position =>
    obstacles.every(obstacle => getDistance(obstacle, position) >= 2 * TOKEN_RADIUS_METRES),
  );
  return freePosition ? roundPitchPoint(convertToPitchPoint(freePosition)) : centre;
}

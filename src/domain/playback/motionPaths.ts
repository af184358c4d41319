import type { PitchPoint, Step, Stroke } from '../board/schema';
import { sampleCurve } from '../geometry/curve';
import { clampPosition, type Piece } from '../geometry/pitch';
import { getPointsAtDistances, getPolylineLength } from '../geometry/polyline';
import {
  addScaledVector,
  convertToMetres,
  convertToPitchPoint,
  interpolateVectors,
  subtractVectors,
} from '../geometry/vector';
import { getElement } from '../shared/getElement';
import { assignArrows } from './assignArrows';
import { createNextStep } from './createNextStep';

/** The positions of a piece at equal time intervals, from one step to the next. */
export type MotionPath = PitchPoint[];

const INTERVAL_COUNT = 32;

/** The fraction of the distance at each keyframe: a piece accelerates, then decelerates. */
const DISTANCE_RATIOS = Array.from(
  { length: INTERVAL_COUNT + 1 },
  (_, index) => (1 - Math.cos((Math.PI * index) / INTERVAL_COUNT)) / 2,
);

/** Follows arrow, shifted gradually so that the path starts at piece and ends at destination. */
function createMotionPath(piece: Piece, destination: PitchPoint, arrow?: Stroke): MotionPath {
  const curve = sampleCurve(arrow?.points ?? [piece, destination]);
  const length = getPolylineLength(curve);
  const startOffset = subtractVectors(convertToMetres(piece), getElement(curve, 0));
  const endOffset = subtractVectors(convertToMetres(destination), getElement(curve, -1));
  const distances = DISTANCE_RATIOS.map(ratio => ratio * length);
  return getPointsAtDistances(curve, distances).map((point, index) => {
    const offset = interpolateVectors(startOffset, endOffset, getElement(DISTANCE_RATIOS, index));
    return clampPosition(piece, convertToPitchPoint(addScaledVector(point, offset, 1)));
  });
}

/**
 * Returns the path of each piece whose position differs between step and nextStep, by piece id.
 * A path follows the arrow that moves the piece, and is straight if there is none.
 */
export function createMotionPaths(step: Step, nextStep: Step): Map<string, MotionPath> {
  const arrowsByPieceId = assignArrows(step);
  const destinations = new Map(
    [...nextStep.tokens, ...nextStep.items].map(piece => [piece.id, piece]),
  );
  const paths = new Map<string, MotionPath>();
  for (const piece of [...step.tokens, ...step.items]) {
    const destination = destinations.get(piece.id);
    if (destination && (destination.x !== piece.x || destination.y !== piece.y)) {
      paths.set(piece.id, createMotionPath(piece, destination, arrowsByPieceId.get(piece.id)));
    }
  }
  return paths;
}

/**
 * Returns the steps that playback passes through. If arrows in the last step move something,
 * their outcome is appended, so a single step with arrows also plays.
 */
export function getPlaybackSteps(steps: readonly Step[]): readonly Step[] {
  const lastStep = getElement(steps, -1);
  return assignArrows(lastStep).size > 0 ? [...steps, createNextStep(lastStep)] : steps;
}

import simplify from 'simplify-js';
import type { PitchPoint, PitchView } from '../board/schema';
import { clampNumber } from '../shared/clampNumber';
import { getElement } from '../shared/getElement';
import { createCurveSegment, sampleCurveSegment } from './curve';
import { getVisibleBounds, PITCH_LENGTH_METRES } from './pitch';
import {
  getDistanceToPolyline,
  getPolylineLength,
  removeRepeatedPoints,
  trimPolylineEnd,
  type Polyline,
} from './polyline';
import type { Projection } from './projection';
import {
  convertToMetres,
  convertToPitchPoint,
  getDirection,
  getDistance,
  getDistanceToSegment,
  getDotProduct,
  roundPitchPoint,
  type Vector,
} from './vector';

// Lengths are in screen points.
/** Leaves room under the 1-point limit for the sampling of the curve. */
const CURVE_TOLERANCE = 0.95;
const INITIAL_TOLERANCE = 4;
const MIN_STROKE_LENGTH = 2;
const MIN_ARROW_LENGTH = 8;
const END_JITTER_LENGTH = 12;
const END_STRETCH_LENGTH = 16;
const MIN_STRAIGHT_TOLERANCE = 3;
/** Up to this pitch length, rounding to 3 decimals moves a point by under half a screen point. */
const MAX_LENGTH_FOR_3_DECIMALS = 700;

/** The largest deviation from its chord, per unit of length, of an arrow that becomes straight. */
const STRAIGHT_TOLERANCE_RATIO = 0.04;
const END_JITTER_COSINE = Math.cos((40 * Math.PI) / 180);

/** Returns the point nearest to point inside pitchView. */
export function clampStrokePoint(point: PitchPoint, pitchView: PitchView): PitchPoint {
  const { minX, maxX, minY, maxY } = getVisibleBounds(pitchView);
  return { x: clampNumber(point.x, minX, maxX), y: clampNumber(point.y, minY, maxY) };
}

function prepareInput(points: readonly PitchPoint[], pitchView: PitchView): Vector[] {
  return removeRepeatedPoints(
    points.map(point => convertToMetres(clampStrokePoint(point, pitchView))),
  );
}

function convertToStoredPoints(points: Polyline, scale: number): PitchPoint[] {
  const decimalCount = PITCH_LENGTH_METRES * scale > MAX_LENGTH_FOR_3_DECIMALS ? 4 : 3;
  return points.map(point => roundPitchPoint(convertToPitchPoint(point), decimalCount));
}

/** Returns, for each segment of the curve through knotIndexes, the worst point that it misses. */
function findOutlierIndexes(input: Polyline, knotIndexes: number[], scale: number): number[] {
  const exactKnots = knotIndexes.map(index => getElement(input, index));
  const knots = convertToStoredPoints(exactKnots, scale).map(convertToMetres);
  return knotIndexes.slice(1).flatMap((endIndex, segmentIndex) => {
    const startIndex = getElement(knotIndexes, segmentIndex);
    const samples = sampleCurveSegment(createCurveSegment(knots, segmentIndex));
    let outlierIndex: number | null = null;
    let maxDistance = CURVE_TOLERANCE / scale;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const distance = getDistanceToPolyline(getElement(input, index), samples);
      if (distance > maxDistance) {
        outlierIndex = index;
        maxDistance = distance;
      }
    }
    return outlierIndex ?? [];
  });
}

/**
 * Selects the points that the rendered curve passes through. A smooth curve needs fewer points
 * than a polyline, so this starts from a coarse polyline and adds points where the curve misses.
 */
function selectKnots(input: Vector[], scale: number): Vector[] {
  const coarsePoints = new Set(simplify(input, INITIAL_TOLERANCE / scale, true));
  let knotIndexes = input.flatMap((point, index) => (coarsePoints.has(point) ? index : []));
  let outlierIndexes: number[] = [];
  do {
    knotIndexes = [...knotIndexes, ...outlierIndexes].sort((left, right) => left - right);
    outlierIndexes = findOutlierIndexes(input, knotIndexes, scale);
  } while (outlierIndexes.length > 0);
  return knotIndexes.map(index => getElement(input, index));
}

/**
 * Returns the points to store for a freehand stroke: clamped to the visible pitch, rounded, and
 * so few that the rendered curve is just within 1 screen point of every input point.
 * Returns an empty array for a tap.
 */
export function simplifyStroke(
  points: readonly PitchPoint[],
  { pitchView, scale }: Projection,
): PitchPoint[] {
  const input = prepareInput(points, pitchView);
  if (input.length < 2 || getPolylineLength(input) * scale < MIN_STROKE_LENGTH) {
    return [];
  }
  return convertToStoredPoints(selectKnots(input, scale), scale);
}

/** Removes the last points of input if they are a short, sharp turn made by the lifting finger. */
function removeEndJitter(input: Vector[], scale: number): Vector[] {
  const tip = getElement(input, -1);
  let keptPoints = input;
  for (let index = input.length - 2; index > 0; index--) {
    const point = getElement(input, index);
    if (getDistance(point, tip) * scale > END_JITTER_LENGTH) {
      break;
    }
    const body = input.slice(0, index + 1);
    const stretchStart = getElement(trimPolylineEnd(body, END_STRETCH_LENGTH / scale), -1);
    const stretchDirection = getDirection(stretchStart, point);
    const nextDirection = getDirection(point, getElement(input, index + 1));
    const isStretchLong = getDistance(stretchStart, point) * scale > MIN_ARROW_LENGTH;
    if (isStretchLong && getDotProduct(stretchDirection, nextDirection) < END_JITTER_COSINE) {
      keptPoints = body;
    }
  }
  return keptPoints;
}

function isNearlyStraight(input: Polyline, scale: number): boolean {
  const start = getElement(input, 0);
  const tip = getElement(input, -1);
  const tolerance = Math.max(
    MIN_STRAIGHT_TOLERANCE / scale,
    getDistance(start, tip) * STRAIGHT_TOLERANCE_RATIO,
  );
  return input.every(point => getDistanceToSegment(point, start, tip) <= tolerance);
}

/**
 * Like simplifyStroke, for an arrow: jitter at the end is removed, and a nearly straight arrow
 * becomes its 2 endpoints. Returns an empty array if the arrow is too short to have a direction.
 */
export function simplifyArrow(
  points: readonly PitchPoint[],
  { pitchView, scale }: Projection,
): PitchPoint[] {
  const input = prepareInput(points, pitchView);
  if (input.every(point => getDistance(getElement(input, 0), point) * scale < MIN_ARROW_LENGTH)) {
    return [];
  }
  const body = removeEndJitter(input, scale);
  return convertToStoredPoints(
    isNearlyStraight(body, scale)
      ? [getElement(body, 0), getElement(body, -1)]
      : selectKnots(body, scale),
    scale,
  );
}

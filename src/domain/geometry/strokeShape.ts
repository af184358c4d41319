import type { LineType, PitchPoint, Stroke } from '../board/schema';
import { getElement } from '../shared/getElement';
import { createCurve, sampleCurve } from './curve';
import { PITCH_WIDTH_METRES, TOKEN_RADIUS_METRES } from './pitch';
import {
  getPointsAtDistances,
  getPolylineLength,
  trimPolylineEnd,
  type Polyline,
} from './polyline';
import {
  addScaledVector,
  convertToMetres,
  getDirection,
  getDistance,
  getNormal,
  type Vector,
} from './vector';

export type StrokeStyle = Pick<Stroke, 'kind' | 'color' | 'width' | 'lineType'>;

/** SVG geometry in metres. linePath is stroked; headPath is filled. */
export interface StrokeShape {
  linePath: string;
  lineWidth: number;
  dashPattern?: number[];
  headPath?: string;
}

/** Stroke widths are points on a pitch that is 340 points across. */
const METRES_PER_WIDTH_UNIT = PITCH_WIDTH_METRES / 340;

// Proportions of an arrowhead, relative to its length.
const HEAD_HALF_WIDTH_RATIO = 0.48;
const HEAD_NOTCH_RATIO = 0.78;
const MAX_HEAD_TO_ARROW_RATIO = 0.7;

const SAMPLES_PER_WAVE = 12;
const TIP_CLEARANCE_METRES = TOKEN_RADIUS_METRES + 0.2;

function getLineWidthMetres(width: Stroke['width']): number {
  return width * METRES_PER_WIDTH_UNIT;
}

export function getHeadLengthMetres(width: Stroke['width']): number {
  return 2 + 1.9 * getLineWidthMetres(width);
}

/** Returns the dash and gap lengths of a run. Round caps add lineWidth to each dash. */
export function getDashPattern(lineWidth: number): number[] {
  return [0.9 + 0.6 * lineWidth, 0.7 + 1.4 * lineWidth];
}

function formatPoint({ x, y }: Vector): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function createPolylinePath(polyline: Polyline): string {
  return `M${polyline.map(formatPoint).join('L')}`;
}

function createCurvePath(points: readonly PitchPoint[]): string {
  const curve = createCurve(points);
  const commands = curve.map(
    ({ startControl, endControl, end }) =>
      `C${formatPoint(startControl)} ${formatPoint(endControl)} ${formatPoint(end)}`,
  );
  return `M${formatPoint(getElement(curve, 0).start)}${commands.join('')}`;
}

/**
 * Returns the tip, a barb, the notch and the other barb of the head at the end of line. The head
 * follows the last headLength of line, not its last two points.
 */
export function createArrowhead(line: Polyline, headLength: number): Vector[] {
  const tip = getElement(line, -1);
  const direction = getDirection(getElement(trimPolylineEnd(line, headLength), -1), tip);
  const base = addScaledVector(tip, direction, -headLength);
  const halfWidth = headLength * HEAD_HALF_WIDTH_RATIO;
  return [
    tip,
    addScaledVector(base, getNormal(direction), halfWidth),
    addScaledVector(tip, direction, -headLength * HEAD_NOTCH_RATIO),
    addScaledVector(base, getNormal(direction), -halfWidth),
  ];
}

/** Returns line with each point moved along its normal by getOffset(index). */
function offsetPolyline(line: Polyline, getOffset: (index: number) => number): Vector[] {
  return line.map((point, index) => {
    const direction = getDirection(line[index - 1] ?? point, line[index + 1] ?? point);
    return addScaledVector(point, getNormal(direction), getOffset(index));
  });
}

/** Returns a sine wave along line that fades out, so that it enters the head straight. */
function createWave(line: Polyline, lineWidth: number): Vector[] {
  const length = getPolylineLength(line);
  const waveCount = Math.max(1, Math.round(length / (2 + 2.4 * lineWidth)));
  const sampleCount = waveCount * SAMPLES_PER_WAVE;
  const distances = Array.from(
    { length: sampleCount + 1 },
    (_, index) => (length * index) / sampleCount,
  );
  const amplitude = 0.45 + 0.4 * lineWidth;
  return offsetPolyline(getPointsAtDistances(line, distances), index => {
    const fade = Math.min(1, (sampleCount - index) / (SAMPLES_PER_WAVE * 0.75));
    return amplitude * fade * fade * Math.sin((2 * Math.PI * index) / SAMPLES_PER_WAVE);
  });
}

function createShaftShape(shaft: Polyline, lineType: LineType, lineWidth: number): StrokeShape {
  switch (lineType) {
    case 'pass':
      return { linePath: createPolylinePath(shaft), lineWidth };
    case 'run':
      return {
        linePath: createPolylinePath(shaft),
        lineWidth,
        dashPattern: getDashPattern(lineWidth),
      };
    case 'dribble':
      return { linePath: createPolylinePath(createWave(shaft, lineWidth)), lineWidth };
    case 'shot': {
      const offset = 0.15 + 0.45 * lineWidth;
      const sidePaths = [offset, -offset].map(sideOffset =>
        createPolylinePath(offsetPolyline(shaft, () => sideOffset)),
      );
      return { linePath: sidePaths.join(''), lineWidth: 0.1 + 0.45 * lineWidth };
    }
  }
}

/** Returns the first token whose disc covers the tip of stroke, if stroke is an arrow. */
export function findTokenAtTip<Target extends PitchPoint>(
  stroke: Stroke,
  tokens: readonly Target[],
): Target | undefined {
  if (stroke.kind !== 'arrow') {
    return undefined;
  }
  const tip = convertToMetres(getElement(stroke.points, -1));
  return tokens.find(token => getDistance(convertToMetres(token), tip) < TOKEN_RADIUS_METRES);
}

/** Returns line up to where it enters the token at centre, or all of it if it never is outside. */
function trimAtToken(line: Polyline, centre: Vector): Polyline {
  for (let index = line.length - 2; index >= 0; index--) {
    const clearance = getDistance(getElement(line, index), centre) - TIP_CLEARANCE_METRES;
    if (clearance > 0) {
      const point = getElement(line, index);
      const direction = getDirection(point, getElement(line, index + 1));
      return [...line.slice(0, index + 1), addScaledVector(point, direction, clearance)];
    }
  }
  return line;
}

/**
 * Returns the geometry of stroke. If tokenAtTip is given, the arrow stops at the rim of that
 * token, whose disc would otherwise hide the head.
 */
export function createStrokeShape(
  stroke: Pick<Stroke, 'kind' | 'width' | 'lineType' | 'points'>,
  tokenAtTip?: PitchPoint,
): StrokeShape {
  const lineWidth = getLineWidthMetres(stroke.width);
  if (stroke.kind === 'free') {
    return { linePath: createCurvePath(stroke.points), lineWidth };
  }
  const curve = sampleCurve(stroke.points);
  const line = tokenAtTip ? trimAtToken(curve, convertToMetres(tokenAtTip)) : curve;
  const headLength = Math.min(
    getHeadLengthMetres(stroke.width),
    getPolylineLength(line) * MAX_HEAD_TO_ARROW_RATIO,
  );
  const shaft = trimPolylineEnd(line, headLength * HEAD_NOTCH_RATIO);
  return {
    ...createShaftShape(shaft, stroke.lineType ?? 'pass', lineWidth),
    headPath: `${createPolylinePath(createArrowhead(line, headLength))}Z`,
  };
}

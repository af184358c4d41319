import type { PitchPoint, PitchView } from '../board/schema';
import { getElement } from '../shared/getElement';
import { getVisibleBounds, type PitchBounds } from './pitch';
import { getPolylineLength } from './polyline';
import {
  createArrowhead,
  createPolylinePath,
  createStrokeShape,
  getDashPattern,
  getHeadLengthMetres,
  type StrokeShape,
  type StrokeStyle,
} from './strokeShape';
import { convertToMetres, convertToPitchPoint } from './vector';

/** Consecutive points of a stroke. The first point is the last point of the previous chunk. */
export interface StrokeChunk {
  points: PitchPoint[];
  /** The length of the stroke before this chunk. */
  startLengthMetres: number;
}

/**
 * A stroke that is being drawn. A new point changes only openChunk, whose size is limited, so
 * the cost of rendering a point does not grow with the length of the stroke.
 */
export interface ActiveStroke {
  style: StrokeStyle;
  closedChunks: StrokeChunk[];
  openChunk: StrokeChunk;
}

const MAX_CHUNK_POINT_COUNT = 24;
/** Covers the widest line and its arrowhead. */
const CHUNK_MARGIN = convertToPitchPoint({ x: 6, y: 6 });
/** Chunk bounds snap outwards to this grid, so that most points do not resize the canvas. */
const GRID_CELL_COUNT = 8;

export function createActiveStroke(style: StrokeStyle, point: PitchPoint): ActiveStroke {
  return { style, closedChunks: [], openChunk: { points: [point], startLengthMetres: 0 } };
}

export function extendActiveStroke(stroke: ActiveStroke, point: PitchPoint): ActiveStroke {
  const { points, startLengthMetres } = stroke.openChunk;
  if (points.length < MAX_CHUNK_POINT_COUNT) {
    return { ...stroke, openChunk: { points: [...points, point], startLengthMetres } };
  }
  return {
    ...stroke,
    closedChunks: [...stroke.closedChunks, stroke.openChunk],
    openChunk: {
      points: [getElement(points, -1), point],
      startLengthMetres: startLengthMetres + getPolylineLength(points.map(convertToMetres)),
    },
  };
}

function snapToGrid(value: number, roundNumber: (value: number) => number): number {
  return roundNumber(value * GRID_CELL_COUNT) / GRID_CELL_COUNT;
}

/** Returns a region of pitchView that contains everything that is drawn for chunk. */
export function getChunkBounds({ points }: StrokeChunk, pitchView: PitchView): PitchBounds {
  const { minX, maxX, minY, maxY } = getVisibleBounds(pitchView);
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  return {
    minX: Math.max(minX, snapToGrid(Math.min(...xValues) - CHUNK_MARGIN.x, Math.floor)),
    maxX: Math.min(maxX, snapToGrid(Math.max(...xValues) + CHUNK_MARGIN.x, Math.ceil)),
    minY: Math.max(minY, snapToGrid(Math.min(...yValues) - CHUNK_MARGIN.y, Math.floor)),
    maxY: Math.min(maxY, snapToGrid(Math.max(...yValues) + CHUNK_MARGIN.y, Math.ceil)),
  };
}

/** Returns the line of chunk. A dribble or shot gets its pattern when the stroke is finished. */
export function createChunkShape({ points }: StrokeChunk, style: StrokeStyle): StrokeShape {
  const shape = createStrokeShape({ kind: 'free', width: style.width, points });
  const isDashed = style.kind === 'arrow' && style.lineType === 'run';
  return isDashed ? { ...shape, dashPattern: getDashPattern(shape.lineWidth) } : shape;
}

/** Returns the arrowhead of stroke, if it is an arrow that is longer than its head. */
export function createActiveHeadPath({
  style,
  closedChunks,
  openChunk,
}: ActiveStroke): string | undefined {
  if (style.kind !== 'arrow') {
    return undefined;
  }
  const line = [...closedChunks.slice(-1), openChunk]
    .flatMap(chunk => chunk.points)
    .map(convertToMetres);
  const headLength = getHeadLengthMetres(style.width);
  const length = (closedChunks.at(-1)?.startLengthMetres ?? 0) + getPolylineLength(line);
  return length > headLength ? createPolylinePath(createArrowhead(line, headLength)) : undefined;
}

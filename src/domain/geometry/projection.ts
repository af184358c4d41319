import type { PitchPoint, PitchView } from '../board/schema';
import type { Orientation } from '../tactic/schema';
import {
  getVisibleBounds,
  PITCH_LENGTH_METRES,
  PITCH_WIDTH_METRES,
  SURROUND_METRES,
} from './pitch';

/** A position in points from the top left corner of the board, surround included. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The mapping between pitch and screen. width and height are the board's size in points. */
export interface Projection extends Size {
  /** Portrait has the home goal at the bottom; landscape has it on the left. */
  orientation: Orientation;
  pitchView: PitchView;
  /** Points per metre. */
  scale: number;
}

/** Returns the on-screen width and height, in metres, of pitchView and its surround. */
export function getBoardSizeMetres(orientation: Orientation, pitchView: PitchView): Size {
  const { minX, maxX } = getVisibleBounds(pitchView);
  const along = (maxX - minX) * PITCH_LENGTH_METRES + 2 * SURROUND_METRES;
  const across = PITCH_WIDTH_METRES + 2 * SURROUND_METRES;
  return orientation === 'portrait'
    ? { width: across, height: along }
    : { width: along, height: across };
}

/** Returns the projection of the largest board that fits boxSize. One side may be Infinity. */
export function createProjection(
  boxSize: Size,
  orientation: Orientation,
  pitchView: PitchView = 'full',
): Projection {
  const { width, height } = getBoardSizeMetres(orientation, pitchView);
  const scale = Math.min(boxSize.width / width, boxSize.height / height);
  return { orientation, pitchView, scale, width: width * scale, height: height * scale };
}

export function projectToScreen(point: PitchPoint, projection: Projection): ScreenPoint {
  const { orientation, pitchView, scale, height } = projection;
  const { minX } = getVisibleBounds(pitchView);
  const along = ((point.x - minX) * PITCH_LENGTH_METRES + SURROUND_METRES) * scale;
  const across = (point.y * PITCH_WIDTH_METRES + SURROUND_METRES) * scale;
  return orientation === 'portrait' ? { x: across, y: height - along } : { x: along, y: across };
}

/** The inverse of projectToScreen. The result is not clamped. */
export function projectToPitch(point: ScreenPoint, projection: Projection): PitchPoint {
  const { orientation, pitchView, scale, height } = projection;
  const along = orientation === 'portrait' ? height - point.y : point.x;
  const across = orientation === 'portrait' ? point.x : point.y;
  return {
    x: (along / scale - SURROUND_METRES) / PITCH_LENGTH_METRES + getVisibleBounds(pitchView).minX,
    y: (across / scale - SURROUND_METRES) / PITCH_WIDTH_METRES,
  };
}

/** Returns the on-screen size of a rectangle that measures extent in pitch fractions. */
export function projectExtent(extent: PitchPoint, { orientation, scale }: Projection): Size {
  const along = extent.x * PITCH_LENGTH_METRES * scale;
  const across = extent.y * PITCH_WIDTH_METRES * scale;
  return orientation === 'portrait'
    ? { width: across, height: along }
    : { width: along, height: across };
}

import type { BoardItem, PitchPoint, PitchView, Token } from '../board/schema';
import { clampNumber } from '../shared/clampNumber';
import { countCharacters } from '../text/text';

export const PITCH_LENGTH_METRES = 105;
export const PITCH_WIDTH_METRES = 68;
/** The margin that is drawn around the visible bounds. */
export const SURROUND_METRES = 3.2;

export const TOKEN_RADIUS_METRES = 2.7;
export const BALL_RADIUS_METRES = 1.5;
const CONE_RADIUS_METRES = 1.5;
/** A mini goal is parallel to the goal lines. */
export const MINI_GOAL_WIDTH_METRES = 7;
export const MINI_GOAL_DEPTH_METRES = 3;
export const NOTE_MAX_WIDTH_METRES = 24;
const NOTE_CHARACTER_WIDTH_METRES = 1.4;
const NOTE_PADDING_METRES = 2;

/** Anything on the board that has a position. Only an item has a kind. */
export type Piece = Token | BoardItem;

/** A rectangle in pitch fractions. */
export interface PitchBounds {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

const VISIBLE_BOUNDS: Record<PitchView, PitchBounds> = {
  full: { minX: 0, maxX: 1, minY: 0, maxY: 1 },
  'own-half': { minX: 0, maxX: 0.5, minY: 0, maxY: 1 },
  'attacking-half': { minX: 0.5, maxX: 1, minY: 0, maxY: 1 },
};

/** Returns the part of the pitch that pitchView shows, without the surround. */
export function getVisibleBounds(pitchView: PitchView): PitchBounds {
  return VISIBLE_BOUNDS[pitchView];
}

/** Returns whether point is inside bounds or on their edge. */
export function isInsideBounds({ x, y }: PitchPoint, bounds: PitchBounds): boolean {
  return x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY;
}

function createHalfExtent(xMetres: number, yMetres = xMetres): PitchPoint {
  return { x: xMetres / PITCH_LENGTH_METRES, y: yMetres / PITCH_WIDTH_METRES };
}

/**
 * A note stays upright when the pitch rotates, so its estimated width applies to both axes.
 * It may overlap the surround.
 */
function getNoteRadiusMetres(text: string): number {
  const textWidth = countCharacters(text) * NOTE_CHARACTER_WIDTH_METRES + NOTE_PADDING_METRES;
  const width = Math.min(textWidth, NOTE_MAX_WIDTH_METRES);
  return Math.max(TOKEN_RADIUS_METRES, width / 2 - SURROUND_METRES);
}

/** Returns the distance from the centre of piece to its edge along x and y, in pitch fractions. */
export function getHalfExtent(piece: Piece): PitchPoint {
  if (!('kind' in piece)) {
    return createHalfExtent(TOKEN_RADIUS_METRES);
  }
  switch (piece.kind) {
    case 'ball':
      return createHalfExtent(BALL_RADIUS_METRES);
    case 'cone':
      return createHalfExtent(CONE_RADIUS_METRES);
    case 'mini-goal':
      return createHalfExtent(MINI_GOAL_DEPTH_METRES / 2, MINI_GOAL_WIDTH_METRES / 2);
    case 'zone':
      return { x: piece.sizeX / 2, y: piece.sizeY / 2 };
    case 'note':
      return createHalfExtent(getNoteRadiusMetres(piece.text));
  }
}

/** Returns the position nearest to point at which the whole of piece is inside pitchView. */
export function clampPosition(
  piece: Piece,
  point: PitchPoint,
  pitchView: PitchView = 'full',
): PitchPoint {
  const { minX, maxX, minY, maxY } = getVisibleBounds(pitchView);
  const halfExtent = getHalfExtent(piece);
  return {
    x: clampNumber(point.x, minX + halfExtent.x, maxX - halfExtent.x),
    y: clampNumber(point.y, minY + halfExtent.y, maxY - halfExtent.y),
  };
}

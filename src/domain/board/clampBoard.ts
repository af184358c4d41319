import { clampPosition, type Piece } from '../geometry/pitch';
import type { Board } from './schema';
import { mapSteps } from './steps';

/** Returns piece itself if it is already inside the pitch. */
export function clampPiece<Subject extends Piece>(piece: Subject): Subject {
  const { x, y } = clampPosition(piece, piece);
  return x === piece.x && y === piece.y ? piece : { ...piece, x, y };
}

/**
 * Moves every token and item fully inside the pitch, whatever the pitch view. Strokes are clipped
 * when they are drawn. Fields of board that are not part of Board are kept.
 */
export function clampBoard<Subject extends Board>(board: Subject): Subject {
  const clampedBoard = mapSteps(board, ({ tokens, strokes, items }) => ({
    tokens: tokens.map(clampPiece),
    strokes,
    items: items.map(clampPiece),
  }));
  return { ...board, ...clampedBoard };
}

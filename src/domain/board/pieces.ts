import { clampPosition, type Piece } from '../geometry/pitch';
import { roundPitchPoint } from '../geometry/vector';
import { clampPiece } from './clampBoard';
import type { Board, BoardItem, PitchPoint, Step, Token } from './schema';
import { getStep, mapSteps } from './steps';

export type Note = Extract<BoardItem, { kind: 'note' }>;
export type Zone = Extract<BoardItem, { kind: 'zone' }>;

export function listPieces(step: Step): Piece[] {
  return [...step.tokens, ...step.items];
}

export function findPiece(step: Step, pieceId: string): Piece | undefined {
  return listPieces(step).find(piece => piece.id === pieceId);
}

export function isToken(piece: Piece): piece is Token {
  return !('kind' in piece);
}

export function isZone(piece: Piece): piece is Zone {
  return !isToken(piece) && piece.kind === 'zone';
}

export function isSamePosition(first: PitchPoint, second: PitchPoint): boolean {
  return first.x === second.x && first.y === second.y;
}

/** Returns prefix followed by the lowest positive integer that gives an id outside records. */
export function createUnusedId(prefix: string, records: { id: string }[]): string {
  const usedIds = new Set(records.map(record => record.id));
  let suffix = 1;
  while (usedIds.has(`${prefix}${suffix}`)) {
    suffix += 1;
  }
  return `${prefix}${suffix}`;
}

export function mapPieces(
  step: Step,
  transformPiece: <Subject extends Piece>(piece: Subject) => Subject,
): Step {
  return {
    ...step,
    tokens: step.tokens.map(transformPiece),
    items: step.items.map(transformPiece),
  };
}

/**
 * Moves pieces in step stepIndex. A piece also moves in each directly following step in which it
 * did not move, so that correcting a position does not animate the piece back to the old one.
 */
export function movePieces(
  board: Board,
  stepIndex: number,
  positionsById: Map<string, PitchPoint>,
): Board {
  let movingPieces = listPieces(getStep(board, stepIndex)).filter(({ id }) =>
    positionsById.has(id),
  );
  return mapSteps(board, (step, index) => {
    if (index < stepIndex || movingPieces.length === 0) {
      return step;
    }
    movingPieces = movingPieces.filter(movingPiece => {
      const piece = findPiece(step, movingPiece.id);
      return piece !== undefined && isSamePosition(piece, movingPiece);
    });
    const movingIds = new Set(movingPieces.map(({ id }) => id));
    return mapPieces(step, piece => {
      const position = movingIds.has(piece.id) ? positionsById.get(piece.id) : undefined;
      return position ? clampPiece({ ...piece, x: position.x, y: position.y }) : piece;
    });
  });
}

/** Moves a piece to the rounded position nearest to point at which it is fully visible. */
export function movePiece(
  board: Board,
  stepIndex: number,
  pieceId: string,
  point: PitchPoint,
): Board {
  const piece = findPiece(getStep(board, stepIndex), pieceId);
  if (!piece || isSamePosition(piece, point)) {
    return board;
  }
  const position = clampPosition(piece, roundPitchPoint(point), board.pitchView);
  return movePieces(board, stepIndex, new Map([[pieceId, position]]));
}

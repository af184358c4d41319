import { roundPitchPoint } from '../geometry/vector';
import { clampPiece } from './clampBoard';
import { mapPieces } from './pieces';
import type { Board, PitchPoint } from './schema';
import { mapSteps } from './steps';

function flipPoint<Point extends PitchPoint>(point: Point): Point {
  return { ...point, ...roundPitchPoint({ x: point.x, y: 1 - point.y }) };
}

/** Mirrors every step between the left and right touchlines. */
export function flipBoard(board: Board): Board {
  return mapSteps(board, step => ({
    ...mapPieces(step, piece => clampPiece(flipPoint(piece))),
    strokes: step.strokes.map(stroke => ({ ...stroke, points: stroke.points.map(flipPoint) })),
  }));
}

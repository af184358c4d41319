import { createNextStep } from '../playback/createNextStep';
import { createUnusedId, findPiece, isSamePosition, listPieces, movePieces } from './pieces';
import type { Board, Stroke } from './schema';
import { getStep, mapSteps } from './steps';

/**
 * Replaces the strokes of step stepIndex. If that changes where the arrows lead a player or ball,
 * the piece takes the new position in the next step, as if that step had been added afterwards.
 */
function replaceStrokes(board: Board, stepIndex: number, strokes: Stroke[]): Board {
  const editedBoard = mapSteps(board, (step, index) =>
    index === stepIndex ? { ...step, strokes } : step,
  );
  if (stepIndex === board.laterSteps.length) {
    return editedBoard;
  }
  const previousOutcome = createNextStep(getStep(board, stepIndex));
  const movedPieces = listPieces(createNextStep(getStep(editedBoard, stepIndex))).filter(piece => {
    const previousPiece = findPiece(previousOutcome, piece.id);
    return previousPiece !== undefined && !isSamePosition(piece, previousPiece);
  });
  const positionsById = new Map(movedPieces.map(piece => [piece.id, piece]));
  return movePieces(editedBoard, stepIndex + 1, positionsById);
}

/** Adds a stroke to step stepIndex, unless it has fewer than 2 points. */
export function addStroke(board: Board, stepIndex: number, content: Omit<Stroke, 'id'>): Board {
  if (content.points.length < 2) {
    return board;
  }
  const { strokes } = getStep(board, stepIndex);
  const stroke = { id: createUnusedId('s', strokes), ...content };
  return replaceStrokes(board, stepIndex, [...strokes, stroke]);
}

export function removeStroke(board: Board, stepIndex: number, strokeId: string): Board {
  const strokes = getStep(board, stepIndex).strokes.filter(stroke => stroke.id !== strokeId);
  return replaceStrokes(board, stepIndex, strokes);
}

export function clearDrawings(board: Board, stepIndex: number): Board {
  return replaceStrokes(board, stepIndex, []);
}

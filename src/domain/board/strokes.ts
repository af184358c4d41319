import { createNextStep } from '../playback/createNextStep';
import { createUnusedId, findPiece, isSamePosition, listPieces, movePieces } from './pieces';
import type { Board, Step, Stroke } from './schema';
import { getStep, getSteps, replaceSteps } from './steps';

function replaceStrokes(board: Board, stepIndex: number, strokes: Stroke[]): Board {
  const steps = getSteps(board);
  return replaceSteps(
    board,
    steps.map((step, index) => (index === stepIndex ? { ...step, strokes } : step)),
  );
}

/** Moves the pieces that the strokes added to previousStep move, in the step after stepIndex. */
function updateNextStep(board: Board, stepIndex: number, previousStep: Step): Board {
  const previousResult = createNextStep(previousStep);
  const movedPieces = listPieces(createNextStep(getStep(board, stepIndex))).filter(piece => {
    const previousPiece = findPiece(previousResult, piece.id);
    return previousPiece !== undefined && !isSamePosition(piece, previousPiece);
  });
  return movePieces(board, stepIndex + 1, new Map(movedPieces.map(piece => [piece.id, piece])));
}

/**
 * Adds a stroke to step stepIndex, unless it has fewer than 2 points. If a next step exists, an
 * arrow moves its player or ball there, as it would have if it had been drawn before that step.
 */
export function addStroke(board: Board, stepIndex: number, content: Omit<Stroke, 'id'>): Board {
  if (content.points.length < 2) {
    return board;
  }
  const step = getStep(board, stepIndex);
  const stroke = { id: createUnusedId('s', step.strokes), ...content };
  const drawnBoard = replaceStrokes(board, stepIndex, [...step.strokes, stroke]);
  const hasNextStep = stepIndex < board.laterSteps.length;
  return hasNextStep && stroke.kind === 'arrow'
    ? updateNextStep(drawnBoard, stepIndex, step)
    : drawnBoard;
}

export function removeStroke(board: Board, stepIndex: number, strokeId: string): Board {
  const strokes = getStep(board, stepIndex).strokes.filter(stroke => stroke.id !== strokeId);
  return replaceStrokes(board, stepIndex, strokes);
}

export function clearDrawings(board: Board, stepIndex: number): Board {
  return replaceStrokes(board, stepIndex, []);
}

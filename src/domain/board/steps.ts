import type { Board, Step } from './schema';

export const EMPTY_STEP: Step = { tokens: [], strokes: [], items: [] };

/** Returns every step of board in order. The result has at least one element. */
export function getSteps({ tokens, strokes, items, laterSteps }: Board): Step[] {
  return [{ tokens, strokes, items }, ...laterSteps];
}

export function countSteps(board: Board): number {
  return board.laterSteps.length + 1;
}

export function getStep(board: Board, stepIndex: number): Step {
  const step = getSteps(board)[stepIndex];
  if (!step) {
    throw new RangeError(`stepIndex ${stepIndex} is outside 0 to ${board.laterSteps.length}`);
  }
  return step;
}

export function replaceSteps(board: Board, [firstStep, ...laterSteps]: Step[]): Board {
  if (!firstStep) {
    throw new RangeError('steps must have at least 1 element');
  }
  return { ...board, ...firstStep, laterSteps };
}

export function mapSteps(
  board: Board,
  transformStep: (step: Step, stepIndex: number) => Step,
): Board {
  return replaceSteps(board, getSteps(board).map(transformStep));
}

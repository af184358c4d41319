import { createNextStep } from '../playback/createNextStep';
import type { Board } from './schema';
import { getStep, getSteps, replaceSteps } from './steps';

/** Appends a step in which the arrows of the last step have been played. */
export function addStep(board: Board): Board {
  const nextStep = createNextStep(getStep(board, board.laterSteps.length));
  return { ...board, laterSteps: [...board.laterSteps, nextStep] };
}

/** Inserts a copy of step stepIndex, with its drawings, directly after it. */
export function duplicateStep(board: Board, stepIndex: number): Board {
  const steps = getSteps(board).flatMap((step, index) =>
    index === stepIndex ? [step, step] : [step],
  );
  return replaceSteps(board, steps);
}

/** Removes step stepIndex, unless it is the only step. */
export function deleteStep(board: Board, stepIndex: number): Board {
  const steps = getSteps(board).filter((_step, index) => index !== stepIndex);
  return steps.length === 0 ? board : replaceSteps(board, steps);
}

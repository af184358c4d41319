import type { Board } from '../board/schema';
import { countSteps } from '../board/steps';
import { formatCount } from '../text/text';

/** Returns for example ["7 a side", "Half pitch", "3 steps"]. */
export function listBoardFacts(board: Board): string[] {
  const { teamSize, pitchView } = board;
  const stepCount = countSteps(board);
  return [
    ...(teamSize === 11 ? [] : [`${teamSize} a side`]),
    pitchView === 'full' ? 'Full pitch' : 'Half pitch',
    ...(stepCount > 1 ? [formatCount(stepCount, 'step')] : []),
  ];
}

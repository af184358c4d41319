import type { Board } from '../board/schema';
import { formatCount } from '../text/text';

/** Returns for example ["7 a side", "Half pitch", "3 steps"]. */
export function listBoardFacts({ teamSize, pitchView, laterSteps }: Board): string[] {
  return [
    ...(teamSize === 11 ? [] : [`${teamSize} a side`]),
    pitchView === 'full' ? 'Full pitch' : 'Half pitch',
    ...(laterSteps.length > 0 ? [formatCount(laterSteps.length + 1, 'step')] : []),
  ];
}

import { formatCount } from '../text/text';
import type { Lineup } from './schema';

/**
 * Returns the message for a clock correction that moves substitutions to an earlier time, or null
 * if it moves none. Correcting the clock upwards again does not restore their times.
 */
export function formatSubstitutionNotice(
  lineup: Lineup | null,
  correctedLineup: Lineup | null,
): string | null {
  const movedSubstitutions = (correctedLineup?.substitutions ?? []).filter(
    ({ elapsedMs }, index) => elapsedMs < (lineup?.substitutions[index]?.elapsedMs ?? 0),
  );
  if (movedSubstitutions.length === 0) {
    return null;
  }
  const count = formatCount(movedSubstitutions.length, 'substitution');
  return `Saving moves ${count} to an earlier time and changes minutes played for good`;
}

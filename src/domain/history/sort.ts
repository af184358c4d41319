import type { Match } from '../match/schema';
import type { Tactic } from '../tactic/schema';

/** Stored timestamps are UTC strings of one length, so string order is time order. */
function compareDescending(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first > second ? -1 : 1;
}

/** Returns tactics by updatedAt, newest first. Ties use id, so a relaunch keeps the order. */
export function sortTactics(tactics: readonly Tactic[]): Tactic[] {
  return [...tactics].sort(
    (first, second) =>
      compareDescending(first.updatedAt, second.updatedAt) ||
      compareDescending(first.id, second.id),
  );
}

/** Returns the unfinished match first, then the finished matches by playedAt, newest first. */
export function sortMatches(matches: readonly Match[]): Match[] {
  return [...matches].sort(
    (first, second) =>
      Number(first.status === 'finished') - Number(second.status === 'finished') ||
      compareDescending(first.playedAt, second.playedAt) ||
      compareDescending(first.id, second.id),
  );
}

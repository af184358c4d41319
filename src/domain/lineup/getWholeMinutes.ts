import { MINUTE_MS } from '../match/clock';

/** Returns the completed minutes of playedMs, as the match clock counts them, and at least 0. */
export function getWholeMinutes(playedMs: number): number {
  return Math.floor(Math.max(0, playedMs) / MINUTE_MS);
}

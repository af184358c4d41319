import { MINUTE_MS } from '../match/clock';

/** Returns the completed minutes of playedMs, as the match clock counts them. */
export function getWholeMinutes(playedMs: number): number {
  return Math.floor(playedMs / MINUTE_MS);
}

import type { Player } from '../squad/schema';
import type { Lineup } from './schema';

export interface PlayingTime {
  player: Player;
  playedMs: number;
  /** True if the player is on the pitch after the last substitution. */
  isOnPitch: boolean;
}

/** Returns the ids of the players who are on the pitch after the last substitution. */
export function getOnPitchIds({ starterIds, substitutions }: Lineup): Set<string> {
  const onPitchIds = new Set(starterIds);
  for (const { outgoingPlayerId, incomingPlayerId } of substitutions) {
    if (outgoingPlayerId !== null) {
      onPitchIds.delete(outgoingPlayerId);
    }
    if (incomingPlayerId !== null) {
      onPitchIds.add(incomingPlayerId);
    }
  }
  return onPitchIds;
}

/**
 * Returns one entry per element of lineup.players, in that order, at the match time elapsedMs.
 * A substitution later than elapsedMs counts as made at elapsedMs.
 */
export function getPlayingTimes(lineup: Lineup, elapsedMs: number): PlayingTime[] {
  // An interval on the pitch first counts until elapsedMs; leaving subtracts the remainder.
  const playedMsById = new Map(lineup.starterIds.map(playerId => [playerId, elapsedMs]));
  function addPlayedMs(playerId: string | null, durationMs: number): void {
    if (playerId !== null) {
      playedMsById.set(playerId, (playedMsById.get(playerId) ?? 0) + durationMs);
    }
  }
  for (const substitution of lineup.substitutions) {
    const remainingMs = Math.max(0, elapsedMs - substitution.elapsedMs);
    addPlayedMs(substitution.outgoingPlayerId, -remainingMs);
    addPlayedMs(substitution.incomingPlayerId, remainingMs);
  }

  const onPitchIds = getOnPitchIds(lineup);
  return lineup.players.map(player => ({
    player,
    playedMs: playedMsById.get(player.id) ?? 0,
    isOnPitch: onPitchIds.has(player.id),
  }));
}

/** Returns lineup for a clock that is reset to 0: the players now on the pitch become starters. */
export function clearMinutes(lineup: Lineup): Lineup {
  return { ...lineup, starterIds: [...getOnPitchIds(lineup)], substitutions: [] };
}

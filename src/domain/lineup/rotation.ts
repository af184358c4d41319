import type { MatchEvent } from '../match/schema';
import { comparePlayers } from '../squad/players';
import type { Player } from '../squad/schema';
import { getPlayingTimes, type PlayingTime } from './minutes';
import type { Lineup } from './schema';

/**
 * The players of a line-up in display order. The order holds until the next substitution, because
 * the clock adds the same time to everybody on the pitch and none to the others.
 */
export interface Rotation {
  /** Most minutes first. */
  onPitch: Player[];
  /** Fewest minutes first, so the first player is next on. */
  bench: Player[];
  /** Off the pitch and either withdrawn or sent off. */
  unavailable: Player[];
}

/** Returns the ids of the squad players who have a red card or two yellow cards in events. */
export function getSentOffIds(events: MatchEvent[]): Set<string> {
  const cautionedIds = new Set<string>();
  const sentOffIds = new Set<string>();
  for (const { type, player } of events) {
    if (type !== 'goal' && player?.playerId) {
      const isSentOff = type === 'red-card' || cautionedIds.has(player.playerId);
      (isSentOff ? sentOffIds : cautionedIds).add(player.playerId);
    }
  }
  return sentOffIds;
}

export function compareByMostMinutes(first: PlayingTime, second: PlayingTime): number {
  return second.playedMs - first.playedMs || comparePlayers(first.player, second.player);
}

function compareByFewestMinutes(first: PlayingTime, second: PlayingTime): number {
  return first.playedMs - second.playedMs || comparePlayers(first.player, second.player);
}

export function getRotation(lineup: Lineup, sentOffIds: Set<string>): Rotation {
  const lastSubstitutionMs = lineup.substitutions[lineup.substitutions.length - 1]?.elapsedMs ?? 0;
  const playingTimes = getPlayingTimes(lineup, lastSubstitutionMs);
  const offPitch = playingTimes
    .filter(({ isOnPitch }) => !isOnPitch)
    .sort(compareByFewestMinutes)
    .map(({ player }) => player);
  const unavailableIds = new Set([...sentOffIds, ...(lineup.withdrawnIds ?? [])]);
  return {
    onPitch: playingTimes
      .filter(({ isOnPitch }) => isOnPitch)
      .sort(compareByMostMinutes)
      .map(({ player }) => player),
    bench: offPitch.filter(({ id }) => !unavailableIds.has(id)),
    unavailable: offPitch.filter(({ id }) => unavailableIds.has(id)),
  };
}

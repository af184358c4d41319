import type { ClockState } from '../match/clock';
import type { MatchEvent } from '../match/schema';
import { comparePlayers } from '../squad/players';
import type { Player } from '../squad/schema';
import { getPlayingTimes, type PlayingTime } from './minutes';
import type { Lineup } from './schema';
import { getLastSubstitution } from './substitutions';

export interface RotationEntry {
  player: Player;
  /** A clock whose elapsed time is the player's playing time. It is paused off the pitch. */
  playerClock: ClockState;
}

/**
 * The players of a line-up in display order. The order holds until the next substitution, because
 * the clock adds the same time to everybody on the pitch and none to the others.
 */
interface Rotation {
  /** Most minutes first. */
  onPitch: RotationEntry[];
  /** Fewest minutes first, so the first player is next on. */
  bench: RotationEntry[];
  /** Off the pitch and either withdrawn or sent off. */
  unavailable: RotationEntry[];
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

export function getRotation(
  lineup: Lineup,
  matchClock: ClockState,
  sentOffIds: Set<string>,
): Rotation {
  const lastSubstitutionMs = getLastSubstitution(lineup)?.elapsedMs ?? 0;
  const playingTimes = getPlayingTimes(lineup, lastSubstitutionMs);

  function createEntry({ player, playedMs, isOnPitch }: PlayingTime): RotationEntry {
    const { status, elapsedMs, runningSince } = matchClock;
    const offPitchMs = lastSubstitutionMs - playedMs;
    const playerClock: ClockState = isOnPitch
      ? { status, runningSince, elapsedMs: elapsedMs - offPitchMs }
      : { status: 'paused', runningSince: null, elapsedMs: playedMs };
    return { player, playerClock };
  }

  const offPitch = playingTimes
    .filter(({ isOnPitch }) => !isOnPitch)
    .sort(compareByFewestMinutes)
    .map(createEntry);
  const unavailableIds = new Set([...sentOffIds, ...(lineup.withdrawnIds ?? [])]);
  return {
    onPitch: playingTimes
      .filter(({ isOnPitch }) => isOnPitch)
      .sort(compareByMostMinutes)
      .map(createEntry),
    bench: offPitch.filter(({ player }) => !unavailableIds.has(player.id)),
    unavailable: offPitch.filter(({ player }) => unavailableIds.has(player.id)),
  };
}

import { getPlayingTimes } from '../lineup/minutes';
import type { Participant } from '../match/schema';
import { comparePlayers } from '../squad/players';
import type { Player } from '../squad/schema';
import { createSearchKeyCache, type SquadResult } from './results';

export type StatName = 'appearances' | 'playedMs' | 'goals' | 'assists';

export interface PlayerStats extends Record<StatName, number> {
  player: Player;
  /** False for a removed player, and for a typed name that no squad player has. */
  isInSquad: boolean;
}

function createStats(player: Player, isInSquad: boolean): PlayerStats {
  return { player, isInSquad, appearances: 0, playedMs: 0, goals: 0, assists: 0 };
}

/**
 * Returns the totals of each of squadPlayers, under their current names, and of everybody else who
 * appeared in results. A player appears by playing, scoring or assisting. The totals start from
 * laterStats, which is the return value for the results that follow these.
 */
export function getPlayerStats(
  results: SquadResult[],
  squadPlayers: Player[],
  laterStats: PlayerStats[] = [],
): PlayerStats[] {
  const getSearchKey = createSearchKeyCache();
  const initialStats = [...squadPlayers.map(player => createStats(player, true)), ...laterStats];
  const statsById = new Map(initialStats.map(stats => [stats.player.id, { ...stats }]));
  const idsByNameKey = new Map(squadPlayers.map(({ id, name }) => [getSearchKey(name), id]));

  function getStats(player: Player): PlayerStats {
    let stats = statsById.get(player.id);
    if (stats === undefined) {
      stats = createStats(player, false);
      statsById.set(player.id, stats);
    }
    return stats;
  }

  function getParticipantStats({ playerId, name }: Participant): PlayerStats {
    const nameKey = getSearchKey(name);
    const id = playerId ?? idsByNameKey.get(nameKey) ?? `name:${nameKey}`;
    return getStats({ id, name, number: null });
  }

  function addResult({ match, team }: SquadResult): void {
    const appearedStats = new Set<PlayerStats>();
    function addStat(stats: PlayerStats, statName: StatName, amount: number): void {
      stats[statName] += amount;
      appearedStats.add(stats);
    }
    const playingTimes = match.lineup ? getPlayingTimes(match.lineup, match.elapsedMs) : [];
    for (const { player, playedMs, isOnPitch } of playingTimes) {
      // isOnPitch covers a match in which the clock was never started.
      if (playedMs > 0 || isOnPitch) {
        addStat(getStats(player), 'playedMs', playedMs);
      }
    }
    for (const event of match.events) {
      if (event.type === 'goal' && event.team === team) {
        if (event.player !== null && event.goalKind !== 'own-goal') {
          addStat(getParticipantStats(event.player), 'goals', 1);
        }
        if (event.assist !== null) {
          addStat(getParticipantStats(event.assist), 'assists', 1);
        }
      }
    }
    for (const stats of appearedStats) {
      stats.appearances += 1;
    }
  }

  // Newest first, so that a removed player is listed under the last name that they had.
  [...results].reverse().forEach(addResult);
  return [...statsById.values()];
}

/** Returns stats ordered by statName, highest first. */
export function sortPlayerStats(stats: PlayerStats[], statName: StatName): PlayerStats[] {
  return [...stats].sort(
    (first, second) =>
      second[statName] - first[statName] || comparePlayers(first.player, second.player),
  );
}

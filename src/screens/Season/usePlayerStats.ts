import { useEffect, useState } from 'react';
import { getPlayerStats, type PlayerStats } from '../../domain/season/playerStats';
import type { SquadResult } from '../../domain/season/results';
import { useSquadStore } from '../../state/hooks';

const RESULTS_PER_TASK = 200;

/**
 * Sums results in batches, one per task, so that a long history never blocks input. Returns null
 * until the first sum is complete, and the previous sum while a new one is in progress.
 */
export function usePlayerStats(results: SquadResult[]): PlayerStats[] | null {
  const players = useSquadStore(state => state.record.players);
  const [playerStats, setPlayerStats] = useState<PlayerStats[] | null>(null);

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function addBatch(endIndex: number, laterStats: PlayerStats[]): void {
      const startIndex = Math.max(0, endIndex - RESULTS_PER_TASK);
      const stats = getPlayerStats(results.slice(startIndex, endIndex), players, laterStats);
      if (startIndex === 0) {
        setPlayerStats(stats);
      } else {
        timeoutId = setTimeout(() => addBatch(startIndex, stats), 0);
      }
    }
    addBatch(results.length, []);
    return () => clearTimeout(timeoutId);
  }, [results, players]);

  return playerStats;
}

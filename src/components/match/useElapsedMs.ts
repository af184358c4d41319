import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { getElapsedMs, SECOND_MS, type ClockState } from '../../domain/match/clock';
import { useServices } from '../../services/ServicesContext';

/**
 * Returns the current elapsed time of a match or another ClockState. While it is live, the caller
 * re-renders whenever that time reaches a multiple of intervalMs, so call this in a leaf component.
 */
export function useElapsedMs(clockState: ClockState, intervalMs = SECOND_MS): number {
  const { clock } = useServices();
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);
  const elapsedMs = getElapsedMs(clockState, clock.getNowMs());
  const isLive = clockState.status === 'live';

  useEffect(() => {
    if (!isLive) {
      return undefined;
    }
    const timeoutId = setTimeout(incrementTickCount, intervalMs - (elapsedMs % intervalMs));
    // Timers are suspended in the background, so a return to the foreground also ticks.
    const subscription = AppState.addEventListener('change', () => incrementTickCount());
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [isLive, elapsedMs, intervalMs, tickCount]);

  return elapsedMs;
}

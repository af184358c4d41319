import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext';

/** Returns the start of the local day. A return to the foreground re-renders, to update "Today". */
export function useTodayMs(): number {
  const { clock } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => requestRender());
    return () => subscription.remove();
  }, []);

  return startOfDay(clock.getNowMs()).getTime();
}

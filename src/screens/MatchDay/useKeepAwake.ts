import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';

/** Holds the screen wake lock while isActive is true and the caller is mounted. */
export function useKeepAwake(isActive: boolean): void {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [isActive, keepAwake]);
}

import { useEffect, useLayoutEffect, useRef } from 'react';
import {
  LONG_PRESS_CONFIRMATION_MS,
  LONG_PRESS_DELAY_MS,
} from '../../../domain/board/touchThresholds';

interface LongPressTimer {
  startTimer(): void;
  cancelTimer(): void;
}

/** Calls onElapsed LONG_PRESS_DELAY_MS after startTimer. See LONG_PRESS_CONFIRMATION_MS. */
export function useLongPressTimer(onElapsed: () => void): LongPressTimer {
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const onElapsedRef = useRef(onElapsed);
  useLayoutEffect(() => {
    onElapsedRef.current = onElapsed;
  });
  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  return {
    startTimer() {
      timeoutRef.current = setTimeout(() => {
        timeoutRef.current = setTimeout(() => onElapsedRef.current(), LONG_PRESS_CONFIRMATION_MS);
      }, LONG_PRESS_DELAY_MS - LONG_PRESS_CONFIRMATION_MS);
    },
    cancelTimer: () => clearTimeout(timeoutRef.current),
  };
}

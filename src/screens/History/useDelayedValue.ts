import { useEffect, useState } from 'react';

/**
 * Returns value one task late, so that the render that changed it reaches the screen first.
 * Use it instead of useDeferredValue for the data of a FlashList. React can discard a deferred
 * render, and FlashList, which updates its layouts while it renders, then reads past its data.
 */
export function useDelayedValue<Value>(value: Value): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDelayedValue(value), 0);
    return () => clearTimeout(timeoutId);
  }, [value]);
  return delayedValue;
}

import { useEffect, useRef } from 'react';

interface AbortableTask {
  /** Aborts the previous task and returns the signal of the next one. */
  createSignal(): AbortSignal;
  abortTask(): void;
}

/** Tracks one task at a time, and aborts it when the component unmounts. */
export function useAbortableTask(): AbortableTask {
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);
  return {
    createSignal() {
      controller.current?.abort();
      controller.current = new AbortController();
      return controller.current.signal;
    },
    abortTask: () => controller.current?.abort(),
  };
}

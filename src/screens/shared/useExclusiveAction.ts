import { useRef, useState } from 'react';
import { showToast } from '../../design-system';

interface ExclusiveAction<Name> {
  /** The name of the action in progress. */
  busyAction: Name | null;
  /** Resolves with the result of performAction, or with null if it rejects or was not started. */
  runAction<Result>(name: Name, performAction: () => Promise<Result>): Promise<Result | null>;
}

/** Runs one action at a time, and shows its entry of failureMessages if it rejects. */
export function useExclusiveAction<Name extends string>(
  failureMessages: Record<Name, string>,
): ExclusiveAction<Name> {
  const [busyAction, setBusyAction] = useState<Name | null>(null);
  // A second call can arrive before the render that sets busyAction.
  const isBusyRef = useRef(false);

  async function runAction<Result>(
    name: Name,
    performAction: () => Promise<Result>,
  ): Promise<Result | null> {
    if (isBusyRef.current) {
      return null;
    }
    isBusyRef.current = true;
    setBusyAction(name);
    try {
      return await performAction();
    } catch {
      showToast({ tone: 'error', message: failureMessages[name] });
      return null;
    } finally {
      isBusyRef.current = false;
      setBusyAction(null);
    }
  }

  return { busyAction, runAction };
}

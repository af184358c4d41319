import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Button, EmptyState, LoadingState, Screen } from '../../design-system';
import { useLaunchStore } from '../../state/hooks';
import { useWriteRecovery } from './useWriteRecovery';

/** Loads the stored records, and renders children once Home has what it needs. */
export function LaunchGate({ children }: { children: ReactNode }): ReactElement {
  const status = useLaunchStore(state => state.status);
  const loadRecords = useLaunchStore(state => state.loadRecords);
  useWriteRecovery();

  useEffect(() => {
    loadRecords();
  }, [loadRecords]);

  if (status === 'ready') {
    return <>{children}</>;
  }
  return (
    <Screen isScrollable>
      {status === 'loading' ? (
        <LoadingState label="Opening Chalkwhistle" />
      ) : (
        <EmptyState
          icon="storage"
          title="Couldn’t open your data"
          message="Your tactics and matches are still on this device. If this keeps happening, free some space or restart the device."
        >
          <Button label="Try again" icon="reset" onPress={loadRecords} />
        </EmptyState>
      )}
    </Screen>
  );
}

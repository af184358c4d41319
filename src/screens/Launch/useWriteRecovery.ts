import { useEffect } from 'react';
import { AppState } from 'react-native';
import { showToast } from '../../design-system';
import { useAppStores } from '../../state/hooks';

/** Reports failed writes with a Retry action, and flushes whenever the app state changes. */
export function useWriteRecovery(): void {
  const { writeQueue } = useAppStores();

  useEffect(
    () =>
      writeQueue.subscribe(event => {
        if (event === 'failed') {
          const action = { label: 'Retry', onPress: writeQueue.flush };
          showToast({
            tone: 'error',
            message: 'Couldn’t save. Check that your device has free space.',
            action,
          });
        } else if (event === 'locked') {
          showToast({ tone: 'error', message: 'Update Chalkwhistle to save this change.' });
        } else {
          showToast({ tone: 'success', message: 'Saved' });
        }
      }),
    [writeQueue],
  );

  // Android stops JavaScript timers in the background, and can then kill the process.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', writeQueue.flush);
    return () => subscription.remove();
  }, [writeQueue]);
}

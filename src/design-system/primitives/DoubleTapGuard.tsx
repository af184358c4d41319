import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 250;

interface DoubleTapGuardProps {
  /** Identifies the controls that are shown, for example by the key of a route. */
  contentKey: string | undefined;
}

/**
 * Covers its parent briefly after contentKey changes, so that the second tap of a double tap cannot
 * press a control that the first tap made appear. Render it after those controls.
 */
export function DoubleTapGuard({ contentKey }: DoubleTapGuardProps): ReactElement | null {
  const [unguardedKey, setUnguardedKey] = useState(contentKey);
  const isActive = contentKey !== unguardedKey;

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setUnguardedKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isActive, contentKey]);

  return isActive ? (
    <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}

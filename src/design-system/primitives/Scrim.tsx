import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Animated, BackHandler, Platform, Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../themes/ThemeProvider';

interface ScrimProps {
  opacity: Animated.Value;
  /** Called on a tap on the scrim and on the Android back button. */
  onDismiss(): void;
}

/** The dimmed layer behind a sheet or dialog. */
export function Scrim({ opacity, onDismiss }: ScrimProps): ReactElement {
  const { colors } = useTheme();
  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  // Subscribes once: the latest subscriber wins, so the topmost scrim must remain the latest.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, opacity }]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

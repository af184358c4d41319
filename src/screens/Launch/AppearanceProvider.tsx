import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { ReducedMotionProvider, ThemeProvider } from '../../design-system';
import { useSettingsStore } from '../../state/hooks';

/** Applies the appearance setting and the system's reduced-motion setting. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useSettingsStore(state => state.record.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  // Native views, such as the date picker and the share sheet, follow this override.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <ThemeProvider isDark={isDark}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ReducedMotionProvider>{children}</ReducedMotionProvider>
    </ThemeProvider>
  );
}

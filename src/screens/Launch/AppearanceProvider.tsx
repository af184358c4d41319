import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, StatusBar } from 'react-native';
import { ReducedMotionProvider, ThemeProvider, useTheme } from '../../design-system';
import { useSettingsStore } from '../../state/hooks';

/** Applies the appearance setting and the system's reduced-motion setting. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useSettingsStore(state => state.record.appearance);

  // Native views, such as the date picker and the share sheet, follow this override.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <ThemeProvider appearance={appearance}>
      <ThemedStatusBar />
      <ReducedMotionProvider>{children}</ReducedMotionProvider>
    </ThemeProvider>
  );
}

function ThemedStatusBar(): ReactElement {
  return <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />;
}

import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { ReducedMotionProvider, ThemeProvider, useTheme } from '../../design-system';
import { useSettingsStore } from '../../state/hooks';

/** Applies the appearance setting and the system's reduced-motion setting. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useSettingsStore(state => state.record.appearance);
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

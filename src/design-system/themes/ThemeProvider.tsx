import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { darkColors, lightColors, type ThemeColors } from '../tokens/colors';

interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

const LIGHT_THEME: Theme = { isDark: false, colors: lightColors };
const DARK_THEME: Theme = { isDark: true, colors: darkColors };

const ThemeContext = createContext(LIGHT_THEME);

interface ThemeProviderProps {
  isDark: boolean;
  children: ReactNode;
}

export function ThemeProvider({ isDark, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

import { createContext, use } from 'react';

import { darkPalette, lightPalette, type Palette } from './palettes';

export type Theme = { scheme: 'light' | 'dark'; colors: Palette };

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightPalette },
  dark: { scheme: 'dark', colors: darkPalette },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

import { createContext, useContext } from 'react';

import { PALETTES, type Palette, type ThemeName } from './palettes';

export const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}

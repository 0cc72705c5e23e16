import {createContext, useContext} from 'react';

import type {ThemeAccent} from '../types/appearance';
import {ACCENT_PALETTES, BASE_COLORS} from './palettes';
import type {ColorScheme, ThemeColors} from './palettes';

export interface AppTheme {
  isDark: boolean;
  colors: ThemeColors;
  gradient: readonly string[];
}

export function createAppTheme(
  scheme: ColorScheme,
  accent: ThemeAccent,
): AppTheme {
  const {gradient, ...accentColors} = ACCENT_PALETTES[accent][scheme];
  return {
    isDark: scheme === 'dark',
    colors: {...BASE_COLORS[scheme], ...accentColors},
    gradient,
  };
}

export const AppThemeContext = createContext(createAppTheme('light', 'blue'));

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}

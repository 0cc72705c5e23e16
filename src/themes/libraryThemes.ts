import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import type {Theme as NavigationTheme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import type {MD3Theme} from 'react-native-paper';

import type {AppTheme} from './appTheme';
import {FONT_FAMILIES} from './fonts';

export function createPaperTheme({isDark, colors}: AppTheme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal'},
    }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outlineVariant: colors.divider,
      error: colors.trigger,
    },
  };
}

export function createNavigationTheme({
  isDark,
  colors,
}: AppTheme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    dark: isDark,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      background: colors.surfaceVariant,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
    },
    fonts: {
      regular: {fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal'},
      medium: {fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal'},
      bold: {fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal'},
      heavy: {fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal'},
    },
  };
}

import Color from 'color';

import type {AppTheme} from './appTheme';
import type {ColorRole} from './palettes';

export type Tone = 'neutral' | 'primary' | 'reliever' | 'caution' | 'trigger';

export const TONE_ROLES: Record<
  Tone,
  {foreground: ColorRole; background: ColorRole}
> = {
  neutral: {foreground: 'textSecondary', background: 'surfaceVariant'},
  primary: {foreground: 'primary', background: 'primaryContainer'},
  reliever: {foreground: 'reliever', background: 'relieverContainer'},
  caution: {foreground: 'caution', background: 'cautionContainer'},
  trigger: {foreground: 'trigger', background: 'triggerContainer'},
};

export interface TintColors {
  foreground: string;
  background: string;
}

/** Adapts a category's `colour` to the theme's surface. */
export function getTintColors(
  colour: string,
  {isDark, colors}: AppTheme,
): TintColors {
  const foreground = isDark
    ? Color(colour).mix(Color(colors.text), 0.4).saturate(0.35).hex()
    : colour;
  const background = Color(colors.surface)
    .mix(Color(foreground), isDark ? 0.17 : 0.13)
    .hex();
  return {foreground, background};
}

import type {ThemeAccent} from '../types/appearance';

export type ColorScheme = 'light' | 'dark';

const LIGHT_BASE_COLORS = {
  surface: '#FFFFFF',
  surfaceVariant: '#ECF1F3',
  text: '#191D31',
  textSecondary: '#566070',
  outline: '#7D8797',
  divider: '#DDE4E8',
  trigger: '#B4381F',
  onTrigger: '#FFFFFF',
  triggerContainer: '#FFE9E2',
  reliever: '#0B6E5F',
  relieverContainer: '#D9F7F0',
  caution: '#7A4F00',
  cautionContainer: '#FFF0CE',
  inverseSurface: '#191D31',
  onInverseSurface: '#FFFFFF',
  thumb: '#FFFFFF',
  backdrop: '#0B1220',
};

type BaseColors = typeof LIGHT_BASE_COLORS;

const DARK_BASE_COLORS: BaseColors = {
  surface: '#252525',
  surfaceVariant: '#34383C',
  text: '#FFFFFF',
  textSecondary: '#AEB6C2',
  outline: '#8A93A1',
  divider: '#41464C',
  trigger: '#FFB09C',
  onTrigger: '#2E0F08',
  triggerContainer: '#4A2A22',
  reliever: '#7FE6D2',
  relieverContainer: '#173F38',
  caution: '#FFD480',
  cautionContainer: '#453718',
  inverseSurface: '#ECF1F3',
  onInverseSurface: '#191D31',
  thumb: '#FFFFFF',
  backdrop: '#000000',
};

export const BASE_COLORS: Record<ColorScheme, BaseColors> = {
  light: LIGHT_BASE_COLORS,
  dark: DARK_BASE_COLORS,
};

interface AccentColors {
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  inversePrimary: string;
  chartLine: string;
  chartBar: string;
}

export type ThemeColors = BaseColors & AccentColors;
export type ColorRole = keyof ThemeColors;

type AccentPalette = AccentColors & {gradient: readonly string[]};

export const ACCENT_PALETTES: Record<
  ThemeAccent,
  Record<ColorScheme, AccentPalette>
> = {
  blue: {
    light: {
      gradient: ['#ABEBEB', '#8AD6FF', '#C8FAF2', '#C2EBF2'],
      primary: '#0068C9',
      onPrimary: '#FFFFFF',
      primaryContainer: '#DFF2FF',
      inversePrimary: '#5DBFFF',
      chartLine: '#0091FF',
      chartBar: '#40E0D0',
    },
    dark: {
      gradient: ['#14585C', '#12496B', '#14171C', '#151C1C'],
      primary: '#5DBFFF',
      onPrimary: '#0B1B2B',
      primaryContainer: '#313E47',
      inversePrimary: '#0068C9',
      chartLine: '#5DBFFF',
      chartBar: '#40E0D0',
    },
  },
  green: {
    light: {
      gradient: ['#D5F2B8', '#97E3B8', '#DDF8DC', '#C6EEDF'],
      primary: '#14733F',
      onPrimary: '#FFFFFF',
      primaryContainer: '#DFF6E6',
      inversePrimary: '#6EDC9A',
      chartLine: '#189E57',
      chartBar: '#B0DE5C',
    },
    dark: {
      gradient: ['#31561F', '#12523A', '#141A16', '#151C19'],
      primary: '#6EDC9A',
      onPrimary: '#082114',
      primaryContainer: '#2F4237',
      inversePrimary: '#14733F',
      chartLine: '#6EDC9A',
      chartBar: '#B0DE5C',
    },
  },
  purple: {
    light: {
      gradient: ['#F1CFF2', '#C9B8FF', '#F1E4FC', '#DCDCFA'],
      primary: '#6A3FC7',
      onPrimary: '#FFFFFF',
      primaryContainer: '#EFE7FF',
      inversePrimary: '#C3A9FF',
      chartLine: '#8A5CF5',
      chartBar: '#F2A2DC',
    },
    dark: {
      gradient: ['#552C63', '#382C73', '#17151E', '#1A171F'],
      primary: '#C3A9FF',
      onPrimary: '#1D1038',
      primaryContainer: '#3D364D',
      inversePrimary: '#6A3FC7',
      chartLine: '#C3A9FF',
      chartBar: '#F2A2DC',
    },
  },
};

/** Gradient stops of the pain slider's track, from level 0 to level 10. */
export const PAIN_SCALE_COLORS = ['#3CCBA5', '#F5C84B', '#F08A4B', '#C93C2A'];

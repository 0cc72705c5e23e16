export type ThemeMode = 'system' | 'light' | 'dark';
export type ThemeAccent = 'blue' | 'green' | 'purple';

export interface Appearance {
  mode: ThemeMode;
  accent: ThemeAccent;
}

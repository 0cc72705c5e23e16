import Color from 'color';

import {CATEGORY_COLOURS} from '../constants/categories';
import {createAppTheme} from './appTheme';
import {getTintColors} from './tones';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TEXT_PAIRS = [
  ['text', 'surface'],
  ['text', 'surfaceVariant'],
  ['text', 'primaryContainer'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'surfaceVariant'],
  ['textSecondary', 'primaryContainer'],
  ['primary', 'surface'],
  ['primary', 'surfaceVariant'],
  ['primary', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['trigger', 'surface'],
  ['trigger', 'triggerContainer'],
  ['onTrigger', 'trigger'],
  ['reliever', 'surface'],
  ['reliever', 'relieverContainer'],
  ['caution', 'surface'],
  ['caution', 'cautionContainer'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
] as const;

function getContrastRatio(foreground: string, background: string) {
  return Color(foreground).contrast(Color(background));
}

describe.each([
  ['light', 'blue'],
  ['light', 'green'],
  ['light', 'purple'],
  ['dark', 'blue'],
  ['dark', 'green'],
  ['dark', 'purple'],
] as const)('%s %s theme', (scheme, accent) => {
  const theme = createAppTheme(scheme, accent);
  const {colors} = theme;

  test.each(TEXT_PAIRS)(
    '%s on %s has text contrast',
    (foreground, background) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(theme.gradient)(
    'text on gradient stop %s has text contrast',
    stopColor => {
      expect(getContrastRatio(colors.text, stopColor)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test.each(['chartLine', 'outline'] as const)(
    '%s on surface has graphic contrast',
    role => {
      expect(
        getContrastRatio(colors[role], colors.surface),
      ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );

  test.each(Object.values(CATEGORY_COLOURS))(
    'category colour %s has graphic contrast on its tile',
    colour => {
      const {foreground, background} = getTintColors(colour, theme);
      expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    },
  );
});

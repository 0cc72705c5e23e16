import type {FillProps, StrokeProps} from 'react-native-svg';

import type {ThemeColors} from '../../../themes/palettes';

export type MarkKind = 'expected' | 'saved' | 'logged' | 'block';

export const LOGGED_POINT_RADIUS = 5;
export const BLOCK_MARK_HEIGHT = 7;

/** Shared by the chart and its legend. */
export function getMarkStyles(
  colors: ThemeColors,
): Record<MarkKind, FillProps & StrokeProps> {
  return {
    expected: {
      fill: 'none',
      stroke: colors.chartLine,
      strokeWidth: 3,
      strokeLinecap: 'round',
    },
    saved: {
      fill: 'none',
      stroke: colors.textSecondary,
      strokeWidth: 1.5,
      strokeDasharray: '4 4',
    },
    logged: {fill: colors.text, stroke: colors.surface, strokeWidth: 2},
    block: {fill: colors.reliever},
  };
}

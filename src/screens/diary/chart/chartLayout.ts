import type {DaySummary} from '../../../guidance';
import {MINUTES_PER_HOUR} from '../../../utils/dates';

export const PLOT_HEIGHT = 112;

/**
 * The fixed padding that chart-kit puts around a plot whose labels are empty.
 * It has no option for it; a test checks that the two plots stay aligned.
 */
const BAR_CHART_PADDING = {top: 18, right: 14, bottom: 34, left: 10};
const LINE_CHART_PADDING = {top: 16, right: 18, bottom: 12, left: 10};

interface ChartFrame {
  top: number;
  left: number;
  width: number;
  height: number;
}

function getFrame(
  {top, right, bottom, left}: typeof BAR_CHART_PADDING,
  plotLeft: number,
  plotWidth: number,
): ChartFrame {
  return {
    top: -top,
    left: plotLeft - left,
    width: plotWidth + left + right,
    height: PLOT_HEIGHT + top + bottom,
  };
}

export function getBarChartFrame(plotWidth: number): ChartFrame {
  return getFrame(BAR_CHART_PADDING, 0, plotWidth);
}

/** The line runs from the centre of the first day's slot to that of the last. */
export function getLineChartFrame(
  plotWidth: number,
  dayCount: number,
): ChartFrame {
  const slotWidth = plotWidth / dayCount;
  return getFrame(LINE_CHART_PADDING, slotWidth / 2, plotWidth - slotWidth);
}

/** Returns the top of the minutes axis: a whole number of hours, at least one. */
export function getMinutesAxisMax(days: readonly DaySummary[]): number {
  const highest = Math.max(1, ...days.map(day => day.activeMinutes ?? 0));
  return Math.ceil(highest / MINUTES_PER_HOUR) * MINUTES_PER_HOUR;
}

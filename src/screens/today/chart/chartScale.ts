import range from 'lodash/range';

import {MAX_PAIN_LEVEL} from '../../../constants/limits';
import {MINUTES_PER_HOUR} from '../../../utils/dates';

export const CHART_HEIGHT = 146;
export const PLOT_LEFT = 24;
export const PLOT_TOP = 20;
export const PLOT_BOTTOM = 112;

const PLOT_RIGHT_MARGIN = 6;
const DEFAULT_START_MINUTE = 7 * MINUTES_PER_HOUR;
const DEFAULT_END_MINUTE = 21 * MINUTES_PER_HOUR;
const TICK_STEP_HOURS = [4, 6, 8];
const LARGEST_TICK_STEP_HOURS = 12;
const MIN_TICK_SPACING = 62;

export interface ChartScale {
  startMinute: number;
  endMinute: number;
  plotRight: number;
}

/** Covers the waking day, extended by whole hours to include `visibleMinutes`. */
export function createChartScale(
  width: number,
  visibleMinutes: readonly number[],
): ChartScale {
  const earliest = Math.min(DEFAULT_START_MINUTE, ...visibleMinutes);
  const latest = Math.max(DEFAULT_END_MINUTE, ...visibleMinutes);
  return {
    startMinute: Math.floor(earliest / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
    endMinute: Math.ceil(latest / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
    plotRight: width - PLOT_RIGHT_MARGIN,
  };
}

export function getX(
  {startMinute, endMinute, plotRight}: ChartScale,
  minuteOfDay: number,
): number {
  const fraction = (minuteOfDay - startMinute) / (endMinute - startMinute);
  return PLOT_LEFT + fraction * (plotRight - PLOT_LEFT);
}

export function getY(level: number): number {
  return PLOT_BOTTOM - (level / MAX_PAIN_LEVEL) * (PLOT_BOTTOM - PLOT_TOP);
}

/** Returns the minutes of the time labels, spaced so that no two overlap. */
export function listTickMinutes(scale: ChartScale): number[] {
  const hourWidth = getX(scale, MINUTES_PER_HOUR) - getX(scale, 0);
  const stepHours =
    TICK_STEP_HOURS.find(hours => hours * hourWidth >= MIN_TICK_SPACING) ??
    LARGEST_TICK_STEP_HOURS;
  const step = stepHours * MINUTES_PER_HOUR;
  const firstTick = Math.ceil(scale.startMinute / step) * step;
  return range(firstTick, scale.endMinute, step);
}

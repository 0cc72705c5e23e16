import mean from 'lodash/mean';

import {type DiaryDay, isLoggedDay} from '../days';
import {reachesThreshold} from '../statistics';

export const HARD_DAY_PAIN_LEVEL = 7;
const MIN_PAIN_CHANGE = 0.5;
const MIN_ACTIVITY_CHANGE_RATIO = 0.1;
const MIN_ACTIVITY_CHANGE_MINUTES = 5;
export const MIN_COMPARABLE_DAY_COUNT = 3;

export interface Statistic {
  /** The days that have a value. */
  dayCount: number;
  mean: number;
  lowest: number;
  highest: number;
}

export interface PeriodStatistics {
  loggedDayCount: number;
  /** Days with a pain entry of 7 or more. */
  hardDayCount: number;
  /** `mean` is over daily means; `lowest` and `highest` are single entries. */
  pain: Statistic | null;
  activeMinutes: Statistic | null;
}

export type Trend = 'higher' | 'lower' | 'unchanged' | 'unknown';

export interface Trends {
  pain: Trend;
  activity: Trend;
}

function createStatistic(
  dailyValues: readonly (number | null)[],
  entryValues?: readonly number[],
): Statistic | null {
  const values = dailyValues.filter(value => value !== null);
  if (values.length === 0) {
    return null;
  }
  return {
    dayCount: values.length,
    mean: mean(values),
    lowest: Math.min(...(entryValues ?? values)),
    highest: Math.max(...(entryValues ?? values)),
  };
}

/** The unfinished day `today` would lower the active minutes, so they leave it out. */
export function computePeriodStatistics(
  days: readonly DiaryDay[],
  today: string,
): PeriodStatistics {
  return {
    loggedDayCount: days.filter(isLoggedDay).length,
    hardDayCount: days.filter(day =>
      day.painEntries.some(entry => entry.level >= HARD_DAY_PAIN_LEVEL),
    ).length,
    pain: createStatistic(
      days.map(day => day.meanPain),
      days.flatMap(day => day.painEntries.map(entry => entry.level)),
    ),
    activeMinutes: createStatistic(
      days.filter(day => day.date < today).map(day => day.activeMinutes),
    ),
  };
}

function getTrend(
  current: Statistic | null,
  previous: Statistic | null,
  minChange: number,
): Trend {
  if (
    !current ||
    !previous ||
    Math.min(current.dayCount, previous.dayCount) < MIN_COMPARABLE_DAY_COUNT
  ) {
    return 'unknown';
  }
  const change = current.mean - previous.mean;
  if (!reachesThreshold(Math.abs(change), minChange)) {
    return 'unchanged';
  }
  return change > 0 ? 'higher' : 'lower';
}

export function comparePeriods(
  current: PeriodStatistics,
  previous: PeriodStatistics,
): Trends {
  const minActivityChange = Math.max(
    MIN_ACTIVITY_CHANGE_MINUTES,
    MIN_ACTIVITY_CHANGE_RATIO * (previous.activeMinutes?.mean ?? 0),
  );
  return {
    pain: getTrend(current.pain, previous.pain, MIN_PAIN_CHANGE),
    activity: getTrend(
      current.activeMinutes,
      previous.activeMinutes,
      minActivityChange,
    ),
  };
}

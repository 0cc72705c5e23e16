import {BASELINE_DAY_COUNT} from '../constants/limits';
import type {Diary} from '../types/records';
import {type DiaryDay, findLoggedDay, listLoggedDays} from './days';
import {getMean, reachesThreshold} from './statistics';

const ACTIVITY_FLOOR_RATIO = 0.9;

export interface BaselineProgress {
  dayCount: number;
  isComplete: boolean;
}

export interface MissingEntries {
  needsActivity: boolean;
  needsPain: boolean;
}

/** Returns the first 7 days that have both an activity entry and a pain entry. */
export function listBaselineDays(diary: Diary): DiaryDay[] {
  return listLoggedDays(diary)
    .filter(day => day.activityEntries.length > 0 && day.painEntries.length > 0)
    .slice(0, BASELINE_DAY_COUNT);
}

export function listBaselineDates(diary: Diary): string[] {
  return listBaselineDays(diary).map(day => day.date);
}

export function getBaselineProgress(diary: Diary): BaselineProgress {
  const dayCount = listBaselineDays(diary).length;
  return {dayCount, isComplete: dayCount === BASELINE_DAY_COUNT};
}

/** Returns what `date` lacks in order to count toward the baseline. */
export function getMissingEntries(diary: Diary, date: string): MissingEntries {
  const day = findLoggedDay(diary, date);
  return {
    needsActivity: !day?.activityEntries.length,
    needsPain: !day?.painEntries.length,
  };
}

/** Returns the mean active minutes of the baseline days, or 0 without any. */
export function getBaselineMean(diary: Diary): number {
  return getMean(listBaselineDays(diary).map(day => day.activeMinutes)) ?? 0;
}

/** Returns the fewest whole minutes that reach 90% of `baselineMean`. */
export function getActivityFloor(baselineMean: number): number {
  const exactFloor = baselineMean * ACTIVITY_FLOOR_RATIO;
  const wholeMinutes = Math.floor(exactFloor);
  return reachesThreshold(wholeMinutes, exactFloor)
    ? wholeMinutes
    : wholeMinutes + 1;
}

/** True from the last baseline day until the first logged day after it, inclusive. */
export function isFirstDayAfterBaseline(diary: Diary, date: string): boolean {
  const lastDate: string | undefined =
    listBaselineDates(diary)[BASELINE_DAY_COUNT - 1];
  return (
    lastDate !== undefined &&
    !listLoggedDays(diary).some(day => day.date > lastDate && day.date < date)
  );
}

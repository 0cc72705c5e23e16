import {BASELINE_DAY_COUNT} from '../../constants/limits';
import type {Diary} from '../../types/records';
import {countDaysBetween, DAYS_PER_WEEK} from '../../utils/dates';
import {listBaselineDays} from '../baseline';
import {listCalendarDays} from '../days';
import {
  computePeriodStatistics,
  MIN_COMPARABLE_DAY_COUNT,
  type PeriodStatistics,
} from './periodStatistics';

export const PROGRAMME_WEEK_COUNT = 12;

export interface ProgrammeProgress {
  /** Counted from the first baseline day; continues past 12. */
  weekNumber: number;
  baseline: PeriodStatistics;
  /** The last 7 days without baseline days; null with fewer than 3 logged. */
  recent: PeriodStatistics | null;
}

/** Returns null until the baseline has its first day. */
export function getProgrammeProgress(
  diary: Diary,
  today: string,
): ProgrammeProgress | null {
  const baselineDays = listBaselineDays(diary);
  if (baselineDays.length === 0) {
    return null;
  }
  // After travel to the west, the first baseline day can be later than `today`.
  const elapsedDayCount = Math.max(
    0,
    countDaysBetween(baselineDays[0].date, today),
  );
  const baselineEndDate = baselineDays[BASELINE_DAY_COUNT - 1]?.date ?? today;
  const recent = computePeriodStatistics(
    listCalendarDays(diary, today, DAYS_PER_WEEK).filter(
      day => day.date > baselineEndDate,
    ),
    today,
  );
  return {
    weekNumber: Math.floor(elapsedDayCount / DAYS_PER_WEEK) + 1,
    baseline: computePeriodStatistics(baselineDays, today),
    recent: recent.loggedDayCount >= MIN_COMPARABLE_DAY_COUNT ? recent : null,
  };
}

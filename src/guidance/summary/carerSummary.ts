import sortBy from 'lodash/sortBy';

import type {Diary, Goal} from '../../types/records';
import {type DiaryDay, listCalendarDays} from '../days';
import {omitTombstones, sumCategoryMinutes} from '../records';
import {
  comparePeriods,
  computePeriodStatistics,
  type PeriodStatistics,
  type Trends,
} from './periodStatistics';

const HARDEST_DAY_RATIO = 1 / 3;
const MAX_NOTE_COUNT = 3;

export interface GoalProgress {
  goal: Goal;
  /** Null for a goal without a category, which entries cannot measure. */
  reachedDayCount: number | null;
}

export interface HardDayNote {
  date: string;
  highestLevel: number;
  note: string;
}

export interface CarerSummary {
  days: DiaryDay[];
  current: PeriodStatistics;
  previous: PeriodStatistics;
  trends: Trends;
  goals: GoalProgress[];
  exerciseCount: number;
  notes: HardDayNote[];
}

/** A goal without target minutes is reached by any entry in its category. */
function countReachedDays(
  days: readonly DiaryDay[],
  {categoryId, targetMinutesPerDay}: Goal,
): number | null {
  if (!categoryId) {
    return null;
  }
  return days.filter(
    day =>
      sumCategoryMinutes(day.activityEntries, categoryId) >=
      (targetMinutesPerDay ?? 1),
  ).length;
}

function getHighestLevel(day: DiaryDay): number {
  return Math.max(...day.painEntries.map(entry => entry.level));
}

/** Prefers the note of the highest pain entry, then that of an activity. */
function findNote({
  painEntries,
  activityEntries,
}: DiaryDay): string | undefined {
  return [
    ...sortBy(painEntries, entry => -entry.level, 'at'),
    ...sortBy(activityEntries, 'start'),
  ]
    .map(entry => entry.note?.trim())
    .find(Boolean);
}

/** Returns up to 3 notes from the hardest third of the rated days, oldest first. */
function listHardDayNotes(days: readonly DiaryDay[]): HardDayNote[] {
  const ratedDays = days.filter(day => day.painEntries.length > 0);
  const notes = sortBy(ratedDays, getHighestLevel, 'meanPain')
    .reverse()
    .slice(0, Math.ceil(ratedDays.length * HARDEST_DAY_RATIO))
    .flatMap(day => {
      const note = findNote(day);
      return note
        ? {date: day.date, highestLevel: getHighestLevel(day), note}
        : [];
    });
  return sortBy(notes.slice(0, MAX_NOTE_COUNT), 'date');
}

/** Compares the `dayCount` days ending `today` with the `dayCount` days before. */
export function buildCarerSummary(
  diary: Diary,
  today: string,
  dayCount: number,
): CarerSummary {
  const allDays = listCalendarDays(diary, today, 2 * dayCount);
  const days = allDays.slice(dayCount);
  const current = computePeriodStatistics(days, today);
  const previous = computePeriodStatistics(allDays.slice(0, dayCount), today);
  return {
    days,
    current,
    previous,
    trends: comparePeriods(current, previous),
    goals: sortBy(omitTombstones(diary.goals), 'order').map(goal => ({
      goal,
      reachedDayCount: countReachedDays(days, goal),
    })),
    exerciseCount: days
      .flatMap(day => day.activityEntries)
      .filter(entry => entry.source === 'exercise').length,
    notes: listHardDayNotes(days),
  };
}

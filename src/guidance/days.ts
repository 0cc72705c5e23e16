import groupBy from 'lodash/groupBy';
import union from 'lodash/union';

import type {ActivityEntry, Diary, PainEntry} from '../types/records';
import {listDates} from '../utils/dates';
import {getEntryDate} from '../utils/entryTime';
import {omitTombstones, sumActiveMinutes} from './records';
import {getMean} from './statistics';

export interface DaySummary {
  date: string;
  /** Null when the day has no pain entry. */
  meanPain: number | null;
  /** Null when the day has no activity entry; 0 when it has only rest. */
  activeMinutes: number | null;
}

export interface DiaryDay extends DaySummary {
  activityEntries: ActivityEntry[];
  painEntries: PainEntry[];
}

export function isLoggedDay({meanPain, activeMinutes}: DaySummary): boolean {
  return meanPain !== null || activeMinutes !== null;
}

/** Returns the local days that have at least one entry, oldest first. */
export function listLoggedDays(diary: Diary): DiaryDay[] {
  const activityEntriesByDate = groupBy(
    omitTombstones(diary.activityEntries),
    getEntryDate,
  );
  const painEntriesByDate = groupBy(
    omitTombstones(diary.painEntries),
    getEntryDate,
  );
  const dates = union(
    Object.keys(activityEntriesByDate),
    Object.keys(painEntriesByDate),
  ).sort();

  return dates.map(date => {
    const activityEntries = activityEntriesByDate[date] ?? [];
    const painEntries = painEntriesByDate[date] ?? [];
    return {
      date,
      activityEntries,
      painEntries,
      meanPain: getMean(painEntries.map(entry => entry.level)),
      activeMinutes:
        activityEntries.length === 0
          ? null
          : sumActiveMinutes(activityEntries, diary.categories),
    };
  });
}

/** Returns `dayCount` consecutive days ending at `endDate`, unlogged ones included. */
export function listCalendarDays(
  diary: Diary,
  endDate: string,
  dayCount: number,
): DiaryDay[] {
  const daysByDate = new Map(listLoggedDays(diary).map(day => [day.date, day]));
  return listDates(endDate, dayCount).map(
    date =>
      daysByDate.get(date) ?? {
        date,
        activityEntries: [],
        painEntries: [],
        meanPain: null,
        activeMinutes: null,
      },
  );
}

export function findLoggedDay(
  diary: Diary,
  date: string,
): DiaryDay | undefined {
  return listLoggedDays(diary).find(day => day.date === date);
}

export function summarizeDays(
  diary: Diary,
  endDate: string,
  dayCount: number,
): DaySummary[] {
  return listCalendarDays(diary, endDate, dayCount).map(
    ({date, meanPain, activeMinutes}) => ({date, meanPain, activeMinutes}),
  );
}

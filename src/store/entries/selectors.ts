import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import {getMonth} from '../../sync/partitions';
import type {Partition, Partitions} from '../../sync/replica';
import type {
  ActivityEntry,
  Diary,
  PainEntry,
  RecordByCollection,
} from '../../types/records';
import {getEntryTimestamp} from '../../utils/entryTime';
import {
  listLiveRecords,
  selectActivityPartitions,
  selectCategories,
  selectGoals,
  selectPainPartitions,
  selectPartitions,
} from '../records/selectors';
import type {RootState} from '../types';
import {groupEntriesByDate, listLoggedDates} from './groupEntriesByDate';
import {selectGuidanceMonths} from './guidanceMonths';

const MIN_DATE = '0000-01-01';
export const MAX_DATE = '9999-12-31';

type Entry = ActivityEntry | PainEntry;
type EntryCollectionName = 'activityEntries' | 'painEntries';

export interface DayEntries {
  activityEntries: ActivityEntry[];
  painEntries: PainEntry[];
  isLoaded: boolean;
}

export interface LoggedDates {
  /** Newest first. */
  dates: string[];
  hasMore: boolean;
  /** The next month is needed but has not been read from storage yet. */
  isLoading: boolean;
}

export interface DiaryRange {
  diary: Diary;
  isLoaded: boolean;
}

function listDayEntries<Item extends Entry>(
  partition: Partition<Item> | null,
  date: string,
): Item[] {
  return sortBy(groupEntriesByDate(partition)[date], entry =>
    Date.parse(getEntryTimestamp(entry)),
  );
}

export const selectDayEntries = createSelector(
  [
    (state: RootState, date: string) =>
      selectActivityPartitions(state)[getMonth(date)],
    (state: RootState, date: string) =>
      selectPainPartitions(state)[getMonth(date)],
    (_state: RootState, date: string) => date,
  ],
  (activities, pain, date): DayEntries => ({
    activityEntries: listDayEntries(activities, date),
    painEntries: listDayEntries(pain, date),
    isLoaded: activities !== null && pain !== null,
  }),
);

/** Adds whole months, backwards from `endDate`, until there are `minimumCount` dates. */
export const selectLoggedDates = createSelector(
  [
    selectActivityPartitions,
    selectPainPartitions,
    (_state: RootState, minimumCount: number) => minimumCount,
    (_state: RootState, _minimumCount: number, endDate: string) => endDate,
  ],
  (activities, pain, minimumCount, endDate): LoggedDates => {
    const months = union(Object.keys(activities), Object.keys(pain)).filter(
      month => month <= getMonth(endDate),
    );
    const dates: string[] = [];
    for (const month of months.sort().reverse()) {
      const hasMinimumCount = dates.length >= minimumCount;
      if (
        hasMinimumCount ||
        activities[month] === null ||
        pain[month] === null
      ) {
        return {dates, hasMore: true, isLoading: !hasMinimumCount};
      }
      const monthDates = union(
        listLoggedDates(activities[month]),
        listLoggedDates(pain[month]),
      );
      dates.push(
        ...monthDates
          .filter(date => date <= endDate)
          .sort()
          .reverse(),
      );
    }
    return {dates, hasMore: false, isLoading: false};
  },
);

// The partitions are separate arguments, so the result keeps its identity
// while other months change or load.
const concatenateEntries = weakMapMemoize(
  <Item extends Entry>(...partitions: (Partition<Item> | null)[]): Item[] =>
    partitions.flatMap(partition => listLiveRecords(partition)),
);

function selectGuidanceEntries<Name extends EntryCollectionName>(
  state: RootState,
  collection: Name,
): RecordByCollection[Name][] {
  const partitions = selectPartitions(state, collection);
  const months = selectGuidanceMonths(state)[collection];
  return concatenateEntries(...months.map(month => partitions[month]));
}

/** Gives the same guidance for today as the whole history does. */
export const selectGuidanceDiary = createSelector(
  [
    selectCategories,
    selectGoals,
    (state: RootState) => selectGuidanceEntries(state, 'activityEntries'),
    (state: RootState) => selectGuidanceEntries(state, 'painEntries'),
  ],
  (categories, goals, activityEntries, painEntries): Diary => ({
    categories,
    goals,
    activityEntries,
    painEntries,
  }),
);

const filterEntriesByDate = weakMapMemoize(
  <Item extends Entry>(
    startDate: string,
    endDate: string,
    ...partitions: (Partition<Item> | null)[]
  ) => ({
    entries: partitions
      .flatMap(partition => Object.entries(groupEntriesByDate(partition)))
      .filter(([date]) => date >= startDate && date <= endDate)
      .flatMap(([, entries]) => entries),
    isLoaded: !partitions.includes(null),
  }),
);

function getEntryRange<Item extends Entry>(
  partitions: Partitions<Item>,
  startDate: string,
  endDate: string,
): {entries: Item[]; isLoaded: boolean} {
  const [startMonth, endMonth] = [getMonth(startDate), getMonth(endDate)];
  const months = Object.keys(partitions).filter(
    month => month >= startMonth && month <= endMonth,
  );
  return filterEntriesByDate(
    startDate,
    endDate,
    ...months.map(month => partitions[month]),
  );
}

/** Both dates are inclusive. */
export const selectDiaryRange = createSelector(
  [
    selectCategories,
    selectGoals,
    (state: RootState, startDate: string, endDate: string) =>
      getEntryRange(selectActivityPartitions(state), startDate, endDate),
    (state: RootState, startDate: string, endDate: string) =>
      getEntryRange(selectPainPartitions(state), startDate, endDate),
  ],
  (categories, goals, activities, pain): DiaryRange => ({
    diary: {
      categories,
      goals,
      activityEntries: activities.entries,
      painEntries: pain.entries,
    },
    isLoaded: activities.isLoaded && pain.isLoaded,
  }),
);

export function selectFullDiary(state: RootState): DiaryRange {
  return selectDiaryRange(state, MIN_DATE, MAX_DATE);
}

import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import {findRecord, getMonth, UNDATED_PARTITION} from '../../sync/partitions';
import type {Partition, Partitions} from '../../sync/replica';
import type {
  ActivityEntry,
  Category,
  CollectionName,
  PainEntry,
  Plan,
  RecordByCollection,
  SyncedRecord,
} from '../../types/records';
import type {RootState} from '../types';

const EMPTY_PARTITION: Partition<never> = {};

/** Omits tombstones. A missing or unloaded partition has no records. */
export const listLiveRecords = weakMapMemoize(
  <Item extends SyncedRecord>(partition: Partition<Item> | null): Item[] =>
    Object.values(partition ?? EMPTY_PARTITION).filter(
      record => !record.deleted,
    ),
);

export function selectPartitions<Name extends CollectionName>(
  state: RootState,
  collection: Name,
): Partitions<RecordByCollection[Name]> {
  return state.replica.collections[collection].partitions;
}

export function selectActivityPartitions(
  state: RootState,
): Partitions<ActivityEntry> {
  return selectPartitions(state, 'activityEntries');
}

export function selectPainPartitions(state: RootState): Partitions<PainEntry> {
  return selectPartitions(state, 'painEntries');
}

function selectUndatedRecords<Name extends CollectionName>(
  state: RootState,
  collection: Name,
): RecordByCollection[Name][] {
  return listLiveRecords(
    selectPartitions(state, collection)[UNDATED_PARTITION],
  );
}

/** Also returns a tombstone. Searches the loaded months only. */
export function selectRecord<Name extends CollectionName>(
  state: RootState,
  collection: Name,
  id: string,
): RecordByCollection[Name] | undefined {
  return findRecord(selectPartitions(state, collection), id);
}

/** Includes archived categories. */
export const selectCategories = createSelector(
  [(state: RootState) => selectUndatedRecords(state, 'categories')],
  categories => sortBy(categories, ({name}) => name.toLowerCase(), 'id'),
);

export const selectActiveCategories = createSelector(
  [selectCategories],
  categories => categories.filter(category => !category.archived),
);

/** Includes tombstones, which older plans and unsynced entries can refer to. */
export function selectCategoriesById(
  state: RootState,
): Partial<Partition<Category>> {
  return (
    selectPartitions(state, 'categories')[UNDATED_PARTITION] ?? EMPTY_PARTITION
  );
}

// The id breaks ties in the same way on every device.
export const selectGoals = createSelector(
  [(state: RootState) => selectUndatedRecords(state, 'goals')],
  goals => sortBy(goals, 'order', 'id'),
);

export const selectReminders = createSelector(
  [(state: RootState) => selectUndatedRecords(state, 'reminders')],
  reminders => sortBy(reminders, 'time', 'id'),
);

export function selectPlan(state: RootState, date: string): Plan | undefined {
  const partition = selectPartitions(state, 'plans')[getMonth(date)];
  return listLiveRecords(partition).find(plan => plan.date === date);
}

export const selectLoadedPlans = createSelector(
  [(state: RootState) => selectPartitions(state, 'plans')],
  partitions =>
    Object.values(partitions).flatMap(partition => listLiveRecords(partition)),
);

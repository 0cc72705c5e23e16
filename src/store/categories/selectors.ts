import {weakMapMemoize} from '@reduxjs/toolkit';

import type {Partition} from '../../sync/replica';
import type {ActivityEntry} from '../../types/records';
import {selectToday} from '../clock/clockSlice';
import {
  listLiveRecords,
  selectGoals,
  selectPartitions,
  selectPlan,
} from '../records/selectors';
import type {RootState} from '../types';

const getCategoryIds = weakMapMemoize(
  (partition: Partition<ActivityEntry>) =>
    new Set(listLiveRecords(partition).map(entry => entry.categoryId)),
);

/** A month that is not loaded yet counts as a use, so a category with entries is never deletable. */
export function selectIsCategoryInUse(
  state: RootState,
  categoryId: string,
): boolean {
  const blocks = selectPlan(state, selectToday(state))?.blocks ?? [];
  return (
    [...selectGoals(state), ...blocks].some(
      item => item.categoryId === categoryId,
    ) ||
    Object.values(selectPartitions(state, 'activityEntries')).some(
      partition =>
        partition === null || getCategoryIds(partition).has(categoryId),
    )
  );
}

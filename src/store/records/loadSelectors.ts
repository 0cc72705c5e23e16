import orderBy from 'lodash/orderBy';

import {getMonth, UNDATED_PARTITION} from '../../sync/partitions';
import {COLLECTION_NAMES} from '../../sync/replica';
import type {CollectionName} from '../../types/records';
import {selectToday} from '../clock/clockSlice';
import {selectGuidanceMonths} from '../entries/guidanceMonths';
import type {RootState} from '../types';
import type {PartitionAddress} from './replicaSlice';
import {selectPartitions} from './selectors';

/** Covers today's plan and the previous one, which may still need closing. */
const LAUNCH_PLAN_MONTH_COUNT = 2;

export function filterUnloadedPartitions(
  state: RootState,
  collection: CollectionName,
  names: readonly string[],
): PartitionAddress[] {
  const partitions = selectPartitions(state, collection);
  return names
    .filter(name => partitions[name] === null)
    .map(name => ({collection, name}));
}

/** Newest first. */
export function selectUnloadedPartitions(state: RootState): PartitionAddress[] {
  const addresses = COLLECTION_NAMES.flatMap(name =>
    filterUnloadedPartitions(
      state,
      name,
      Object.keys(selectPartitions(state, name)),
    ),
  );
  return orderBy(addresses, 'name', 'desc');
}

/** What Today still needs. Loading a sparse month can add the next one to the result. */
export function selectUnloadedLaunchPartitions(
  state: RootState,
): PartitionAddress[] {
  const currentMonth = getMonth(selectToday(state));
  const namesByCollection: Record<CollectionName, string[]> = {
    categories: [UNDATED_PARTITION],
    goals: [UNDATED_PARTITION],
    reminders: [UNDATED_PARTITION],
    plans: Object.keys(selectPartitions(state, 'plans'))
      .filter(month => month <= currentMonth)
      .sort()
      .slice(-LAUNCH_PLAN_MONTH_COUNT),
    ...selectGuidanceMonths(state),
  };
  return COLLECTION_NAMES.flatMap(name =>
    filterUnloadedPartitions(state, name, namesByCollection[name]),
  );
}

import {weakMapMemoize} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';

import type {Partition} from '../../sync/replica';
import type {ActivityEntry, PainEntry} from '../../types/records';
import {getEntryDate} from '../../utils/entryTime';
import {listLiveRecords} from '../records/selectors';

/** Memoised per partition, so a save regroups one month. */
export const groupEntriesByDate = weakMapMemoize(
  <Entry extends ActivityEntry | PainEntry>(
    partition: Partition<Entry> | null,
  ): Record<string, Entry[]> =>
    groupBy(listLiveRecords(partition), getEntryDate),
);

/** In no particular order. */
export function listLoggedDates(
  partition: Partition<ActivityEntry | PainEntry> | null,
): string[] {
  return Object.keys(groupEntriesByDate(partition));
}

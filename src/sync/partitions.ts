import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';

import type {SyncedRecord} from '../types/records';
import {getEntryDate} from '../utils/entryTime';
import type {Partitions} from './replica';

/** The only partition of goals, categories and reminders. */
export const UNDATED_PARTITION = 'all';

/** Converts `YYYY-MM-DD` to `YYYY-MM`. */
export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

/** Entries and plans are partitioned by the month of their local date. */
export function getPartitionName(record: SyncedRecord): string {
  if ('utcOffsetMin' in record) {
    return getMonth(getEntryDate(record));
  }
  return 'date' in record ? getMonth(record.date) : UNDATED_PARTITION;
}

/** Searches the loaded partitions. */
export function findRecord<Item>(
  partitions: Partitions<Item>,
  id: string,
): Item | undefined {
  return Object.values(partitions).find(partition => partition?.[id])?.[id];
}

/**
 * Inserts or replaces `records`, moving those whose month changed. Unchanged
 * partitions keep their identity, which is how persistence skips them.
 */
export function putRecords<Item extends SyncedRecord>(
  partitions: Partitions<Item>,
  records: readonly Item[],
): Partitions<Item> {
  const copies: Record<string, Record<string, Item>> = {};
  const getCopy = (name: string) => (copies[name] ??= {...partitions[name]});
  const names = Object.keys(partitions);

  for (const record of records) {
    const targetName = getPartitionName(record);
    if (partitions[targetName] === null) {
      throw new Error(`Partition ${targetName} must be loaded before a write`);
    }
    for (const name of names) {
      if (name !== targetName && partitions[name]?.[record.id]) {
        delete getCopy(name)[record.id];
      }
    }
    if (!isEqual(partitions[targetName]?.[record.id], record)) {
      getCopy(targetName)[record.id] = record;
    }
  }
  return isEmpty(copies) ? partitions : {...partitions, ...copies};
}

/** Removes a record without leaving a tombstone. */
export function removeRecord<Item>(
  partitions: Partitions<Item>,
  id: string,
): Partitions<Item> {
  return mapValues(partitions, partition =>
    partition?.[id] ? omit(partition, id) : partition,
  );
}

import omit from 'lodash/omit';
import takeWhile from 'lodash/takeWhile';

import {
  GENERATED_UPDATED_AT,
  MAX_PUSH_BYTES,
  MAX_PUSH_RECORD_COUNT,
} from '../constants/sync';
import type {RecordSet, SyncedRecord} from '../types/records';
import {findRecord, putRecords, removeRecord} from './partitions';
import {createRecordSet, type Collection, type Collections} from './replica';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/**
 * Decides a change's `updatedAt`, and so its precedence between devices.
 * - `user`: now, and always later than the previous version.
 * - `automatic`: 1 ms after the previous version, so a user's edit elsewhere wins.
 * - `generated`: the epoch; skipped if the record exists, even as a tombstone.
 */
export type ChangeOrigin = 'user' | 'automatic' | 'generated';

function getNextUpdatedAt(
  previous: SyncedRecord | undefined,
  origin: ChangeOrigin,
  now: Date,
): string {
  const earliestMs = previous
    ? Date.parse(previous.updatedAt) + 1
    : Date.parse(GENERATED_UPDATED_AT);
  return new Date(
    origin === 'user' ? Math.max(now.getTime(), earliestMs) : earliestMs,
  ).toISOString();
}

/** Stores local changes with a new `updatedAt` and marks them as pending. */
export function enqueueRecords<Item extends SyncedRecord>(
  collection: Collection<Item>,
  records: readonly Item[],
  origin: ChangeOrigin,
  now: Date,
): Collection<Item> {
  if (records.length === 0) {
    return collection;
  }
  const queue = {...collection.queue};
  const versions: Item[] = [];
  for (const record of records) {
    const item = queue[record.id];
    const previous =
      item?.record ?? findRecord(collection.partitions, record.id);
    if (previous && origin === 'generated') {
      continue;
    }
    const version = {
      ...record,
      updatedAt: getNextUpdatedAt(previous, origin, now),
    };
    const serverRecord = item ? item.serverRecord : (previous ?? null);
    queue[record.id] = {record: version, serverRecord, error: null};
    versions.push(version);
  }
  return {partitions: putRecords(collection.partitions, versions), queue};
}

/** Returns as many pending records as fit in one push, or null if none is pending. */
export function createPushBatch(collections: Collections): RecordSet | null {
  let recordCount = 0;
  let byteCount = 0;

  function reserveSpace(record: SyncedRecord): boolean {
    recordCount += 1;
    byteCount += JSON.stringify(record).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    // The first record is always sent: an oversized one must fail, not block the queue.
    return (
      recordCount === 1 ||
      (recordCount <= MAX_PUSH_RECORD_COUNT && byteCount <= MAX_PUSH_BYTES)
    );
  }

  const batch = createRecordSet(name => {
    const pendingRecords = Object.values(collections[name].queue)
      .filter(item => item.error === null)
      .map(item => item.record);
    return takeWhile(pendingRecords, reserveSpace);
  });
  return recordCount > 0 ? batch : null;
}

/** Marks a refused record as pending again. */
export function requeueFailedRecord<Item>(
  collection: Collection<Item>,
  id: string,
): Collection<Item> {
  const item = collection.queue[id];
  return {
    ...collection,
    queue: {...collection.queue, [id]: {...item, error: null}},
  };
}

/** Reverts a refused record to the server's version, or removes it if there is none. */
export function revertFailedRecord<Item extends SyncedRecord>(
  collection: Collection<Item>,
  id: string,
): Collection<Item> {
  const item = collection.queue[id];
  return {
    partitions: item.serverRecord
      ? putRecords(collection.partitions, [item.serverRecord])
      : removeRecord(collection.partitions, id),
    queue: omit(collection.queue, id),
  };
}

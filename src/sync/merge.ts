import type {PushResponse} from '../api/sync/syncService';
import type {RecordSet, SyncedRecord} from '../types/records';
import type {RefusalReason} from '../types/sync';
import {putRecords} from './partitions';
import {createCollections, type Collection, type Collections} from './replica';

interface Refusal {
  record: SyncedRecord;
  error: RefusalReason;
}

/** The server's version wins unless a queued one is strictly newer. */
function mergeRecords<Item extends SyncedRecord>(
  collection: Collection<Item>,
  serverRecords: readonly Item[],
): Collection<Item> {
  if (serverRecords.length === 0) {
    return collection;
  }
  const queue = {...collection.queue};
  const winners: Item[] = [];
  for (const serverRecord of serverRecords) {
    const item = queue[serverRecord.id];
    if (
      item &&
      Date.parse(item.record.updatedAt) > Date.parse(serverRecord.updatedAt)
    ) {
      queue[serverRecord.id] = {...item, serverRecord};
    } else {
      delete queue[serverRecord.id];
      winners.push(serverRecord);
    }
  }
  return {partitions: putRecords(collection.partitions, winners), queue};
}

/** Marks only the version that was sent: an edit made during the push stays pending. */
function markRefused<Item extends SyncedRecord>(
  collection: Collection<Item>,
  refusals: Refusal[],
): Collection<Item> {
  const queue = {...collection.queue};
  for (const {record, error} of refusals) {
    if (queue[record.id]?.record.updatedAt === record.updatedAt) {
      queue[record.id] = {...queue[record.id], error};
    }
  }
  return {...collection, queue};
}

export function mergeServerRecords(
  collections: Collections,
  serverRecords: RecordSet,
): Collections {
  return createCollections(name =>
    mergeRecords(collections[name], serverRecords[name]),
  );
}

export function applyPushResponse(
  collections: Collections,
  batch: RecordSet,
  response: PushResponse,
): Collections {
  const acknowledged = createCollections(name => {
    const results = response.results.filter(
      result => result.collection === name,
    );
    const acceptedRecords = results
      .filter(result => result.status === 'accepted')
      .map(result => batch[name][result.index]);
    const refusals = results.flatMap(({index, error}) =>
      error ? [{record: batch[name][index], error}] : [],
    );
    return markRefused(
      mergeRecords(collections[name], acceptedRecords),
      refusals,
    );
  });
  return mergeServerRecords(acknowledged, response.stored);
}

/** For a push that the server refused as a whole. */
export function markBatchRefused(
  collections: Collections,
  batch: RecordSet,
  error: RefusalReason,
): Collections {
  return createCollections(name =>
    markRefused(
      collections[name],
      batch[name].map(record => ({record, error})),
    ),
  );
}

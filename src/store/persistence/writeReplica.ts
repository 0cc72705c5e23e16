import noop from 'lodash/noop';

import {COLLECTION_NAMES, type Replica} from '../../sync/replica';
import type {KeyValueStorage} from '../../types/adapters';
import {writeObjects} from './jsonStorage';
import {
  CURSOR_KEY,
  getPartitionKeyPrefix,
  getQueueKeyPrefix,
} from './storageKeys';

type ValuesByName = Readonly<Record<string, object | null>>;
type StorageEntry = [key: string, value: object];

function listChangedEntries(
  keyPrefix: string,
  previous: ValuesByName,
  next: ValuesByName,
): StorageEntry[] {
  const entries: StorageEntry[] = [];
  if (next !== previous) {
    for (const name of Object.keys(next)) {
      const value = next[name];
      if (value && value !== previous[name]) {
        entries.push([keyPrefix + name, value]);
      }
    }
  }
  return entries;
}

/** Persists the partitions, queue items and cursor that differ, in one atomic write. */
export async function writeReplica(
  storage: KeyValueStorage,
  previous: Replica,
  next: Replica,
): Promise<void> {
  const entries: StorageEntry[] =
    next.cursor === previous.cursor ? [] : [[CURSOR_KEY, next.cursor]];
  const dequeuedKeys: string[] = [];
  for (const name of COLLECTION_NAMES) {
    const before = previous.collections[name];
    const after = next.collections[name];
    const queuePrefix = getQueueKeyPrefix(name);
    entries.push(
      ...listChangedEntries(
        getPartitionKeyPrefix(name),
        before.partitions,
        after.partitions,
      ),
      ...listChangedEntries(queuePrefix, before.queue, after.queue),
    );
    dequeuedKeys.push(
      ...Object.keys(before.queue)
        .filter(id => !(id in after.queue))
        .map(id => queuePrefix + id),
    );
  }

  // A removal cannot be part of the atomic write, so that write empties the
  // dequeued items. Removing their keys afterwards only reclaims space.
  entries.push(...dequeuedKeys.map((key): StorageEntry => [key, {}]));
  await writeObjects(storage, Object.fromEntries(entries));
  if (dequeuedKeys.length > 0) {
    await storage.removeMany(dequeuedKeys).catch(noop);
  }
}

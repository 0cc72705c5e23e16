import keyBy from 'lodash/keyBy';

import {
  COLLECTION_NAMES,
  EMPTY_REPLICA,
  type Collection,
  type Collections,
  type QueueItem,
  type Replica,
  type SyncCursor,
} from '../../sync/replica';
import type {KeyValueStorage} from '../../types/adapters';
import type {Appearance} from '../../types/appearance';
import type {CollectionName, SyncedRecord} from '../../types/records';
import {AppError, throwStorageError} from '../../utils/errors';
import type {StoredAccount} from '../account/accountSlice';
import {readObjects} from './jsonStorage';
import {
  ACCOUNT_KEY,
  APPEARANCE_KEY,
  CURSOR_KEY,
  getPartitionKeyPrefix,
  getQueueKeyPrefix,
  METADATA_KEY,
  SCHEMA_VERSION,
} from './storageKeys';

interface Snapshot {
  account: StoredAccount;
  appearance: Partial<Appearance>;
  /** Lists every partition, with none of them loaded. */
  replica: Replica;
}

/** The values that a new store starts with. `readSnapshot` requires all of them. */
export function createInitialValues(
  account: StoredAccount,
): Record<string, object> {
  return {
    [METADATA_KEY]: {schemaVersion: SCHEMA_VERSION},
    [ACCOUNT_KEY]: account,
    [APPEARANCE_KEY]: {},
    [CURSOR_KEY]: EMPTY_REPLICA.cursor,
  };
}

async function assertSchemaVersion(storage: KeyValueStorage): Promise<void> {
  const [{schemaVersion}] = await readObjects<{schemaVersion: number}>(
    storage,
    [METADATA_KEY],
  );
  if (schemaVersion !== SCHEMA_VERSION) {
    throw new AppError(
      'storage',
      `schemaVersion is ${schemaVersion}; expected ${SCHEMA_VERSION}`,
    );
  }
}

async function readCollection(
  storage: KeyValueStorage,
  keys: string[],
  name: CollectionName,
): Promise<Collection> {
  const partitionPrefix = getPartitionKeyPrefix(name);
  const queuePrefix = getQueueKeyPrefix(name);
  const partitionNames = keys
    .filter(key => key.startsWith(partitionPrefix))
    .map(key => key.slice(partitionPrefix.length));
  const items = await readObjects<QueueItem<SyncedRecord>>(
    storage,
    keys.filter(key => key.startsWith(queuePrefix)),
  );
  return {
    partitions: Object.fromEntries(partitionNames.map(key => [key, null])),
    // An empty object is a dequeued item whose key was not removed.
    queue: keyBy(
      items.filter(item => 'record' in item),
      item => item.record.id,
    ),
  };
}

/** Reads everything except the partitions' records. Returns null for an empty storage. */
export async function readSnapshot(
  storage: KeyValueStorage,
): Promise<Snapshot | null> {
  const keys = await storage.getAllKeys().catch(throwStorageError);
  if (keys.length === 0) {
    return null;
  }
  await assertSchemaVersion(storage);
  const [[account], [appearance], [cursor], collectionEntries] =
    await Promise.all([
      readObjects<StoredAccount>(storage, [ACCOUNT_KEY]),
      readObjects<Partial<Appearance>>(storage, [APPEARANCE_KEY]),
      readObjects<SyncCursor>(storage, [CURSOR_KEY]),
      Promise.all(
        COLLECTION_NAMES.map(async name => [
          name,
          await readCollection(storage, keys, name),
        ]),
      ),
    ]);
  const collections: Collections = Object.fromEntries(collectionEntries);
  return {account, appearance, replica: {collections, cursor}};
}

/** The device's copy of the user's records. Every function in src/sync treats it as immutable. */
import type {
  CollectionName,
  RecordByCollection,
  RecordSet,
  SyncedRecord,
} from '../types/records';
import type {RefusalReason} from '../types/sync';

/** Records by id, tombstones included. */
export type Partition<Item> = Readonly<Record<string, Item>>;

/** Partitions by name. Null marks one that is in storage but not loaded yet. */
export type Partitions<Item> = Readonly<Record<string, Partition<Item> | null>>;

export interface QueueItem<Item> {
  /** The local version, which the server has not acknowledged. */
  record: Item;
  /** The server's last known version, which a discard restores. */
  serverRecord: Item | null;
  /** Why the server refused `record`; null while it is pending. */
  error: RefusalReason | null;
}

export interface Collection<Item = SyncedRecord> {
  partitions: Partitions<Item>;
  queue: Readonly<Record<string, QueueItem<Item>>>;
}

export type Collections = {
  [Name in CollectionName]: Collection<RecordByCollection[Name]>;
};

export interface SyncCursor {
  /** The server's `nextSince`. */
  since: number;
  /** Null until the first pull has reached its last page. */
  lastSyncedAt: string | null;
}

export interface Replica {
  collections: Collections;
  cursor: SyncCursor;
}

export function createCollections(
  create: <Name extends CollectionName>(
    name: Name,
  ) => Collection<RecordByCollection[Name]>,
): Collections {
  return {
    categories: create('categories'),
    goals: create('goals'),
    activityEntries: create('activityEntries'),
    painEntries: create('painEntries'),
    plans: create('plans'),
    reminders: create('reminders'),
  };
}

/** Calls `list` for categories first, because other records refer to them. */
export function createRecordSet(
  list: <Name extends CollectionName>(
    name: Name,
  ) => readonly RecordByCollection[Name][],
): RecordSet {
  return {
    categories: list('categories'),
    goals: list('goals'),
    activityEntries: list('activityEntries'),
    painEntries: list('painEntries'),
    plans: list('plans'),
    reminders: list('reminders'),
  };
}

export const EMPTY_REPLICA: Replica = {
  collections: createCollections(() => ({partitions: {}, queue: {}})),
  cursor: {since: 0, lastSyncedAt: null},
};

/** Categories come first: the server refuses a record whose category it lacks. */
export const COLLECTION_NAMES = Object.keys(
  EMPTY_REPLICA.collections,
) as CollectionName[];

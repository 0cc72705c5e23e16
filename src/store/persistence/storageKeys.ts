/** The stored format. A change to a key or a value's shape needs a new SCHEMA_VERSION and a migration. */
import type {CollectionName} from '../../types/records';

export const SCHEMA_VERSION = 1;

export const METADATA_KEY = 'metadata';
export const ACCOUNT_KEY = 'account';
export const APPEARANCE_KEY = 'appearance';
export const CURSOR_KEY = 'syncCursor';

export function getPartitionKeyPrefix(collection: CollectionName): string {
  return `records/${collection}/`;
}

/** Each queue item has its own key, so a long offline period creates no large value. */
export function getQueueKeyPrefix(collection: CollectionName): string {
  return `queue/${collection}/`;
}

import {createSelector} from '@reduxjs/toolkit';

import {GENERATED_UPDATED_AT} from '../../constants/sync';
import {
  COLLECTION_NAMES,
  type Collection,
  type Collections,
} from '../../sync/replica';
import type {CollectionName} from '../../types/records';
import type {FailedItem} from '../../types/sync';
import type {ErrorCode} from '../../utils/errors';
import type {RootState} from '../types';

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  errorCode: ErrorCode | null;
  /** The user's changes that the next sync sends. Generated records are not counted. */
  pendingCount: number;
  /** Records that the server refused. */
  failedCount: number;
  /** Pending and failed records, which a sign-out loses. */
  unsentCount: number;
  lastSyncedAt: string | null;
}

function listFailedItems<Name extends CollectionName>(
  collections: Collections,
  collection: Name,
): FailedItem<Name>[] {
  return Object.values(collections[collection].queue).flatMap(
    ({record, error}) => (error ? [{collection, record, error}] : []),
  );
}

const selectCollections = (state: RootState) => state.replica.collections;

export const selectFailedItems = createSelector(
  [selectCollections],
  collections =>
    COLLECTION_NAMES.flatMap(name => listFailedItems(collections, name)),
);

/** An automatic change adds 1 ms, so a record that the user never edited stays in the epoch's year. */
const GENERATED_YEAR = GENERATED_UPDATED_AT.slice(0, 'YYYY'.length);

const selectPendingCount = createSelector(
  [selectCollections],
  collections =>
    Object.values<Collection>(collections)
      .flatMap(({queue}) => Object.values(queue))
      .filter(
        ({record, error}) =>
          !error && !record.updatedAt.startsWith(GENERATED_YEAR),
      ).length,
);

export const selectSyncStatus = createSelector(
  [
    (state: RootState) => state.sync,
    (state: RootState) => state.replica.cursor,
    (state: RootState) => state.app.isOnline,
    (state: RootState) => selectFailedItems(state).length,
    selectPendingCount,
  ],
  (sync, cursor, isOnline, failedCount, pendingCount): SyncStatus => ({
    isOnline,
    isSyncing: sync.isSyncing,
    errorCode: sync.errorCode,
    pendingCount,
    failedCount,
    unsentCount: pendingCount + failedCount,
    lastSyncedAt: cursor.lastSyncedAt,
  }),
);

export function selectIsFirstPullComplete(state: RootState): boolean {
  return state.replica.cursor.lastSyncedAt !== null;
}

export function selectCanSync(state: RootState): boolean {
  return state.app.loadStatus === 'loaded' && state.account.hasSession;
}

export function selectCanSyncAutomatically(state: RootState): boolean {
  return selectCanSync(state) && state.app.isOnline;
}

export function selectIsLiveSyncEnabled(state: RootState): boolean {
  return selectCanSyncAutomatically(state) && state.app.isForeground;
}

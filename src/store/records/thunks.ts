import uniq from 'lodash/uniq';

import {GENERATED_UPDATED_AT} from '../../constants/sync';
import {getPartitionName} from '../../sync/partitions';
import {enqueueRecords, type ChangeOrigin} from '../../sync/queue';
import {
  COLLECTION_NAMES,
  createCollections,
  createRecordSet,
} from '../../sync/replica';
import type {
  CollectionName,
  RecordByCollection,
  RecordDraft,
  RecordDrafts,
  RecordSet,
} from '../../types/records';
import {
  persistReplica,
  readPartitionsIntoStore,
  runSessionWrite,
} from '../persistence/thunks';
import {localChangeSaved} from '../sync/syncSlice';
import type {AppThunk, RootState} from '../types';
import {filterUnloadedPartitions} from './loadSelectors';

function completeDrafts(drafts: RecordDrafts): RecordSet {
  const defaults = {updatedAt: GENERATED_UPDATED_AT, deleted: false};
  return createRecordSet(name =>
    (drafts[name] ?? []).map(
      draft => ({...defaults, ...draft}) as RecordByCollection[typeof name],
    ),
  );
}

/**
 * Saves the drafts that `getDrafts` derives from the latest state; no other
 * write runs in between. Resolves once they are persisted as pending.
 */
export function updateRecords(
  getDrafts: (state: RootState) => RecordDrafts,
  origins: Partial<Record<CollectionName, ChangeOrigin>> = {},
): AppThunk<Promise<void>> {
  return (dispatch, getState, {getNow}) =>
    dispatch(
      runSessionWrite(async () => {
        const records = completeDrafts(getDrafts(getState()));
        const unloadedTargets = COLLECTION_NAMES.flatMap(name =>
          filterUnloadedPartitions(
            getState(),
            name,
            uniq(records[name].map(getPartitionName)),
          ),
        );
        await dispatch(readPartitionsIntoStore(unloadedTargets));

        const previous = getState().replica.collections;
        const collections = createCollections(name =>
          enqueueRecords(
            previous[name],
            records[name],
            origins[name] ?? 'user',
            getNow(),
          ),
        );
        await dispatch(persistReplica({collections}));
        dispatch(localChangeSaved());
      }),
    );
}

export function saveRecords(drafts: RecordDrafts): AppThunk<Promise<void>> {
  return updateRecords(() => drafts);
}

export function saveRecord<Name extends CollectionName>(
  collection: Name,
  draft: RecordDraft<RecordByCollection[Name]>,
): AppThunk<Promise<void>> {
  return saveRecords({[collection]: [draft]});
}

export function deleteRecord<Name extends CollectionName>(
  collection: Name,
  record: RecordDraft<RecordByCollection[Name]>,
): AppThunk<Promise<void>> {
  return saveRecord(collection, {...record, deleted: true});
}

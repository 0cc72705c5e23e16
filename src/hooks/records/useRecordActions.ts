import {useMemo} from 'react';

import {
  deleteRecord,
  saveRecord,
  saveRecords,
} from '../../store/records/thunks';
import type {
  CollectionName,
  RecordByCollection,
  RecordDraft,
  RecordDrafts,
} from '../../types/records';
import {useAppDispatch} from '../useStore';

interface RecordActions {
  /** Resolves once the record is persisted. To undo a change, save the earlier version. */
  saveRecord<Name extends CollectionName>(
    collection: Name,
    draft: RecordDraft<RecordByCollection[Name]>,
  ): Promise<void>;
  /** Saves all of `drafts` or none of them. */
  saveRecords(drafts: RecordDrafts): Promise<void>;
  deleteRecord<Name extends CollectionName>(
    collection: Name,
    record: RecordDraft<RecordByCollection[Name]>,
  ): Promise<void>;
}

export function useRecordActions(): RecordActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      saveRecord: (collection, draft) =>
        dispatch(saveRecord(collection, draft)),
      saveRecords: drafts => dispatch(saveRecords(drafts)),
      deleteRecord: (collection, record) =>
        dispatch(deleteRecord(collection, record)),
    }),
    [dispatch],
  );
}

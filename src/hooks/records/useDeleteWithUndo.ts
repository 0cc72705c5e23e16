import type {SheetWrite} from '../../components/sheet/useSheetSubmission';
import {useUndoToast} from '../../components/toast/useUndoToast';
import type {CollectionName, RecordByCollection} from '../../types/records';
import {useRecordActions} from './useRecordActions';

/** Returns a function that deletes `record`. Its toast shows `message` and can restore the record. */
export function useDeleteWithUndo<Name extends CollectionName>(
  collection: Name,
): (record: RecordByCollection[Name], message: string) => SheetWrite {
  const {saveRecord, deleteRecord} = useRecordActions();
  const showUndoToast = useUndoToast();
  return async (record, message) => {
    await deleteRecord(collection, record);
    return () => showUndoToast(message, () => saveRecord(collection, record));
  };
}

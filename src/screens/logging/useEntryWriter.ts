import {useTranslation} from 'react-i18next';

import type {SheetWrite} from '../../components/sheet/useSheetSubmission';
import {
  type ShowUndoToast,
  useUndoToast,
} from '../../components/toast/useUndoToast';
import {useDeleteWithUndo} from '../../hooks/records/useDeleteWithUndo';
import {useRecordActions} from '../../hooks/records/useRecordActions';
import type {RecordByCollection, RecordDraft} from '../../types/records';

type EntryCollection = 'activityEntries' | 'painEntries';

interface EntryWriter<Entry> {
  /** `showCreatedToast` replaces the default toast of a new entry. */
  saveEntry: (
    draft: RecordDraft<Entry>,
    showCreatedToast?: ShowUndoToast,
  ) => SheetWrite;
  /** Undefined for a new entry. */
  deleteEntry?: () => SheetWrite;
}

export function useEntryWriter<Collection extends EntryCollection>(
  collection: Collection,
  existingEntry: RecordByCollection[Collection] | undefined,
): EntryWriter<RecordByCollection[Collection]> {
  const {t} = useTranslation('logging');
  const {saveRecord, saveRecords, deleteRecord} = useRecordActions();
  const showUndoToast = useUndoToast();
  const deleteWithUndo = useDeleteWithUndo(collection);

  /** Also deletes `previous`, in the same write, if `next` has another id. */
  function replaceEntry(
    previous: RecordDraft<RecordByCollection[Collection]>,
    next: RecordDraft<RecordByCollection[Collection]>,
  ): Promise<void> {
    const tombstones =
      previous.id === next.id ? [] : [{...previous, deleted: true}];
    return saveRecords({[collection]: [next, ...tombstones]});
  }

  if (existingEntry === undefined) {
    const message = t(
      collection === 'painEntries' ? 'pain.created' : 'activity.created',
    );
    return {
      async saveEntry(draft, showCreatedToast = showUndoToast) {
        await saveRecord(collection, draft);
        return () =>
          showCreatedToast(message, () => deleteRecord(collection, draft));
      },
    };
  }

  return {
    async saveEntry(draft) {
      await replaceEntry(existingEntry, draft);
      return () =>
        showUndoToast(t('entry.updated'), () =>
          replaceEntry(draft, existingEntry),
        );
    },
    deleteEntry: () => deleteWithUndo(existingEntry, t('entry.deleted')),
  };
}

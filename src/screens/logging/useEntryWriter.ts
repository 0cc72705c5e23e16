import {useTranslation} from 'react-i18next';

import type {SheetControl} from '../../components/sheet/useSheet';
import {showToast} from '../../components/toast/showToast';
import {useUndoAction} from '../../components/toast/useUndoAction';
import {useRecordActions} from '../../hooks/records/useRecordActions';
import type {RecordByCollection, RecordDraft} from '../../types/records';

type EntryCollection = 'activityEntries' | 'painEntries';
type ShowConfirmation = (message: string, undo: () => Promise<unknown>) => void;

interface EntryWriter<Entry> {
  saveEntry: (
    draft: RecordDraft<Entry>,
    showConfirmation?: ShowConfirmation,
  ) => Promise<void>;
  /** Undefined for a new entry. */
  deleteEntry?: () => Promise<void>;
}

/** A write that succeeds closes `sheet` and offers Undo; one that fails rejects and leaves it open. */
export function useEntryWriter<Collection extends EntryCollection>(
  collection: Collection,
  sheet: SheetControl,
  existingEntry: RecordByCollection[Collection] | undefined,
): EntryWriter<RecordByCollection[Collection]> {
  const {t} = useTranslation('logging');
  const {saveRecord, deleteRecord} = useRecordActions();
  const createUndoAction = useUndoAction();

  const showUndoToast: ShowConfirmation = (message, undo) =>
    showToast({message, actions: [createUndoAction(undo)]});

  async function closeAfterWrite(
    write: Promise<unknown>,
    onClosed: () => void,
  ): Promise<void> {
    await write;
    sheet.close(onClosed);
  }

  if (existingEntry === undefined) {
    const createdMessage = t(
      collection === 'painEntries' ? 'pain.created' : 'activity.created',
    );
    return {
      saveEntry: (draft, showConfirmation = showUndoToast) =>
        closeAfterWrite(saveRecord(collection, draft), () =>
          showConfirmation(createdMessage, () =>
            deleteRecord(collection, draft),
          ),
        ),
    };
  }

  const restoreEntry = (): Promise<unknown> =>
    saveRecord(collection, existingEntry);
  return {
    saveEntry: draft =>
      closeAfterWrite(saveRecord(collection, draft), () =>
        showUndoToast(t('entry.updated'), restoreEntry),
      ),
    deleteEntry: () =>
      closeAfterWrite(deleteRecord(collection, existingEntry), () =>
        showUndoToast(t('entry.deleted'), restoreEntry),
      ),
  };
}

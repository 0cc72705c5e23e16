import {useTranslation} from 'react-i18next';

import {showToast} from '../../components/toast/showToast';
import {useUndoAction} from '../../components/toast/useUndoAction';
import {useRecordActions} from '../../hooks/records/useRecordActions';
import type {Category, RecordDraft} from '../../types/records';

export type CategoryWrite = (draft: RecordDraft<Category>) => Promise<void>;

interface CategoryActions {
  saveCategory: CategoryWrite;
  archiveCategory: CategoryWrite;
  restoreCategory: CategoryWrite;
  deleteCategory: (category: Category) => Promise<void>;
}

/** Each action confirms its write with a toast, or rejects. */
export function useCategoryActions(): CategoryActions {
  const {t} = useTranslation('categories');
  const {saveRecord, deleteRecord} = useRecordActions();
  const createUndoAction = useUndoAction();

  function showUndoToast(
    message: string,
    previous: RecordDraft<Category>,
  ): void {
    showToast({
      message,
      actions: [createUndoAction(() => saveRecord('categories', previous))],
    });
  }

  return {
    async saveCategory(draft) {
      await saveRecord('categories', draft);
      showToast({message: t('saved', {name: draft.name})});
    },
    async archiveCategory(draft) {
      await saveRecord('categories', {...draft, archived: true});
      showUndoToast(t('archived', {name: draft.name}), draft);
    },
    async restoreCategory(draft) {
      await saveRecord('categories', {...draft, archived: false});
      showToast({message: t('restored', {name: draft.name})});
    },
    async deleteCategory(category) {
      await deleteRecord('categories', category);
      showUndoToast(t('deleted', {name: category.name}), category);
    },
  };
}

import {useTranslation} from 'react-i18next';

import type {SheetWrite} from '../../components/sheet/useSheetSubmission';
import {showToast} from '../../components/toast/showToast';
import {useUndoToast} from '../../components/toast/useUndoToast';
import {useDeleteWithUndo} from '../../hooks/records/useDeleteWithUndo';
import {useRecordActions} from '../../hooks/records/useRecordActions';
import type {Category, RecordDraft} from '../../types/records';

type CategoryWrite = (draft: RecordDraft<Category>) => SheetWrite;

interface CategoryActions {
  saveCategory: CategoryWrite;
  archiveCategory: CategoryWrite;
  restoreCategory: CategoryWrite;
  deleteCategory: (category: Category) => SheetWrite;
}

export function useCategoryActions(): CategoryActions {
  const {t} = useTranslation('categories');
  const {saveRecord} = useRecordActions();
  const showUndoToast = useUndoToast();
  const deleteWithUndo = useDeleteWithUndo('categories');

  return {
    async saveCategory(draft) {
      await saveRecord('categories', draft);
      return () => showToast({message: t('saved', {name: draft.name})});
    },
    async archiveCategory(draft) {
      await saveRecord('categories', {...draft, archived: true});
      return () =>
        showUndoToast(t('archived', {name: draft.name}), () =>
          saveRecord('categories', draft),
        );
    },
    async restoreCategory(draft) {
      await saveRecord('categories', {...draft, archived: false});
      return () => showToast({message: t('restored', {name: draft.name})});
    },
    deleteCategory: category =>
      deleteWithUndo(category, t('deleted', {name: category.name})),
  };
}

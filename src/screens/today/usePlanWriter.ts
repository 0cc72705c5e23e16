import {useTranslation} from 'react-i18next';

import type {SheetWrite} from '../../components/sheet/useSheetSubmission';
import {useUndoToast} from '../../components/toast/useUndoToast';
import {useActivityDefaults} from '../../hooks/logging/useActivityDefaults';
import {useActivitySavedToast} from '../../hooks/logging/useActivitySavedToast';
import {usePlanActions} from '../../hooks/plans/usePlanActions';
import type {PlanEdit} from '../../store/plans/editThunks';
import type {Category} from '../../types/records';

interface PlanWriter {
  editPlan: (edit: PlanEdit, message: string) => SheetWrite;
  completeBlock: (
    blockId: string,
    category: Category,
    edit?: PlanEdit,
  ) => SheetWrite;
  reopenBlock: (blockId: string, category: Category) => SheetWrite;
}

export function usePlanWriter(date: string): PlanWriter {
  const {t} = useTranslation('today');
  const actions = usePlanActions(date);
  const getActivityDefaults = useActivityDefaults();
  const showUndoToast = useUndoToast();
  const showActivitySavedToast = useActivitySavedToast();

  return {
    async editPlan(edit, message) {
      const undo = await actions.editPlan(edit);
      return () => undo && showUndoToast(message, undo);
    },
    async completeBlock(blockId, category, edit) {
      const {effort} = getActivityDefaults(category);
      const undo = await actions.completeBlock({blockId, effort, edit});
      const message = t('toasts.done', {name: category.name});
      return () => undo && showActivitySavedToast(message, undo);
    },
    async reopenBlock(blockId, {name}) {
      const undo = await actions.reopenBlock(blockId);
      return () => undo && showUndoToast(t('toasts.reopened', {name}), undo);
    },
  };
}

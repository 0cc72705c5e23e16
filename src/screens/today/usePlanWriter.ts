import {useTranslation} from 'react-i18next';

import {showToast} from '../../components/toast/showToast';
import {useUndoAction} from '../../components/toast/useUndoAction';
import {useActivityDefaults} from '../../hooks/logging/useActivityDefaults';
import {usePlanActions} from '../../hooks/plans/usePlanActions';
import type {PlanEdit, PlanUndo} from '../../store/plans/editThunks';
import type {Category} from '../../types/records';
import {useActivitySavedToast} from '../logging/useActivitySavedToast';

/** Resolves to a function that shows the write's toast, which must wait for any sheet to close. */
export type PlanWrite = Promise<() => void>;

interface PlanWriter {
  editPlan: (edit: PlanEdit, message: string) => PlanWrite;
  completeBlock: (
    blockId: string,
    category: Category,
    edit?: PlanEdit,
  ) => PlanWrite;
  reopenBlock: (blockId: string, category: Category) => PlanWrite;
}

export function usePlanWriter(date: string): PlanWriter {
  const {t} = useTranslation('today');
  const actions = usePlanActions(date);
  const getActivityDefaults = useActivityDefaults();
  const createUndoAction = useUndoAction();
  const showActivitySavedToast = useActivitySavedToast();

  function showUndoToast(message: string, undo: PlanUndo): void {
    if (undo) {
      showToast({message, actions: [createUndoAction(undo)]});
    }
  }

  return {
    async editPlan(edit, message) {
      const undo = await actions.editPlan(edit);
      return () => showUndoToast(message, undo);
    },
    async completeBlock(blockId, category, edit) {
      const {effort} = getActivityDefaults(category);
      const undo = await actions.completeBlock({blockId, effort, edit});
      const message = t('toasts.done', {name: category.name});
      return () => undo && showActivitySavedToast(message, undo);
    },
    async reopenBlock(blockId, {name}) {
      const undo = await actions.reopenBlock(blockId);
      return () => showUndoToast(t('toasts.restored', {name}), undo);
    },
  };
}

import {useState} from 'react';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {SheetControl} from '../../../components/sheet/useSheet';
import {showToast} from '../../../components/toast/showToast';
import {useUndoAction} from '../../../components/toast/useUndoAction';
import {useGoals} from '../../../hooks/goals/useGoals';
import {useRecordActions} from '../../../hooks/records/useRecordActions';
import type {Goal} from '../../../types/records';
import {createRecordId} from '../../../utils/recordIds';
import {EntrySheet} from '../../logging/components/EntrySheet';
import {createFormValues, parseFormValues} from '../goalForm';
import type {GoalContent, GoalFormValues} from '../goalForm';
import {getNextOrder} from '../goalOrder';
import {GoalFields} from './GoalFields';

export interface GoalSheetParams {
  /** The goal to edit; omit it to create one. */
  goal?: Goal;
  /** The initial content of a new goal. */
  suggestion?: GoalContent;
}

export function GoalSheet({
  sheet,
  goal,
  suggestion,
}: GoalSheetParams & {sheet: SheetControl}): ReactElement {
  const {t} = useTranslation('goals');
  const goals = useGoals();
  const {saveRecord, deleteRecord} = useRecordActions();
  const createUndoAction = useUndoAction();
  const [id] = useState(() => goal?.id ?? createRecordId());
  const {control, handleSubmit, setValue, formState} = useForm({
    defaultValues: createFormValues(goal ?? suggestion),
  });

  async function saveGoal(values: GoalFormValues): Promise<void> {
    const order = goal?.order ?? getNextOrder(goals);
    await saveRecord('goals', {id, order, ...parseFormValues(values)});
    sheet.close();
    showToast({message: t('saved')});
  }

  async function deleteGoal(savedGoal: Goal): Promise<void> {
    await deleteRecord('goals', savedGoal);
    sheet.close();
    showToast({
      message: t('deleted'),
      actions: [createUndoAction(() => saveRecord('goals', savedGoal))],
    });
  }

  return (
    <EntrySheet
      control={sheet}
      title={t(goal ? 'form.editTitle' : 'form.createTitle')}
      hasUnsavedInput={formState.isDirty}
      onSave={handleSubmit(saveGoal)}
      onDelete={goal && (() => deleteGoal(goal))}>
      <GoalFields control={control} setValue={setValue} />
    </EntrySheet>
  );
}

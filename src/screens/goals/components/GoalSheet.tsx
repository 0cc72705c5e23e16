import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormSheet} from '../../../components/sheet/FormSheet';
import type {SheetControl} from '../../../components/sheet/useSheet';
import type {SheetWrite} from '../../../components/sheet/useSheetSubmission';
import {showToast} from '../../../components/toast/showToast';
import {
  createFormValues,
  type GoalContent,
  type GoalFormValues,
  parseFormValues,
} from '../../../hooks/goals/goalForm';
import {useGoals} from '../../../hooks/goals/useGoals';
import {useDeleteWithUndo} from '../../../hooks/records/useDeleteWithUndo';
import {useRecordActions} from '../../../hooks/records/useRecordActions';
import type {Goal} from '../../../types/records';
import {createRecordId} from '../../../utils/recordIds';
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
  const {saveRecord} = useRecordActions();
  const deleteGoal = useDeleteWithUndo('goals');
  const [id] = useState(() => goal?.id ?? createRecordId());
  const {control, handleSubmit, setValue, formState} = useForm({
    defaultValues: createFormValues(goal ?? suggestion),
  });

  async function saveGoal(values: GoalFormValues): SheetWrite {
    const order = goal?.order ?? getNextOrder(goals);
    await saveRecord('goals', {id, order, ...parseFormValues(values)});
    return () => showToast({message: t('saved')});
  }

  return (
    <FormSheet
      control={sheet}
      title={t(goal ? 'form.editTitle' : 'form.createTitle')}
      hasUnsavedInput={formState.isDirty}
      handleSubmit={handleSubmit}
      onSave={saveGoal}
      onDelete={goal && (() => deleteGoal(goal, t('deleted')))}>
      <GoalFields control={control} setValue={setValue} />
    </FormSheet>
  );
}

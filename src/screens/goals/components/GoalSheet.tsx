import {useState} from 'react';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {Sheet} from '../../../components/sheet/Sheet';
import type {SheetControl} from '../../../components/sheet/useSheet';
import {showToast} from '../../../components/toast/showToast';
import {useUndoAction} from '../../../components/toast/useUndoAction';
import {useSubmission} from '../../../hooks/forms/useSubmission';
import {useGoals} from '../../../hooks/goals/useGoals';
import {useRecordActions} from '../../../hooks/records/useRecordActions';
import type {Goal} from '../../../types/records';
import {createRecordId} from '../../../utils/recordIds';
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
  const {t} = useTranslation(['goals', 'common']);
  const goals = useGoals();
  const {saveRecord, deleteRecord} = useRecordActions();
  const createUndoAction = useUndoAction();
  const [id] = useState(() => goal?.id ?? createRecordId());
  const {control, handleSubmit, formState} = useForm({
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

  const save = useSubmission(handleSubmit(saveGoal));
  const deletion = useSubmission(deleteGoal);

  return (
    <Sheet
      control={sheet}
      title={t(goal ? 'form.editTitle' : 'form.createTitle')}
      hasUnsavedInput={formState.isDirty}
      footer={
        <>
          <ErrorNotice message={save.errorMessage ?? deletion.errorMessage} />
          <ButtonRow>
            {goal && (
              <Button
                variant="dangerTonal"
                label={t('common:actions.delete')}
                isBusy={deletion.isSubmitting}
                onPress={() => deletion.submit(goal)}
              />
            )}
            <Button
              label={t('common:actions.save')}
              isBusy={save.isSubmitting}
              onPress={save.submit}
            />
          </ButtonRow>
        </>
      }>
      <GoalFields control={control} />
    </Sheet>
  );
}

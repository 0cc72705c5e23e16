import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {FieldError} from '../../../components/FieldError';
import {IconButton} from '../../../components/IconButton';
import {Sheet} from '../../../components/sheet/Sheet';
import type {SheetControl} from '../../../components/sheet/useSheet';
import {showToast} from '../../../components/toast/showToast';
import {useUndoAction} from '../../../components/toast/useUndoAction';
import {useTimeFormatter} from '../../../hooks/formatting/useTimeFormatter';
import {useSubmission} from '../../../hooks/forms/useSubmission';
import {useRecordActions} from '../../../hooks/records/useRecordActions';
import {useReminders} from '../../../hooks/records/useReminders';
import {useReminderAccess} from '../../../hooks/reminders/useReminderAccess';
import type {Reminder} from '../../../types/records';
import {parseTime} from '../../../utils/dates';
import {createRecordId} from '../../../utils/recordIds';
import {suggestReminderTime} from '../reminderPresets';
import {ReminderTimeField} from './ReminderTimeField';

interface ReminderSheetProps {
  sheet: SheetControl;
  /** Omitted for a new reminder. */
  reminder?: Reminder;
}

export function ReminderSheet({
  sheet,
  reminder,
}: ReminderSheetProps): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const formatTime = useTimeFormatter();
  const createUndoAction = useUndoAction();
  const {saveRecord, deleteRecord} = useRecordActions();
  const {requestPermission} = useReminderAccess();
  const [id] = useState(() => reminder?.id ?? createRecordId());
  const usedTimes = useReminders()
    .filter(other => other.id !== id)
    .map(other => other.time);

  const {control, handleSubmit} = useForm({
    defaultValues: {time: reminder?.time ?? suggestReminderTime(usedTimes)},
  });
  const {field, fieldState} = useController({
    control,
    name: 'time',
    rules: {
      validate: time =>
        !usedTimes.includes(time) ||
        t('reminders.duplicate', {time: formatTime(parseTime(time))}),
    },
  });

  const saving = useSubmission(
    handleSubmit(async ({time}) => {
      await saveRecord('reminders', {id, time, enabled: true, pushToken: null});
      sheet.close();
      if ((await requestPermission()) === 'granted') {
        showToast({
          message: t('reminders.saved', {time: formatTime(parseTime(time))}),
        });
      }
    }),
  );
  const deletion = useSubmission(async (record: Reminder) => {
    await deleteRecord('reminders', record);
    sheet.close();
    showToast({
      message: t('reminders.deleted'),
      actions: [createUndoAction(() => saveRecord('reminders', record))],
    });
  });

  return (
    <Sheet
      control={sheet}
      title={t(reminder ? 'reminders.editTitle' : 'reminders.newTitle')}
      subtitle={t('reminders.repeat')}
      hasUnsavedInput={fieldState.isDirty}
      action={
        reminder && (
          <IconButton
            label={t('reminders.delete')}
            icon={Trash}
            color="trigger"
            background="triggerContainer"
            onPress={() => deletion.submit(reminder)}
          />
        )
      }
      footer={
        <Button
          label={t('common:actions.save')}
          isBusy={saving.isSubmitting}
          onPress={saving.submit}
        />
      }>
      <ReminderTimeField time={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
      <ErrorNotice message={saving.errorMessage ?? deletion.errorMessage} />
    </Sheet>
  );
}

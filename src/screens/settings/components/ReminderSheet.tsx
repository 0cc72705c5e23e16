import {type ReactElement, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FieldError} from '../../../components/FieldError';
import {FormSheet} from '../../../components/sheet/FormSheet';
import type {SheetControl} from '../../../components/sheet/useSheet';
import type {SheetWrite} from '../../../components/sheet/useSheetSubmission';
import {showToast} from '../../../components/toast/showToast';
import {useTimeFormatter} from '../../../hooks/formatting/useTimeFormatter';
import {useDeleteWithUndo} from '../../../hooks/records/useDeleteWithUndo';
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
  const {t} = useTranslation('settings');
  const formatTime = useTimeFormatter();
  const deleteReminder = useDeleteWithUndo('reminders');
  const {saveRecord} = useRecordActions();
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

  async function activateReminder(time: string): Promise<void> {
    try {
      if ((await requestPermission()) === 'granted') {
        showToast({
          message: t('reminders.saved', {time: formatTime(parseTime(time))}),
        });
      }
    } catch {
      showToast({message: t('reminders.scheduleFailed'), isError: true});
    }
  }

  async function saveReminder({time}: Pick<Reminder, 'time'>): SheetWrite {
    await saveRecord('reminders', {id, time, enabled: true, pushToken: null});
    return () => activateReminder(time);
  }

  return (
    <FormSheet
      control={sheet}
      title={t(reminder ? 'reminders.editTitle' : 'reminders.newTitle')}
      subtitle={t('reminders.repeat')}
      hasUnsavedInput={fieldState.isDirty}
      handleSubmit={handleSubmit}
      onSave={saveReminder}
      onDelete={
        reminder && (() => deleteReminder(reminder, t('reminders.deleted')))
      }
      deleteLabel={t('reminders.delete')}>
      <ReminderTimeField time={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </FormSheet>
  );
}

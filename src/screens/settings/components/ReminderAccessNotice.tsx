import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorNotice} from '../../../components/ErrorNotice';
import {useSubmission} from '../../../components/form/useSubmission';
import {Notice} from '../../../components/Notice';
import {useAdapters} from '../../../contexts/AdaptersContext';
import {useReminderAccess} from '../../../hooks/reminders/useReminderAccess';
import type {ReminderAccess} from '../../../store/reminders/reminderAccessSlice';

type Restriction = 'denied' | 'undetermined' | 'inexact';

function getRestriction(access: ReminderAccess): Restriction | null {
  if (access.permission !== 'granted') {
    return access.permission;
  }
  return access.hasExactAlarmPermission ? null : 'inexact';
}

export function ReminderAccessNotice({
  hasEnabledReminder,
}: {
  hasEnabledReminder: boolean;
}): ReactElement | null {
  const {t} = useTranslation('settings');
  const {reminderScheduler} = useAdapters();
  const {access, requestPermission} = useReminderAccess();
  const handlers = {
    denied: () => reminderScheduler.openSystemSettings(),
    undetermined: requestPermission,
    inexact: () => reminderScheduler.openExactAlarmSettings(),
  };
  const {submit, errorMessage} = useSubmission((name: Restriction) =>
    handlers[name](),
  );
  const restriction = access && getRestriction(access);
  if (
    restriction === null ||
    (restriction !== 'denied' && !hasEnabledReminder)
  ) {
    return null;
  }

  const text = t(`reminders.access.${restriction}`, {returnObjects: true});

  return (
    <>
      <Notice
        isAlert={restriction === 'denied'}
        tone="caution"
        icon={restriction === 'inexact' ? AlarmClock : BellOff}
        title={text.title}
        message={text.message}
        action={{label: text.action, onPress: () => submit(restriction)}}
      />
      <ErrorNotice message={errorMessage} />
    </>
  );
}

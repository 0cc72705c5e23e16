import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';

import {showToast} from '../../components/toast/showToast';
import {useAdapters} from '../../contexts/AdaptersContext';
import {useEntrySheets} from '../../contexts/EntrySheetsContext';
import {refreshReminderAccess} from '../../store/reminders/thunks';
import {listEnabledTimes} from '../../utils/reminderTimes';
import {useReminders} from '../records/useReminders';
import {useAppDispatch} from '../useStore';
import {useReminderAccess} from './useReminderAccess';

/**
 * Reconciles the device's schedule with the user's reminders and opens Log pain
 * when one is pressed. Mount it once for a signed-in user. Unmounting cancels
 * nothing, because Android unmounts the app when it closes; the store's wipe does.
 */
export function useReminderLifecycle(): void {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const {reminderScheduler} = useAdapters();
  const {openPainSheet} = useEntrySheets();
  const {access} = useReminderAccess();
  const reminders = useReminders();

  const reportFailure = useCallback(
    () => showToast({message: t('reminders.scheduleFailed'), isError: true}),
    [t],
  );

  useEffect(() => {
    function refreshAccess(): void {
      dispatch(refreshReminderAccess()).catch(reportFailure);
    }

    refreshAccess();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        refreshAccess();
      }
    });
    return () => subscription.remove();
  }, [dispatch, reportFailure]);

  // Each refresh replaces `access`, so this also runs on every foreground.
  useEffect(() => {
    if (access === null) {
      return;
    }
    const times =
      access.permission === 'granted' ? listEnabledTimes(reminders) : [];
    const content = t('reminders.notification', {returnObjects: true});
    reminderScheduler
      .replaceSchedule(times.map(time => ({time, ...content})))
      .catch(reportFailure);
  }, [access, reminders, reminderScheduler, reportFailure, t]);

  useEffect(
    () => reminderScheduler.onNotificationPress(() => openPainSheet()),
    [reminderScheduler, openPainSheet],
  );
}

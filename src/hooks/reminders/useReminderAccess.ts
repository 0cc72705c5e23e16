import type {ReminderAccess} from '../../store/reminders/reminderAccessSlice';
import {requestNotificationPermission} from '../../store/reminders/thunks';
import type {NotificationPermission} from '../../types/reminderScheduler';
import {useAppDispatch, useAppSelector} from '../useStore';

export function useReminderAccess(): {
  access: ReminderAccess | null;
  /** Prompts only while the system still allows a prompt. */
  requestPermission: () => Promise<NotificationPermission>;
} {
  const dispatch = useAppDispatch();
  return {
    access: useAppSelector(state => state.reminderAccess),
    requestPermission: () => dispatch(requestNotificationPermission()),
  };
}

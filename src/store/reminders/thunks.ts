import type {NotificationPermission} from '../../types/reminderScheduler';
import type {AppThunk} from '../types';
import {reminderAccessRead} from './reminderAccessSlice';

export function refreshReminderAccess(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {adapters: {reminderScheduler}}) => {
    const [permission, hasExactAlarmPermission] = await Promise.all([
      reminderScheduler.getPermission(),
      reminderScheduler.hasExactAlarmPermission(),
    ]);
    dispatch(reminderAccessRead({permission, hasExactAlarmPermission}));
  };
}

export function requestNotificationPermission(): AppThunk<
  Promise<NotificationPermission>
> {
  return async (dispatch, _getState, {adapters}) => {
    const permission = await adapters.reminderScheduler.requestPermission();
    await dispatch(refreshReminderAccess());
    return permission;
  };
}

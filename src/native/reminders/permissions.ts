import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';

import type {
  NotificationPermission,
  ReminderScheduler,
} from '../../types/reminderScheduler';

export const CHANNEL_ID = 'reminders';

type PermissionMethods = Omit<
  ReminderScheduler,
  'replaceSchedule' | 'onNotificationPress'
>;

export async function hasExactAlarmPermission(): Promise<boolean> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

export function createPermissionMethods(): PermissionMethods {
  let hasRequested = false;

  async function getPermission(): Promise<NotificationPermission> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    switch (authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        // Android also reports DENIED before the first request.
        return Platform.OS === 'android' && !hasRequested
          ? 'undetermined'
          : 'denied';
      default:
        return (await notifee.isChannelBlocked(CHANNEL_ID))
          ? 'denied'
          : 'granted';
    }
  }

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission({badge: false, carPlay: false});
      hasRequested = true;
      return getPermission();
    },
    // `openNotificationSettings` is a no-op on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    hasExactAlarmPermission,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}

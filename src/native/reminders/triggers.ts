/**
 * One repeating trigger per time. iOS matches it against the wall clock. Android
 * adds 24 hours to a timestamp, so `realignTriggers` recomputes that timestamp
 * after each delivery and after a change of the clock or time zone.
 */
import notifee, {
  AlarmType,
  AndroidCategory,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import difference from 'lodash/difference';

import {i18n} from '../../i18n';
import type {DailyNotification} from '../../types/reminderScheduler';
import {getNextOccurrence} from '../../utils/reminderTimes';
import {CHANNEL_ID, hasExactAlarmPermission} from './permissions';

/** `time` is the notification id, so this replaces an existing trigger for `time`. */
async function createTrigger({
  time,
  title,
  body,
}: DailyNotification): Promise<void> {
  // Without the permission, notifee drops an exact alarm and reports no error.
  const alarmType = (await hasExactAlarmPermission())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(
    {
      id: time,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        category: AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: getNextOccurrence(time, new Date()).getTime(),
      repeatFrequency: RepeatFrequency.DAILY,
      alarmManager: {type: alarmType},
    },
  );
}

export async function replaceTriggers(
  notifications: DailyNotification[],
): Promise<void> {
  // Cancels by id: without ids, Android clears its trigger table after the
  // promise resolves, which can delete the triggers created below.
  const staleIds = difference(
    await notifee.getTriggerNotificationIds(),
    notifications.map(notification => notification.time),
  );
  await Promise.all(staleIds.map(id => notifee.cancelNotification(id)));
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('settings:reminders.title'),
    sound: 'default',
  });
  // Recreates listed triggers too: a force stop clears alarms but not the list.
  await Promise.all(notifications.map(createTrigger));
}

/** Moves each scheduled trigger whose id satisfies `predicate` to its next occurrence. */
export async function realignTriggers(
  predicate: (id: string) => boolean = () => true,
): Promise<void> {
  for (const {notification} of await notifee.getTriggerNotifications()) {
    const {id, title, body} = notification;
    if (id && title && body && predicate(id)) {
      await createTrigger({time: id, title, body});
    }
  }
}

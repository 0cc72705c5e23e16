import notifee, {type Event, EventType} from '@notifee/react-native';
import {AppRegistry, Platform} from 'react-native';

import type {ReminderScheduler} from '../../types/reminderScheduler';
import {createPermissionMethods} from './permissions';
import {realignTriggers, replaceTriggers} from './triggers';

/** Must equal `TASK_KEY` in TimeChangeReceiver.kt. */
const TIME_CHANGE_TASK_KEY = 'RealignReminders';

/** Call while the bundle loads: Android runs background tasks without rendering the app. */
export function createReminderScheduler(): ReminderScheduler {
  let lastOperation = Promise.resolve();
  let pressListener: (() => void) | null = null;
  let hasPendingPress = false;

  /** Serialises trigger updates, so that an earlier one cannot undo a cancellation. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  function reportPress(): void {
    hasPendingPress = pressListener === null;
    pressListener?.();
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress();
    } else if (type === EventType.DELIVERED && Platform.OS === 'android') {
      // Only this trigger: another one may be due and deferred by the system.
      await enqueueOperation(() =>
        realignTriggers(id => id === detail.notification?.id),
      );
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS follows the wall clock, and emits the launching press as an event.
  if (Platform.OS === 'android') {
    AppRegistry.registerHeadlessTask(
      TIME_CHANGE_TASK_KEY,
      () => () => enqueueOperation(() => realignTriggers()),
    );
    notifee.getInitialNotification().then(initialNotification => {
      if (initialNotification) {
        reportPress();
      }
    });
  }

  return {
    ...createPermissionMethods(),
    replaceSchedule: notifications =>
      enqueueOperation(() => replaceTriggers(notifications)),
    onNotificationPress(listener) {
      pressListener = listener;
      if (hasPendingPress) {
        reportPress();
      }
      return () => {
        pressListener = null;
      };
    },
  };
}

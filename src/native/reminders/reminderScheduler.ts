import notifee, {type Event, EventType} from '@notifee/react-native';
import {AppRegistry, Platform} from 'react-native';

import type {ReminderScheduler} from '../../types/reminderScheduler';
import {createMutex} from '../../utils/mutex';
import {createPermissionMethods} from './permissions';
import {realignTriggers, replaceTriggers} from './triggers';

/** Must equal `TASK_KEY` in TimeChangeReceiver.kt. */
const TIME_CHANGE_TASK_KEY = 'RealignReminders';

/** Call while the bundle loads: Android runs background tasks without rendering the app. */
export function createReminderScheduler(): ReminderScheduler {
  // Serialises trigger updates, so that an earlier one cannot undo a cancellation.
  const triggerMutex = createMutex();
  let pressListener: (() => void) | null = null;
  let hasPendingPress = false;

  function reportPress(): void {
    hasPendingPress = pressListener === null;
    pressListener?.();
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress();
    } else if (type === EventType.DELIVERED && Platform.OS === 'android') {
      // Only this trigger: another one may be due and deferred by the system.
      await triggerMutex.runExclusive(() =>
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
      () => () => triggerMutex.runExclusive(() => realignTriggers()),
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
      triggerMutex.runExclusive(() => replaceTriggers(notifications)),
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

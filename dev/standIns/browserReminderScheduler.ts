import type {
  DailyNotification,
  NotificationPermission,
  ReminderScheduler,
} from '../../src/types/reminderScheduler';
import {getNextOccurrence} from '../../src/utils/reminderTimes';
import {readLocalValue, writeLocalValue} from './browserStorage';
import {createEmitter} from './emitter';
import {showSystemDialog, showSystemNotification} from './systemUi';

const PERMISSION_KEY = 'notificationPermission';
const ALLOW_LABEL = 'Allow';

export interface BrowserReminderScheduler extends ReminderScheduler {
  getSchedule(): DailyNotification[];
  /** Changes the permission as the system settings do, then foregrounds the app. */
  setPermission(permission: NotificationPermission): void;
}

function readPermission(): NotificationPermission {
  return readLocalValue(PERMISSION_KEY) ?? 'undetermined';
}

async function promptForPermission(
  title: string,
): Promise<NotificationPermission> {
  const label = await showSystemDialog({
    title,
    message: 'Allow Evenday to send you notifications?',
    buttonLabels: ['Refuse', ALLOW_LABEL],
  });
  return label === ALLOW_LABEL ? 'granted' : 'denied';
}

function setPermission(permission: NotificationPermission): void {
  writeLocalValue(PERMISSION_KEY, permission);
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Delivers each notification on the page, as long as the page is open. */
export function createBrowserReminderScheduler(): BrowserReminderScheduler {
  const presses = createEmitter();
  const timerIds = new Map<DailyNotification, number>();

  async function deliverNotification(
    notification: DailyNotification,
  ): Promise<void> {
    if (
      readPermission() === 'granted' &&
      (await showSystemNotification(notification)) === 'pressed'
    ) {
      presses.emit();
    }
  }

  function scheduleDelivery(
    notification: DailyNotification,
    after: Date,
  ): void {
    const occurrence = getNextOccurrence(notification.time, after);
    const timerId = window.setTimeout(() => {
      scheduleDelivery(notification, occurrence);
      deliverNotification(notification);
    }, occurrence.getTime() - Date.now());
    timerIds.set(notification, timerId);
  }

  return {
    getSchedule: () => [...timerIds.keys()],
    setPermission,
    getPermission: async () => readPermission(),
    async requestPermission() {
      if (readPermission() === 'undetermined') {
        writeLocalValue(
          PERMISSION_KEY,
          await promptForPermission('Notifications'),
        );
      }
      return readPermission();
    },
    async openSystemSettings() {
      setPermission(await promptForPermission('System settings'));
    },
    hasExactAlarmPermission: async () => true,
    async openExactAlarmSettings() {},
    async replaceSchedule(notifications) {
      timerIds.forEach(timerId => window.clearTimeout(timerId));
      timerIds.clear();
      notifications.forEach(notification =>
        scheduleDelivery(notification, new Date()),
      );
    },
    onNotificationPress: presses.subscribe,
  };
}

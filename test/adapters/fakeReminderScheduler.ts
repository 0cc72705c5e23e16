import {createEmitter} from '../../dev/standIns/emitter';
import type {
  DailyNotification,
  NotificationPermission,
  ReminderScheduler,
} from '../../src/types/reminderScheduler';

export interface FakeReminderScheduler extends ReminderScheduler {
  permission: NotificationPermission;
  /** The user's answer to the prompt that an undetermined permission opens. */
  promptAnswer: NotificationPermission;
  allowsExactAlarms: boolean;
  schedule: DailyNotification[];
  pressNotification(): void;
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const presses = createEmitter();

  const scheduler: FakeReminderScheduler = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    allowsExactAlarms: true,
    schedule: [],
    pressNotification: presses.emit,
    onNotificationPress: presses.subscribe,
    getPermission: async () => scheduler.permission,
    async requestPermission() {
      if (scheduler.permission === 'undetermined') {
        scheduler.permission = scheduler.promptAnswer;
      }
      return scheduler.permission;
    },
    async openSystemSettings() {},
    hasExactAlarmPermission: async () => scheduler.allowsExactAlarms,
    async openExactAlarmSettings() {},
    async replaceSchedule(notifications) {
      scheduler.schedule = notifications;
    },
  };
  return scheduler;
}

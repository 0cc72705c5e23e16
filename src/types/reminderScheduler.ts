export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** A notification that is delivered every day until it is removed from the schedule. */
export interface DailyNotification {
  /** `HH:mm` on the device's wall clock. Unique within a schedule. */
  time: string;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** False when the system may defer a delivery, the default from Android 14. */
  hasExactAlarmPermission(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Makes `notifications` the complete schedule; an empty array cancels everything. */
  replaceSchedule(notifications: DailyNotification[]): Promise<void>;
  /** Also reports the notification that launched the app. Returns an unsubscribe function. */
  onNotificationPress(listener: () => void): () => void;
}

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface ScheduledNotification {
  id: string;
  /** Milliseconds since the epoch; must be in the future. */
  timestamp: number;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Makes `notifications` the complete set of scheduled notifications. */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  /** Also reports the notification that launched the app. Returns an unsubscribe function. */
  onNotificationPress(listener: () => void): () => void;
}

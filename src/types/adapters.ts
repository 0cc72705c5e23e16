import type {ComponentType} from 'react';

import type {ReminderScheduler} from './reminderScheduler';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none of them. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

export interface SessionTokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  readTokens(): Promise<SessionTokens | null>;
  writeTokens(tokens: SessionTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface PushMessage {
  type: 'pullDue';
}

export interface PushGateway {
  /** Connects as the owner of `accessToken`; null disconnects. */
  registerToken(accessToken: string | null): void;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** Each share method resolves when the share sheet closes, also when the user cancels. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copy that `shareFile` left on the device. */
  deleteSharedFiles(): Promise<void>;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
}

export interface DeviceLocale {
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

/** The player fills its parent and draws its own playback controls. */
export interface VideoPlayerProps {
  url: string;
  accessibilityLabel: string;
  onLoad: () => void;
  onError: () => void;
}

/** Open while mounted: inline on iOS, a system dialog on Android. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  isDark: boolean;
  onChange: (value: Date) => void;
  /** Called when a system dialog closes, with or without a selection. */
  onClose: () => void;
}

/** Everything that the entry point provides to `App`. */
export interface Adapters {
  apiUrl: string;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  pushGateway: PushGateway;
  reminderScheduler: ReminderScheduler;
  sharing: Sharing;
  keepAwake: KeepAwake;
  deviceLocale: DeviceLocale;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

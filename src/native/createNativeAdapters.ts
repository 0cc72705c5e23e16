import {createSocketPushGateway} from '../api/push/socketPushGateway';
import type {Adapters} from '../types/adapters';
import {resolveApiUrl} from './apiUrl';
import {createConnectivity} from './connectivity';
import {DateTimePicker} from './DateTimePicker';
import {deviceLocale} from './deviceLocale';
import {keepAwake} from './keepAwake';
import {createReminderScheduler} from './reminders/reminderScheduler';
import {sharing} from './sharing';
import {createStorage} from './storage';
import {tokenStorage} from './tokenStorage';
import {VideoPlayer} from './VideoPlayer';

export function createNativeAdapters(): Adapters {
  // Babel inlines the variable when the bundle is built.
  const apiUrl = resolveApiUrl(process.env.EVENDAY_API_URL, __DEV__);
  return {
    apiUrl,
    storage: createStorage(),
    tokenStorage,
    connectivity: createConnectivity(),
    pushGateway: createSocketPushGateway(apiUrl),
    reminderScheduler: createReminderScheduler(),
    sharing,
    keepAwake,
    deviceLocale,
    VideoPlayer,
    DateTimePicker,
  };
}

import {createSocketPushGateway} from '../../src/api/push/socketPushGateway';
import type {Adapters} from '../../src/types/adapters';
import {BrowserDateTimePicker} from '../standIns/BrowserDateTimePicker';
import {browserConnectivity, browserLocale} from '../standIns/browserDevice';
import {createBrowserReminderScheduler} from '../standIns/browserReminderScheduler';
import {browserSharing} from '../standIns/browserSharing';
import {browserStorage, browserTokenStorage} from '../standIns/browserStorage';
import {BrowserVideoPlayer} from '../standIns/BrowserVideoPlayer';

// The preview server proxies the API, which sends no CORS headers.
const apiUrl = window.location.origin;

export const previewAdapters = {
  apiUrl,
  storage: browserStorage,
  tokenStorage: browserTokenStorage,
  connectivity: browserConnectivity,
  pushGateway: createSocketPushGateway(apiUrl),
  reminderScheduler: createBrowserReminderScheduler(),
  sharing: browserSharing,
  keepAwake: {acquireWakeLock: () => () => {}},
  deviceLocale: browserLocale,
  VideoPlayer: BrowserVideoPlayer,
  DateTimePicker: BrowserDateTimePicker,
} satisfies Adapters;

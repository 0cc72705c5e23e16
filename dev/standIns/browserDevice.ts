import type {Connectivity, DeviceLocale} from '../../src/types/adapters';

export const browserConnectivity: Connectivity = {
  onChange(listener) {
    const reportState = (): void => listener(navigator.onLine);
    reportState();
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

function getTimeFormat(): Intl.ResolvedDateTimeFormatOptions {
  return new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
}

export const browserLocale: DeviceLocale = {
  getTimeZone: () => getTimeFormat().timeZone,
  uses24HourClock: () => !getTimeFormat().hour12,
};

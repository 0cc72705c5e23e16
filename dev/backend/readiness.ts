import waitOn from 'wait-on';

import type {Backend} from './configuration';

const STARTUP_TIMEOUT_MS = 600_000;

/** Resolves when each of `urls` has answered a HEAD request with a 2xx status. */
export function waitForUrls(urls: string[]): Promise<void> {
  return waitOn({
    resources: urls,
    interval: 100,
    simultaneous: 1,
    timeout: STARTUP_TIMEOUT_MS,
    proxy: false,
  });
}

export function waitForBackend({apiUrl, mailUrl}: Backend): Promise<void> {
  return waitForUrls([`${apiUrl}/health`, `${mailUrl}/api/healthz`]);
}

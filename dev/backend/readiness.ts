import waitOn from 'wait-on';

import type {Backend} from './configuration';

const STARTUP_TIMEOUT_MS = 180_000;

/** Resolves when each of `urls` has answered a HEAD request with a 2xx status. */
export function waitForUrls(urls: string[], timeoutMs: number): Promise<void> {
  return waitOn({
    resources: urls,
    interval: 100,
    simultaneous: 1,
    timeout: timeoutMs,
    proxy: false,
  });
}

export function waitForBackend({apiUrl, mailUrl}: Backend): Promise<void> {
  return waitForUrls(
    [`${apiUrl}/health`, `${mailUrl}/api/healthz`],
    STARTUP_TIMEOUT_MS,
  );
}

import waitOn from 'wait-on';

import type {Backend} from './configuration';

const STARTUP_TIMEOUT_MS = 120_000;

export function waitForBackend({apiUrl, mailUrl}: Backend): Promise<void> {
  return waitOn({
    resources: [`${apiUrl}/health`, `${mailUrl}/api/healthz`],
    interval: 100,
    timeout: STARTUP_TIMEOUT_MS,
    proxy: false,
  });
}

/** Operations on a browser page that stands in for a phone. */
import type {BrowserContext, Page} from '@playwright/test';

import {createTestAdapters} from '../adapters/createTestAdapters';
import {type DeviceSeed, seedDevice} from '../store/seedDevice';

const EXPECTED_CONSOLE_ERRORS = [
  // Chromium logs every refused or failed request, which the app handles.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // react-native-modal subscribes to Android's back button on every platform.
  /^BackHandler is not supported on web/,
];

/** Appends the uncaught exceptions and unexpected console errors of `context` to `errors`. */
export function collectPageErrors(
  context: BrowserContext,
  errors: string[],
): void {
  context.on('weberror', webError =>
    errors.push(webError.error().stack ?? webError.error().message),
  );
  context.on('console', message => {
    const text = message.text();
    if (
      message.type() === 'error' &&
      !EXPECTED_CONSOLE_ERRORS.some(pattern => pattern.test(text))
    ) {
      errors.push(text);
    }
  });
}

/** Stores a signed-in session in the browser, without launching the app. */
export async function seedBrowserStorage(
  page: Page,
  seed: Required<DeviceSeed>,
): Promise<void> {
  const adapters = createTestAdapters();
  await seedDevice(adapters, seed);

  await page.goto('/preview/adapters.html');
  await page.evaluate(
    async ({values, tokens}) => {
      await window.previewAdapters.storage.setMany(values);
      await window.previewAdapters.tokenStorage.writeTokens(tokens);
    },
    {values: Object.fromEntries(adapters.storage.values), tokens: seed.tokens},
  );
}

export function readStorageKeys(page: Page): Promise<string[]> {
  return page.evaluate(() => window.previewAdapters.storage.getAllKeys());
}

/** Like airplane mode: the API is unreachable, but the app can still be launched. */
export async function goOffline(page: Page): Promise<void> {
  await page.context().route(
    ({pathname}) => pathname === '/' || pathname.startsWith('/preview/'),
    async route => route.fulfill({response: await route.fetch()}),
  );
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}

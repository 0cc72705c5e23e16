import {defineConfig} from '@playwright/test';

import {CHROMIUM_ARGUMENTS, findChromium} from './test/browser/chromium';

export default defineConfig({
  globalSetup: './test/browser/globalSetup.ts',
  outputDir: './build/test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    launchOptions: {executablePath: findChromium(), args: CHROMIUM_ARGUMENTS},
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'acceptance', testDir: './test/acceptance'},
    // Both run axe on the same states; only `screenshots` writes image files.
    {name: 'accessibility', testDir: './test/screenshots'},
    {
      name: 'screenshots',
      testDir: './test/screenshots',
      use: {deviceScaleFactor: 2},
    },
  ],
});

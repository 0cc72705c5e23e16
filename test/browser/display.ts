import type {Page} from '@playwright/test';

const STANDARD_DISPLAY = {
  viewport: {width: 390, height: 844},
  insets: {top: 47, bottom: 34},
  colorScheme: 'light',
  hasLargeText: false,
  fitsContent: false,
} as const;

const SMALL_DISPLAY = {
  ...STANDARD_DISPLAY,
  viewport: {width: 320, height: 568},
  insets: {top: 20, bottom: 0},
} as const;

const VARIANTS = {
  light: STANDARD_DISPLAY,
  dark: {...STANDARD_DISPLAY, colorScheme: 'dark'},
  small: SMALL_DISPLAY,
  largeText: {...STANDARD_DISPLAY, hasLargeText: true, fitsContent: true},
  smallLargeText: {...SMALL_DISPLAY, hasLargeText: true, fitsContent: true},
  full: {...STANDARD_DISPLAY, fitsContent: true},
} as const;

/** Longer than any transition of the app. */
const TRANSITION_DELAY_MS = 500;
const MAX_VIEWPORT_HEIGHT = 4000;

export type VariantName = keyof typeof VARIANTS;

export interface Display {
  applyVariant(variantName: VariantName): Promise<void>;
}

/** Emulates a system text size of 200%, through the `large-text` rules of preview.css. */
export async function setLargeText(
  page: Page,
  isEnabled: boolean,
): Promise<void> {
  await page.evaluate(
    force => document.documentElement.classList.toggle('large-text', force),
    isEnabled,
  );
}

/** Returns the greatest height that a visible scroll view has outside its bounds. */
function measureOverflowHeight(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(element => element.closest('[aria-hidden="true"]') === null)
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
}

export async function createDisplay(page: Page): Promise<Display> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: STANDARD_DISPLAY.insets,
  });

  return {
    async applyVariant(variantName) {
      const {viewport, insets, colorScheme, hasLargeText, fitsContent} =
        VARIANTS[variantName];
      await page.setViewportSize(viewport);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
      await page.emulateMedia({colorScheme});
      await setLargeText(page, hasLargeText);
      await page.waitForTimeout(TRANSITION_DELAY_MS);

      // A sheet's backdrop keeps the height that the window had when it opened.
      if (fitsContent && (await page.getByRole('dialog').count()) === 0) {
        const height = viewport.height + (await measureOverflowHeight(page));
        await page.setViewportSize({
          ...viewport,
          height: Math.min(height, MAX_VIEWPORT_HEIGHT),
        });
        await page.waitForTimeout(TRANSITION_DELAY_MS);
      }
    },
  };
}

import type {Page} from '@playwright/test';
import path from 'node:path';

import {BUILD_DIRECTORY} from '../../dev/paths';
import {expectAccessible} from './accessibility';
import {createDisplay, type Display, type VariantName} from './display';
import {expect, test as deviceTest} from './fixtures';

type OptionalVariantName = Exclude<VariantName, 'light' | 'dark'>;

interface Fixtures {
  /**
   * Checks the accessibility of the page's state. The `screenshots` project also
   * writes it, in light, dark and each of `variantNames`, to
   * `build/screenshots/<spec file>/<name>.<variant>.png`.
   */
  captureState(
    name: string,
    variantNames?: OptionalVariantName[],
  ): Promise<void>;
}

async function writeScreenshots(
  page: Page,
  display: Display,
  pathPrefix: string,
  variantNames: VariantName[],
): Promise<void> {
  for (const variantName of variantNames) {
    await display.applyVariant(variantName);
    await page.screenshot({path: `${pathPrefix}.${variantName}.png`});
  }
  await display.applyVariant('light');
}

export const test = deviceTest.extend<Fixtures>({
  captureState: async ({page}, provide, {file, project}) => {
    const outputDirectory = path.join(
      BUILD_DIRECTORY,
      'screenshots',
      path.basename(file, '.spec.ts'),
    );
    const display = await createDisplay(page);

    await provide(async (name, variantNames = []) => {
      if (project.name === 'screenshots') {
        await writeScreenshots(
          page,
          display,
          path.join(outputDirectory, name),
          ['light', 'dark', ...variantNames],
        );
      }
      await expectAccessible(page, name);
    });
  },
});

export {expect};

import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import path from 'node:path';

import {BUILD_DIRECTORY} from '../../dev/paths';
import {createDisplay, type Display, type VariantName} from './display';
import {expect, test as deviceTest} from './fixtures';

const RECHECK_DELAY_MS = 2000;

type OptionalVariantName = Exclude<VariantName, 'light' | 'dark'>;

interface Fixtures {
  /**
   * Checks the page's current state with axe. The `screenshots` project also
   * writes it, in light, dark and each of `variantNames`, to
   * `build/screenshots/<spec file>/<name>.<variant>.png`.
   */
  captureState(
    name: string,
    variantNames?: OptionalVariantName[],
  ): Promise<void>;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

async function expectAccessible(page: Page, stateName: string): Promise<void> {
  if ((await findSeriousViolations(page)).length > 0) {
    // Text has too little contrast while it fades in, so only a lasting violation counts.
    await page.waitForTimeout(RECHECK_DELAY_MS);
    expect
      .soft(await findSeriousViolations(page), `axe violations in ${stateName}`)
      .toEqual([]);
  }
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

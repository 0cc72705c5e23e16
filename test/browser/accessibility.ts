import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const RECHECK_DELAY_MS = 2000;
const MIN_TARGET_SIZE = 48;
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'slider',
  'switch',
  'tab',
];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...CONTROL_ROLES.map(role => `[role="${role}"]`),
].join(',');

async function findAxeViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({visible: true})
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => control.closest('[aria-hidden="true"]') === null)
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            control =>
              `target size ${control.offsetWidth}×${control.offsetHeight}: ${control.ariaLabel}`,
          ),
      MIN_TARGET_SIZE,
    );
}

async function findViolations(page: Page): Promise<string[]> {
  return [
    ...(await findAxeViolations(page)),
    ...(await findSmallTargets(page)),
  ];
}

/** Expects no serious or critical axe violation and no control under 48 points. */
export async function expectAccessible(
  page: Page,
  stateName: string,
): Promise<void> {
  if ((await findViolations(page)).length > 0) {
    // Text has too little contrast while it fades in, so only a lasting violation counts.
    await page.waitForTimeout(RECHECK_DELAY_MS);
    expect
      .soft(
        await findViolations(page),
        `accessibility violations in ${stateName}`,
      )
      .toEqual([]);
  }
}

import type {Page} from '@playwright/test';

import {pullRecords} from '../../dev/backend/accounts';
import {getY} from '../../src/screens/today/chart/chartScale';
import {getPlanId} from '../../src/utils/recordIds';
import {expect, test} from '../browser/fixtures';
import {expectHeading, tapButton} from '../browser/interactions';
import {TEST_DATE} from '../factories';
import {buildPlannedDay} from '../plans/planRecords';
import {logActivity, logPain} from '../browser/loggingActions';

const WALKING_CHECKBOX = {name: 'Done: Walking at 8:00'};
const PIXELS_PER_PAIN_LEVEL = getY(0) - getY(1);

function buildActivePlanDay(userId: string) {
  return buildPlannedDay({id: getPlanId(userId, TEST_DATE), status: 'active'});
}

/** Returns how far the sheet's drawn curve peaks above the saved one, in pain levels. */
async function measureCurveRise(page: Page): Promise<number> {
  const getPeakY = (testId: string) =>
    page
      .getByRole('dialog')
      .getByTestId(testId)
      .evaluate((path: SVGPathElement) => path.getBBox().y);
  const pixelCount =
    (await getPeakY('saved-curve')) - (await getPeakY('expected-curve'));
  return pixelCount / PIXELS_PER_PAIN_LEVEL;
}

async function lengthenGardening(page: Page): Promise<void> {
  await tapButton(page, /^Adjust Gardening, Trigger/);
  await expect.poll(() => measureCurveRise(page)).toBeCloseTo(0);
  for (let stepIndex = 0; stepIndex < 6; stepIndex += 1) {
    await tapButton(page, 'Longer');
  }
}

test('Acceptance check 2: baseline progress', async ({
  page,
  launchSignedIn,
}) => {
  await launchSignedIn();
  await expectHeading(page, 'No entries yet, log your first activity.');

  await logActivity(page, 'Walking');
  await logPain(page, 4);

  await expectHeading(page, 'Day 1 of 7');
});

test('Acceptance check 6: plan adjustment', async ({page, launchSignedIn}) => {
  await launchSignedIn({records: buildActivePlanDay});

  await lengthenGardening(page);

  await expect.poll(() => measureCurveRise(page)).toBeCloseTo(1.5, 1);
  await expect(page.getByText('14:00 • 55 min')).toBeAttached();

  await tapButton(page, 'Save change');
  await expect(page.getByText('14:00 • 85 min')).toBeVisible();
});

test('a seventh day unlocks a plan whose curve rises with a longer trigger', async ({
  page,
  launchSignedIn,
}) => {
  await launchSignedIn({demoDiary: 'day6'});
  await expectHeading(page, 'Day 6 of 7');

  await logActivity(page, 'Walking');
  await logPain(page, 4);
  await tapButton(page, 'See my plan');
  await lengthenGardening(page);

  await expect.poll(() => measureCurveRise(page)).toBeGreaterThan(0.5);
});

test('Done takes 1 tap from Today', async ({page, launchSignedIn}) => {
  const account = await launchSignedIn({records: buildActivePlanDay});

  await page.getByRole('checkbox', WALKING_CHECKBOX).tap();

  await expect
    .poll(async () => (await pullRecords(account)).activityEntries)
    .toContainEqual(expect.objectContaining({source: 'plan', deleted: false}));
});

test('two taps on Done 80 ms apart give one entry on the phone and the server', async ({
  page,
  launchSignedIn,
}) => {
  const account = await launchSignedIn({records: buildActivePlanDay});

  await page.getByRole('checkbox', WALKING_CHECKBOX).dblclick({delay: 40});

  await expect(page.getByText('From plan')).toHaveCount(1);
  await expect
    .poll(async () => {
      const {activityEntries} = await pullRecords(account);
      return activityEntries.filter(entry => entry.source === 'plan');
    })
    .toMatchObject([{deleted: false}]);
});

test('a new device shows the stored plan instead of generating one', async ({
  createAccount,
  launchSecondDevice,
}) => {
  await createAccount({records: buildActivePlanDay});

  const page = await launchSecondDevice();

  await expect(page.getByText('14:00 • 55 min')).toBeVisible();
});

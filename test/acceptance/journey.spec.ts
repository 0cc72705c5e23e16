import type {Page} from '@playwright/test';

import {pullRecords} from '../../dev/backend/accounts';
import {goOffline, goOnline} from '../browser/device';
import {expect, test} from '../browser/fixtures';
import {tapButton} from '../browser/interactions';
import {logPain} from '../browser/loggingActions';
import {enterCode} from '../browser/onboardingActions';
import {TEST_NOW} from '../factories';
import {buildLoggedDays} from '../plans/planRecords';

function getWalkingCheckbox(page: Page) {
  return page.getByRole('checkbox', {name: 'Done: Walking at 8:00'});
}

async function relaunchApp(page: Page, timestamp: string) {
  await page.clock.setSystemTime(timestamp);
  await page.reload();
}

test('a launch after ten days without entries plans the usual activities', async ({
  page,
  launchSignedIn,
}) => {
  await launchSignedIn({records: buildLoggedDays(8, '2026-01-01')});

  await expect(getWalkingCheckbox(page)).toBeVisible();
});

test('a plan keeps its done block when the device date returns to it', async ({
  page,
  launchSignedIn,
}) => {
  await launchSignedIn({records: buildLoggedDays(8)});
  await getWalkingCheckbox(page).tap();
  await expect(getWalkingCheckbox(page)).toBeChecked();
  await relaunchApp(page, '2026-01-13T01:00:00.000Z');
  await expect(getWalkingCheckbox(page)).not.toBeChecked();

  await relaunchApp(page, TEST_NOW);

  await expect(getWalkingCheckbox(page)).toBeChecked();
});

test('a plan is generated offline', async ({page, launchSignedIn}) => {
  await goOffline(page);

  await launchSignedIn({records: buildLoggedDays(8)});

  await expect(getWalkingCheckbox(page)).toBeVisible();
});

test('an offline entry is uploaded once after a revoked session and a new sign-in', async ({
  page,
  launchSignedIn,
  createAccount,
  readCode,
}) => {
  await goOffline(page);
  const {http, tokens} = await launchSignedIn();
  const otherSession = await createAccount();
  await logPain(page, 6);
  await http.post('/auth/sign-out', {refreshToken: tokens.refreshToken});

  await goOnline(page);
  await tapButton(page, 'E-mail me a code');
  await enterCode(page, await readCode());

  await expect
    .poll(async () => (await pullRecords(otherSession)).painEntries)
    .toMatchObject([{level: 6}]);
});

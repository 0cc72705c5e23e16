import type {Page} from '@playwright/test';

import {pullRecords} from '../../dev/backend/accounts';
import {goOffline, goOnline, readStorageKeys} from '../browser/device';
import {expect, test} from '../browser/fixtures';
import {tapButton} from '../browser/interactions';
import {logActivity} from '../browser/loggingActions';

const SYNC_ERROR_TEXT = /We can’t sync just now/;

function getWalkRow(page: Page) {
  return page.getByRole('button', {name: /^Walking.*Logged by you/});
}

async function logWalk(page: Page) {
  await logActivity(page, 'Walking');
  await expect(getWalkRow(page)).toBeVisible();
}

test('Acceptance check 8: offline logging', async ({
  page,
  launchSignedIn,
  launchSecondDevice,
}) => {
  await goOffline(page);
  const account = await launchSignedIn();
  const fetchEntries = async () => (await pullRecords(account)).activityEntries;

  await test.step('the entry persists across a restart in airplane mode', async () => {
    await logWalk(page);
    await page.reload();
    await expect(getWalkRow(page)).toBeVisible();
    await expect(page.getByText(/You’re offline/)).toBeVisible();
    expect(await fetchEntries()).toEqual([]);
  });

  await test.step('it reaches the server on reconnect', async () => {
    await goOnline(page);
    await expect.poll(fetchEntries).toHaveLength(1);
  });

  await expect(getWalkRow(await launchSecondDevice())).toBeVisible();
});

test('an entry appears on a second open device without a touch', async ({
  page,
  launchSignedIn,
  launchSecondDevice,
}) => {
  await launchSignedIn();
  const secondPage = await launchSecondDevice();
  await expect(secondPage.getByText('No entries yet')).toBeVisible();

  await logWalk(page);

  await expect(getWalkRow(secondPage)).toBeVisible();
});

test('a server error shows a notice until a retry succeeds', async ({
  page,
  launchSignedIn,
}) => {
  await page.route('**/sync*', route => route.fulfill({status: 503}));
  const account = await launchSignedIn();
  await logWalk(page);
  await expect(page.getByText(SYNC_ERROR_TEXT)).toBeVisible();

  await page.unroute('**/sync*');
  await page.clock.fastForward('05:00');

  await expect(page.getByText(SYNC_ERROR_TEXT)).toBeHidden();
  expect((await pullRecords(account)).activityEntries).toHaveLength(1);
});

test('deleting the account elsewhere wipes a device with an open sheet', async ({
  page,
  launchSignedIn,
}) => {
  const account = await launchSignedIn();
  await tapButton(page, 'Log activity');
  const categoryOption = page.getByRole('radio', {name: 'Walking'});
  await expect(categoryOption).toBeVisible();

  await account.http.delete('/account');

  await expect(categoryOption).toBeHidden();
  await expect.poll(() => readStorageKeys(page)).toEqual([]);
});

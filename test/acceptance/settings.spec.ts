import {readFile} from 'node:fs/promises';

import type {Page} from '@playwright/test';
import Papa from 'papaparse';

import {pullRecords} from '../../dev/backend/accounts';
import {goOffline} from '../browser/device';
import {expect, test} from '../browser/fixtures';
import {tapButton} from '../browser/interactions';
import {
  enterCode,
  getEmailField,
  submitEmail,
} from '../browser/onboardingActions';
import {
  addReminder,
  confirmDeletion,
  logRefusedEntry,
  openSettings,
} from '../browser/settingsActions';
import {buildPainEntry, buildReminder, TEST_NOW} from '../factories';

const RECORDS = {
  painEntries: [buildPainEntry()],
  reminders: [buildReminder({time: '09:00'})],
};
const WIPED_DEVICE = {storageKeys: [], tokens: null, scheduledTimes: []};

function readDeviceState(page: Page) {
  return page.evaluate(async () => {
    const {storage, tokenStorage, reminderScheduler} = window.previewAdapters;
    return {
      storageKeys: await storage.getAllKeys(),
      tokens: await tokenStorage.readTokens(),
      scheduledTimes: reminderScheduler.getSchedule().map(({time}) => time),
    };
  });
}

function expectScheduledTimes(page: Page, scheduledTimes: string[]) {
  return expect
    .poll(() => readDeviceState(page))
    .toMatchObject({scheduledTimes});
}

async function allowSeededReminder(page: Page) {
  await openSettings(page, 'Allow notifications');
  await tapButton(page, 'Allow');
  await expectScheduledTimes(page, ['09:00']);
}

test('Acceptance check 11: reminder delivery', async ({
  page,
  launchSignedIn,
}) => {
  const notification = page.getByRole('alert', {name: 'Notification'});
  await launchSignedIn();
  await addReminder(page, '12:02');
  await page.clock.setSystemTime(TEST_NOW);
  await tapButton(page, 'Allow');
  await expectScheduledTimes(page, ['12:02']);

  await page.clock.fastForward('01:00');
  await expect(notification).toBeHidden();
  await page.clock.fastForward('01:00');

  await notification.getByText('Have a moment to check in?').tap();
  await expect(
    page.getByRole('heading', {name: 'How is your pain?'}),
  ).toBeVisible();
});

test('a refused permission disables reminders until the system settings allow it', async ({
  page,
  launchSignedIn,
}) => {
  await launchSignedIn();
  await addReminder(page, '20:00');
  await tapButton(page, 'Refuse');
  await expect(page.getByRole('switch')).toBeDisabled();
  await expectScheduledTimes(page, []);

  await tapButton(page, 'Open phone settings');
  await tapButton(page, 'Allow');

  await expect(page.getByRole('switch')).toBeChecked();
  await expectScheduledTimes(page, ['20:00']);
});

test('a reminder syncs to a second device', async ({
  page,
  launchSignedIn,
  launchSecondDevice,
}) => {
  await launchSignedIn();
  await addReminder(page, '20:00');

  const secondPage = await launchSecondDevice();
  await openSettings(secondPage);

  await expect(
    secondPage.getByRole('switch', {name: 'Reminder at 20:00'}),
  ).toBeVisible();
});

test('Acceptance check 12: account deletion', async ({
  page,
  launchSignedIn,
  email,
  readCode,
}) => {
  await launchSignedIn({records: RECORDS});
  await allowSeededReminder(page);

  await tapButton(page, 'Delete account');
  await confirmDeletion(page);

  await expect.poll(() => readDeviceState(page)).toEqual(WIPED_DEVICE);
  await submitEmail(page, email);
  await enterCode(page, await readCode());
  await expect(page.getByRole('alert')).toContainText(
    'This account has been deleted',
  );
});

test('deletion while offline deletes nothing and says so', async ({
  page,
  launchSignedIn,
}) => {
  const account = await launchSignedIn({records: RECORDS});
  await openSettings(page, 'Delete account');
  await goOffline(page);

  await confirmDeletion(page);

  await expect(page.getByRole('alert')).toContainText(
    'Nothing has been deleted',
  );
  expect((await readDeviceState(page)).storageKeys).not.toEqual([]);
  expect((await pullRecords(account)).painEntries).toHaveLength(1);
});

test('signing out cancels reminders and leaves no key in either store', async ({
  page,
  launchSignedIn,
}) => {
  await launchSignedIn({records: RECORDS});
  await allowSeededReminder(page);

  await tapButton(page, 'Sign out');
  await tapButton(page, 'Yes, sign out');

  await expect(getEmailField(page)).toBeVisible();
  await expect.poll(() => readDeviceState(page)).toEqual(WIPED_DEVICE);
});

test('the export holds every entry while offline', async ({
  page,
  launchSignedIn,
}) => {
  const notes = ['three years ago', 'sore, "sharp"\nå'];
  await launchSignedIn({
    records: {
      painEntries: [
        buildPainEntry({at: '2023-01-12T10:00:00.000Z', note: notes[0]}),
        buildPainEntry({note: notes[1]}),
      ],
    },
  });
  await goOffline(page);
  await page.reload();
  const download = page.waitForEvent('download');

  await openSettings(page, 'Export my data');

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(Papa.parse(csv, {header: true}).data).toMatchObject(
    notes.map(note => ({Note: note})),
  );
});

test('a password set in Settings signs the user in', async ({
  page,
  launchSignedIn,
  email,
}) => {
  const password = 'quiet river morning';
  const {http} = await launchSignedIn();
  await openSettings(page, 'Password');

  await page.getByLabel('New password').fill(password);
  await tapButton(page, 'Save password');

  await expect(page.getByText('Password saved')).toBeVisible();
  const response = await http.post('/auth/password', {email, password});
  expect(response.status).toBe(200);
});

test('an entry that the server refused can be discarded', async ({
  page,
  launchSignedIn,
}) => {
  await launchSignedIn();
  await logRefusedEntry(page);
  await openSettings(page, 'Sync, Needs a look');
  await expect(page.getByText('Its time is in the future')).toBeVisible();

  await tapButton(page, 'Discard');
  await tapButton(page, 'Discard change');

  await expect(
    page.getByText('Everything on this phone is saved'),
  ).toBeVisible();
});

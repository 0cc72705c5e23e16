import {expect, test} from '../browser/captureFixtures';
import {goOffline} from '../browser/device';
import {tapButton} from '../browser/interactions';
import {
  addReminder,
  confirmDeletion,
  logRefusedEntry,
  openSettings,
} from '../browser/settingsActions';

test.beforeEach(({launchSignedIn}) => launchSignedIn({demoDiary: 'day3'}));

test('reminders', async ({page, captureState}) => {
  await openSettings(page);
  await captureState('settingsEmpty', ['full']);

  await addReminder(page, '09:00');
  await tapButton(page, 'Allow');
  await addReminder(page, '13:30');
  await page.getByRole('switch', {name: 'Reminder at 13:30'}).tap();
  await expect(page.getByText('Reminder set for')).toBeHidden();
  await page.getByRole('heading', {name: 'Settings'}).scrollIntoViewIfNeeded();
  await captureState('settings', ['small', 'largeText', 'smallLargeText']);

  await tapButton(page, 'Change the 13:30 reminder');
  await captureState('reminderSheet', ['small', 'largeText']);

  await page.getByRole('radio', {name: 'Morning'}).tap();
  await tapButton(page, 'Save');
  await captureState('reminderDuplicate');
});

test('reminder limit', async ({page, captureState}) => {
  await addReminder(page, '09:00');
  await tapButton(page, 'Allow');
  await addReminder(page, '13:30');
  await addReminder(page, '20:00');
  await expect(page.getByText(/up to 3 reminders/)).toBeVisible();
  await captureState('reminderLimit');
});

test('refused notification permission', async ({page, captureState}) => {
  await addReminder(page, '09:00');
  await tapButton(page, 'Refuse');
  await captureState('remindersRefused');
});

test('appearance', async ({page, captureState}) => {
  await openSettings(page, 'Appearance');
  await captureState('appearance', ['small', 'largeText']);

  for (const accent of ['Green', 'Purple']) {
    await page.getByRole('radio', {name: accent}).tap();
    await captureState(`appearance${accent}`);
  }
});

test('password', async ({page, captureState}) => {
  await openSettings(page, 'Password');
  await captureState('password', ['small', 'largeText']);

  await goOffline(page);
  await page.getByLabel('New password').fill('short');
  await tapButton(page, 'Save password');
  await captureState('passwordInvalidOffline');
});

test('password request', async ({page, captureState}) => {
  await openSettings(page, 'Password');
  await page.getByLabel('New password').fill('a long enough phrase');
  await page.route('**/password', route => route.fulfill({status: 500}), {
    times: 1,
  });
  await tapButton(page, 'Save password');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState('passwordServerError');

  await tapButton(page, 'Save password');
  await expect(page.getByRole('status')).toBeVisible();
  await captureState('passwordSaved');
});

test('sync status', async ({page, captureState}) => {
  await openSettings(page, 'Sync, Up to date');
  await captureState('sync');

  await page.route('**/sync?*', route => route.fulfill({status: 500}));
  await tapButton(page, 'Sync now');
  await captureState('syncError');

  await goOffline(page);
  await captureState('syncOffline');
});

test('failed sync item', async ({page, captureState}) => {
  await logRefusedEntry(page);
  await expect(page.getByText('Pain logged')).toBeVisible();
  await page.clock.fastForward('01:00');
  await openSettings(page, /^Sync,/);
  await captureState('syncFailed', ['small', 'largeText']);

  await tapButton(page, 'Discard');
  await captureState('syncDiscard');

  await tapButton(page, 'Cancel');
  await tapButton(page, 'Back');
  await tapButton(page, 'Sign out');
  await captureState('signOutUnsent', ['small', 'largeText']);
});

test('sign out', async ({page, captureState}) => {
  await openSettings(page, 'Sign out');
  await captureState('signOut');
});

test('disclaimer and urgent help', async ({page, captureState}) => {
  await openSettings(page, 'Medical disclaimer');
  await captureState('disclaimer', ['full', 'largeText']);

  await tapButton(page, 'When to get urgent help');
  await captureState('urgentHelp', ['full', 'small', 'largeText']);
});

test('delete account', async ({page, captureState}) => {
  await openSettings(page, 'Delete account');
  await captureState('deleteAccount', ['small', 'largeText']);

  await tapButton(page, 'Continue to delete');
  await tapButton(page, 'Delete my account');
  await captureState('deleteAccountInvalid');

  await tapButton(page, 'Close');
  await goOffline(page);
  await confirmDeletion(page);
  await captureState('deleteAccountOffline', ['small']);
});

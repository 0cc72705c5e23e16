import {expect, test} from '../browser/captureFixtures';
import {tapButton} from '../browser/interactions';
import {submitPain} from '../browser/loggingActions';
import {blockStorageReads, rejectStorageWrites} from '../browser/storageFaults';
import {buildActivityEntry, buildCategory} from '../factories';

test('Log pain', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn({demoDiary: 'day3'});
  await tapButton(page, 'Log pain');
  await captureState('painEmpty');

  await page.getByRole('slider').tap();
  await tapButton(page, 'Less pain');
  await captureState('painFilled', ['small', 'largeText', 'smallLargeText']);

  await page.getByLabel('Pain level').fill('11');
  await tapButton(page, /Change$/);
  await tapButton(page, '15 minutes later');
  await captureState('painInvalid', ['largeText']);

  await page.getByLabel('Add a note').fill('Stiff after the long drive');
  await tapButton(page, 'Close');
  await captureState('discardPrompt');
});

test('pending save', async ({page, launchSignedIn, captureState}) => {
  // A save waits for the read of an older month.
  await blockStorageReads(page, 'painEntries/2025-11');
  await launchSignedIn({demoDiary: 'twelveWeeks'});
  await submitPain(page, 5);
  await expect(page.getByRole('button', {name: 'Save'})).toBeDisabled();
  await captureState('painSaving');
});

test('failed save', async ({page, launchSignedIn, captureState}) => {
  await rejectStorageWrites(page, 'painEntries/');
  await launchSignedIn();
  await submitPain(page, 10);
  await expect(page.getByText(/could not be saved/)).toBeVisible();
  await captureState('painSaveFailed', ['small', 'smallLargeText']);
});

test('Log activity', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn();
  await tapButton(page, 'Log activity');
  await tapButton(page, 'Save');
  await expect(page.getByText('Choose what you did.')).toBeVisible();
  await captureState('activityMissingCategory');

  await page.getByRole('radio', {name: 'Walking'}).tap();
  await captureState('activityFilled', [
    'small',
    'largeText',
    'smallLargeText',
  ]);

  await tapButton(page, 'More');
  await captureState('activityAllCategories');

  await tapButton(page, 'Save');
  await expect(
    page.getByText('Activity logged', {exact: true}).last(),
  ).toBeVisible();
  await captureState('activitySaved');
});

test('Edit an activity', async ({page, launchSignedIn, captureState}) => {
  const category = buildCategory({
    name: 'Looking after the grandchildren all week',
    icon: 'baby',
  });
  const activityEntries = [30, 720].map(durationMin =>
    buildActivityEntry({categoryId: category.id, durationMin}),
  );
  await launchSignedIn({records: {categories: [category], activityEntries}});
  await tapButton(page, /720 min/);
  await captureState('activityOverlap');

  await page.getByLabel('Minutes').fill('721');
  await captureState('activityInvalid');

  await tapButton(page, 'Delete');
  await expect(page.getByText('Entry deleted')).toBeVisible();
  await captureState('activityDeleted');
});

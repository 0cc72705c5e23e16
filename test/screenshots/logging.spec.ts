import {expect, test} from '../browser/captureFixtures';
import {tapButton} from '../browser/interactions';
import {buildActivityEntry, buildCategory} from '../factories';

test('Log pain', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn({demoDiary: 'day3'});
  await tapButton(page, 'Log pain');
  await captureState('painEmpty');

  await page.getByRole('slider').tap();
  await tapButton(page, 'Less pain');
  await captureState('painFilled', ['small', 'largeText']);

  await page.getByLabel('Pain level').fill('11');
  await tapButton(page, /Change$/);
  await tapButton(page, '15 minutes later');
  await captureState('painInvalid', ['largeText']);

  await page.getByLabel('Add a note').fill('Stiff after the long drive');
  await tapButton(page, 'Close');
  await captureState('discardPrompt');
});

test('Log activity', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn();
  await tapButton(page, 'Log activity');
  await page.getByRole('radio', {name: 'Walking'}).tap();
  await captureState('activityFilled', ['small', 'largeText']);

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
  await captureState('activityOverlap', ['full']);

  await page.getByLabel('Minutes').fill('721');
  await captureState('activityInvalid', ['full']);
});

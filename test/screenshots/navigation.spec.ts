import {expect, test} from '../browser/captureFixtures';

test('tab bar', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn({demoDiary: 'day3'});
  await page.getByRole('tab', {name: 'Settings'}).tap();
  await expect(
    page.getByRole('tab', {name: 'Settings', selected: true}),
  ).toBeVisible();

  await captureState('tabBar', ['small', 'largeText']);
});

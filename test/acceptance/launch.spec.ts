import {goOffline} from '../browser/device';
import {expect, test} from '../browser/fixtures';

test('a signed-in user can launch the app offline', async ({
  page,
  launchSignedIn,
}) => {
  await launchSignedIn();
  await goOffline(page);

  await page.reload();

  await expect(
    page.getByRole('tab', {name: 'Today', selected: true}),
  ).toBeVisible();
});

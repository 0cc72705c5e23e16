import {pullRecords} from '../../dev/backend/accounts';
import {setLargeText} from '../browser/display';
import {expect, test} from '../browser/fixtures';
import {tapButton} from '../browser/interactions';
import {openSettings} from '../browser/settingsActions';
import {buildActivityEntry, buildCategory} from '../factories';

test('Acceptance check 10: category in use', async ({page, launchSignedIn}) => {
  const cycling = buildCategory({name: 'Cycling'});
  const account = await launchSignedIn({
    records: {
      categories: [cycling],
      activityEntries: [buildActivityEntry({categoryId: cycling.id})],
    },
  });
  await openSettings(page, 'Categories');

  await tapButton(page, 'Cycling');
  await expect(page.getByRole('button', {name: 'Archive'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Delete'})).toHaveCount(0);

  await tapButton(page, 'Archive');
  await expect(
    page.getByRole('button', {name: 'Restore Cycling'}),
  ).toBeVisible();
  await expect
    .poll(async () => (await pullRecords(account)).categories)
    .toContainEqual(
      expect.objectContaining({id: cycling.id, archived: true, deleted: false}),
    );
});

test('a new category appears on a second device', async ({
  page,
  launchSignedIn,
  launchSecondDevice,
}) => {
  await launchSignedIn();
  await openSettings(page, 'Categories');

  await tapButton(page, 'New category');
  await page.getByRole('textbox', {name: 'Name'}).fill('Choir');
  await tapButton(page, 'Save');

  const secondDevice = await launchSecondDevice();
  await openSettings(secondDevice, 'Categories');
  await expect(secondDevice.getByRole('button', {name: 'Choir'})).toBeVisible();
});

test('the name field and Save stay visible at 200% text, 320 points wide, above a keyboard', async ({
  page,
  launchSignedIn,
}) => {
  await launchSignedIn();
  await openSettings(page, 'Categories');
  await tapButton(page, 'New category');
  // The height of a 568-point screen less a 253-point keyboard.
  await page.setViewportSize({width: 320, height: 315});
  await setLargeText(page, true);

  const nameInput = page.getByRole('textbox', {name: 'Name'});
  await nameInput.fill('Walking the dog around the big reservoir');

  await expect(nameInput).toBeInViewport({ratio: 1});
  await expect(page.getByRole('button', {name: 'Save'})).toBeInViewport({
    ratio: 1,
  });
});

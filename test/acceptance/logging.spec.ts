import {setLargeText} from '../browser/display';
import {expect, test} from '../browser/fixtures';
import {tapButton} from '../browser/interactions';
import {buildCategory} from '../factories';

test('Acceptance check 4: pain validation', async ({page, launchSignedIn}) => {
  await launchSignedIn();
  await tapButton(page, 'Log pain');

  await test.step('level 11 is refused', async () => {
    await page.getByLabel('Pain level').fill('11');
    await tapButton(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText(
      'Choose a whole number from 0 to 10.',
    );
  });

  await test.step('a time one hour ahead is refused', async () => {
    await page.getByLabel('Pain level').fill('4');
    await tapButton(page, /Change$/);
    await tapButton(page, /^12:\d\d$/);
    await page.getByLabel('Time', {exact: true}).fill('13:00');
    await tapButton(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText(/in the future/);
  });

  await page.reload();
  await expect(page.getByText('No entries yet')).toBeVisible();
});

test('pain is logged in 3 taps from Today', async ({page, launchSignedIn}) => {
  await launchSignedIn();

  await tapButton(page, 'Log pain');
  await page.getByRole('slider', {name: 'Pain scale'}).tap();
  await tapButton(page, 'Save');

  await expect(
    page.getByRole('button', {name: 'Level 5, Moderate pain'}),
  ).toBeVisible();
});

test('an activity is logged in 3 taps from Today', async ({
  page,
  launchSignedIn,
}) => {
  await launchSignedIn();

  await tapButton(page, 'Log activity');
  await page.getByRole('radio', {name: 'Walking'}).tap();
  await tapButton(page, 'Save');

  await expect(
    page.getByRole('button', {name: /^Walking, .*30 min/}),
  ).toBeVisible();
});

test.describe('at 200% text in the space above a small phone’s keyboard', () => {
  const categoryName = 'Looking after the grandchildren all week';

  test.use({viewport: {width: 320, height: 320}});

  test.beforeEach(async ({page, launchSignedIn}) => {
    await launchSignedIn({
      records: {categories: [buildCategory({name: categoryName})]},
    });
    await setLargeText(page, true);
  });

  test('pain level 10 is not clipped', async ({page}) => {
    await tapButton(page, 'Log pain');
    const levelInput = page.getByLabel('Pain level');
    await levelInput.fill('10');

    expect(
      await levelInput.evaluate(input => input.scrollWidth - input.clientWidth),
    ).toBe(0);
  });

  test('a 40-character category name wraps', async ({page}) => {
    await tapButton(page, 'Log activity');

    expect(
      await page.getByText(categoryName).evaluate(label => label.scrollWidth),
    ).toBeLessThan(320);
  });

  for (const buttonName of ['Log pain', 'Log activity']) {
    test(`${buttonName} keeps Save on the screen`, async ({page}) => {
      await tapButton(page, buttonName);

      await expect(page.getByRole('button', {name: 'Save'})).toBeInViewport({
        ratio: 1,
      });
    });
  }
});

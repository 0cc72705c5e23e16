import {STARTER_CATEGORIES} from '../../src/constants/categories';
import type {StarterCategoryKey} from '../../src/constants/categories';
import {getStarterCategoryId} from '../../src/utils/recordIds';
import {test} from '../browser/captureFixtures';
import {expectHeading, tapButton} from '../browser/interactions';
import {openSettings} from '../browser/settingsActions';
import {buildCategory} from '../factories';

test('list and editing', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn({demoDiary: 'day6'});
  await openSettings(page, 'Categories');
  await captureState('list', ['small', 'largeText']);

  await tapButton(page, 'Gardening');
  await captureState('inUse', ['small', 'largeText']);

  await tapButton(page, 'Archive');
  await expectHeading(page, 'Archived');
  await captureState('archived', ['full']);
});

test('creation and deletion', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn();
  await openSettings(page, 'Categories');
  await tapButton(page, 'New category');
  const nameInput = page.getByRole('textbox', {name: 'Name'});
  await nameInput.fill('walking');
  await tapButton(page, 'Save');
  await captureState('duplicateName');

  await nameInput.fill('Swimming');
  await tapButton(page, 'Save');
  await tapButton(page, 'Swimming');
  await captureState('unused');

  await tapButton(page, 'Delete');
  await captureState('deleted');
});

test('no active category', async ({page, launchSignedIn, captureState}) => {
  const starterKeys = Object.keys(STARTER_CATEGORIES) as StarterCategoryKey[];
  await launchSignedIn({
    records: userId => ({
      categories: [
        ...starterKeys.map(key =>
          buildCategory({id: getStarterCategoryId(userId, key), deleted: true}),
        ),
        buildCategory({
          name: 'Walking the dog around the big reservoir',
          archived: true,
        }),
      ],
    }),
  });
  await openSettings(page, 'Categories');
  await captureState('empty', ['small', 'largeText']);
});

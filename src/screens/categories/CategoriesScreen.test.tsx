import {screen} from '@testing-library/react-native';

import {
  buildActivityEntry,
  buildCategory,
  buildGoal,
} from '../../../test/factories';
import {
  doubleTapButton,
  pressButton,
  pressSheetButton,
  selectRadio,
  typeText,
} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {CATEGORY_ICON_NAMES} from '../../components/categoryIcons';
import {CATEGORY_COLOURS} from '../../constants/categories';
import translations from '../../i18n/locales/en/categories.json';
import {selectCategories} from '../../store/records/selectors';
import type {RecordSet} from '../../types/records';
import {CategoriesScreen} from './CategoriesScreen';

const walking = buildCategory();
const archivedCycling = buildCategory({name: 'Cycling', archived: true});
const activityEntries = [buildActivityEntry({categoryId: walking.id})];

async function renderCategories(records: Partial<RecordSet> = {}) {
  const {adapters, store} = await renderScreen(CategoriesScreen, {records});
  return {
    storage: adapters.storage,
    getCategories: () => selectCategories(store.getState()),
  };
}

async function renderWalkingSheet(records: Partial<RecordSet> = {}) {
  const rendered = await renderCategories({categories: [walking], ...records});
  await pressSheetButton('Walking');
  return rendered;
}

async function startNewCategory(name: string) {
  await pressButton('New category');
  await typeText('Name', name);
}

test('shows the empty state without active categories', async () => {
  await renderCategories({categories: [archivedCycling]});

  expect(screen.getByText('No categories to log with')).toBeOnTheScreen();
});

test('creates a category with a type, a colour and an icon', async () => {
  const {getCategories} = await renderCategories();
  await startNewCategory(' Dog  walk ');
  for (const name of ['Moderate', 'Gold', 'Dog']) {
    await selectRadio(name);
  }

  await pressButton('Save');

  expect(screen.getByRole('button', {name: 'Dog walk'})).toBeOnTheScreen();
  expect(getCategories()).toMatchObject([
    {
      name: 'Dog walk',
      type: 'moderate',
      colour: CATEGORY_COLOURS.gold,
      icon: 'dog',
    },
  ]);
});

test('describes the selected type', async () => {
  await renderWalkingSheet();

  await selectRadio('Demanding');

  expect(screen.getByText(/^Hard work/)).toBeOnTheScreen();
});

test('every icon has a label', () => {
  expect(Object.keys(translations.icons)).toEqual(CATEGORY_ICON_NAMES);
});

test.each(['Hiking', 'WALKING', 'a'.repeat(40)])(
  'renames a category to %s',
  async name => {
    const {getCategories} = await renderWalkingSheet();
    await typeText('Name', name);

    await pressButton('Save');

    expect(getCategories()).toMatchObject([{id: walking.id, name}]);
  },
);

test.each([
  [' ', /Give this category a name/],
  ['a'.repeat(41), /up to 40 characters/],
  [' walking ', /already have a category called Walking/],
  ['Cycling', /Cycling is in your archive/],
])('rejects the name %j inline', async (name, expectedMessage) => {
  const categories = [archivedCycling, walking];
  const {getCategories} = await renderCategories({categories});
  await startNewCategory(name);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getCategories()).toEqual(categories);
});

test('a double tap on Save creates one category', async () => {
  const {getCategories} = await renderCategories();
  await startNewCategory('Swimming');

  await doubleTapButton('Save');

  expect(getCategories()).toHaveLength(1);
});

test.each(['Save', 'Archive'])(
  'a failed %s shows an error and keeps the input',
  async buttonName => {
    const {storage} = await renderWalkingSheet({activityEntries});
    await typeText('Name', 'Hiking');
    storage.failOnce('write');

    await pressButton(buttonName);

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hiking');
  },
);

test('asks before discarding unsaved input', async () => {
  await renderWalkingSheet();
  await typeText('Name', 'Hiking');

  await pressButton('Close');

  expect(screen.getByRole('button', {name: 'Discard'})).toBeOnTheScreen();
});

test('deletes an unused category, with Undo', async () => {
  const {getCategories} = await renderWalkingSheet();

  await pressSheetButton('Delete');
  expect(getCategories()).toEqual([]);

  await pressButton('Undo');
  expect(getCategories()).toMatchObject([{id: walking.id}]);
});

test.each([
  ['an entry', {activityEntries}],
  ['a goal', {goals: [buildGoal({categoryId: walking.id})]}],
])('offers only Archive for a category with %s', async (_title, records) => {
  await renderWalkingSheet(records);

  expect(screen.getByRole('button', {name: 'Archive'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Delete'})).toBeNull();
});

test('archives a category, with Undo', async () => {
  const {getCategories} = await renderWalkingSheet({activityEntries});

  await pressSheetButton('Archive');
  expect(getCategories()).toMatchObject([{archived: true}]);

  await pressButton('Undo');
  expect(getCategories()).toMatchObject([{archived: false}]);
});

test('Archive keeps unsaved edits', async () => {
  const {getCategories} = await renderWalkingSheet({activityEntries});
  await typeText('Name', 'Hiking');

  await pressSheetButton('Archive');

  expect(getCategories()).toMatchObject([{name: 'Hiking', archived: true}]);
});

test('restores an archived category', async () => {
  const {getCategories} = await renderCategories({
    categories: [archivedCycling],
  });

  await pressButton('Restore Cycling');

  expect(getCategories()).toMatchObject([{archived: false}]);
});

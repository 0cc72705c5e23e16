import {screen} from '@testing-library/react-native';
import times from 'lodash/times';

import {buildCategory, buildGoal} from '../../../test/factories';
import {
  doubleTapButton,
  pressButton,
  pressSheetButton,
  selectRadio,
  typeText,
} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {selectGoals} from '../../store/records/selectors';
import type {Goal} from '../../types/records';
import {GoalsScreen} from './GoalsScreen';

const walking = buildCategory();
const walkingGoal = buildGoal({
  categoryId: walking.id,
  targetMinutesPerDay: 30,
});

function buildGoals(goalCount: number) {
  return times(goalCount, order => buildGoal({text: `Goal ${order}`, order}));
}

async function renderGoals(goals: Goal[] = []) {
  const {adapters, store} = await renderScreen(GoalsScreen, {
    records: {categories: [walking], goals},
  });
  return {
    storage: adapters.storage,
    getGoals: () => selectGoals(store.getState()),
  };
}

async function startNewGoal(text: string) {
  await pressButton('Add a goal');
  await typeText('Your goal', text);
}

test('shows the empty state without goals', async () => {
  await renderGoals();

  expect(screen.getByText('No goals yet')).toBeOnTheScreen();
});

test('appends a goal that has only text', async () => {
  const {getGoals} = await renderGoals(buildGoals(2));
  await startNewGoal('  Dance\nagain ');

  await pressButton('Save');

  expect(screen.getByRole('button', {name: 'Dance again'})).toBeOnTheScreen();
  expect(getGoals()[2]).toMatchObject({
    text: 'Dance again',
    categoryId: null,
    targetMinutesPerDay: null,
  });
});

test.each([
  ['1', 1],
  [' 45 ', 45],
  ['720', 720],
])('saves a category with minutes %j', async (minutes, targetMinutesPerDay) => {
  const {getGoals} = await renderGoals();
  await startNewGoal('Walk');
  await selectRadio('Walking');
  await typeText(/^Minutes a day/, minutes);

  await pressButton('Save');

  expect(getGoals()).toMatchObject([
    {categoryId: walking.id, targetMinutesPerDay},
  ]);
});

test('counts the length of the text in code points', async () => {
  const {getGoals} = await renderGoals();
  await startNewGoal('🌳'.repeat(120));

  await pressButton('Save');

  expect(getGoals()).toHaveLength(1);
});

test.each([
  ['blank text', ' ', '', /in a few words/],
  ['121 characters', 'a'.repeat(121), '', /up to 120 characters/],
  ['0 minutes', 'Walk', '0', /from 1 to 720/],
  ['721 minutes', 'Walk', '721', /from 1 to 720/],
  ['fractional minutes', 'Walk', '1.5', /whole minutes/],
  ['minutes without a category', 'Walk', '30', /Choose an activity/],
])('rejects %s inline', async (_title, text, minutes, expectedMessage) => {
  const {getGoals} = await renderGoals();
  await startNewGoal(text);
  await typeText(/^Minutes a day/, minutes);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getGoals()).toEqual([]);
});

test('a double tap on Save creates one goal', async () => {
  const {getGoals} = await renderGoals();
  await startNewGoal('Swim');

  await doubleTapButton('Save');

  expect(getGoals()).toHaveLength(1);
});

test('a failed save shows an error and keeps the input', async () => {
  const {storage} = await renderGoals();
  await startNewGoal('Swim');
  storage.failOnce('write');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByLabelText('Your goal')).toHaveDisplayValue('Swim');
});

test('editing the text keeps the other fields', async () => {
  const {getGoals} = await renderGoals([walkingGoal]);
  await pressButton('Walk to the park, Walking • 30 min a day');
  await typeText('Your goal', 'Walk to the shops');

  await pressButton('Save');

  expect(getGoals()).toEqual([
    {...walkingGoal, text: 'Walk to the shops', updatedAt: expect.any(String)},
  ]);
});

test('the category and the minutes can be removed', async () => {
  const {getGoals} = await renderGoals([walkingGoal]);
  await pressButton(/^Walk to the park/);

  await pressButton('Clear');
  await pressButton('Save');

  expect(getGoals()).toMatchObject([
    {categoryId: null, targetMinutesPerDay: null},
  ]);
});

test('Undo restores a deleted goal at its index', async () => {
  const {getGoals} = await renderGoals(buildGoals(3));
  await pressSheetButton('Goal 1');
  await pressSheetButton('Delete');
  expect(getGoals()).toHaveLength(2);

  await pressButton('Undo');

  expect(getGoals()[1].text).toBe('Goal 1');
});

test.each([
  ['Move up: Goal 2', ['Goal 0', 'Goal 2', 'Goal 1']],
  ['Move down: Goal 0', ['Goal 1', 'Goal 0', 'Goal 2']],
  ['Move up: Goal 0', ['Goal 0', 'Goal 1', 'Goal 2']],
])('"%s" results in %j', async (buttonName, expectedTexts) => {
  const {getGoals} = await renderGoals(buildGoals(3));
  await pressButton('Reorder');

  await pressButton(buttonName);

  expect(getGoals().map(goal => goal.text)).toEqual(expectedTexts);
});

test.each([5, 6])('lists %i goals and prevents another', async goalCount => {
  await renderGoals(buildGoals(goalCount));

  expect(screen.getAllByText(/^Goal \d/)).toHaveLength(goalCount);
  expect(screen.getByText(/up to 5 goals/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Add a goal'})).toBeNull();
});

import {act, screen} from '@testing-library/react-native';

import {buildCategory, buildGoal} from '../../../test/factories';
import {pressButton} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {TEST_USER} from '../../../test/store/seedDevice';
import {acceptDisclaimer} from '../../store/account/onboardingThunks';
import {selectAppStage} from '../../store/app/selectors';
import {selectGoals} from '../../store/records/selectors';
import type {RecordSet} from '../../types/records';
import {getStarterCategoryId} from '../../utils/recordIds';
import {GoalsSetupScreen} from './GoalsSetupScreen';

const SUGGESTION_TEXT = 'Take a short walk each day';
const walking = buildCategory({
  id: getStarterCategoryId(TEST_USER.id, 'walking'),
});

async function renderSetup(records: Partial<RecordSet> = {}) {
  const {store} = await renderScreen(GoalsSetupScreen, {records});
  await act(() => store.dispatch(acceptDisclaimer()));
  return store;
}

test.each([
  ['Skip for now', []],
  ['Go to Today', [buildGoal()]],
])('"%s" finishes the setup', async (buttonName, goals) => {
  const store = await renderSetup({goals});

  await pressButton(buttonName);

  expect(selectAppStage(store.getState())).toBe('ready');
});

test('a suggestion prefills a new goal', async () => {
  const store = await renderSetup({categories: [walking]});

  await pressButton(new RegExp(SUGGESTION_TEXT));
  await pressButton('Save');

  expect(selectGoals(store.getState())).toMatchObject([
    {text: SUGGESTION_TEXT, categoryId: walking.id, targetMinutesPerDay: 15},
  ]);
});

test.each([
  ['is archived', {categories: [{...walking, archived: true}]}],
  [
    'has a goal',
    {categories: [walking], goals: [buildGoal({categoryId: walking.id})]},
  ],
])('omits a suggestion whose category %s', async (_condition, records) => {
  await renderSetup(records);

  expect(screen.queryByText(SUGGESTION_TEXT)).toBeNull();
});

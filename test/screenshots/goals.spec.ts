import {STARTER_CATEGORIES} from '../../src/constants/categories';
import {expect, test} from '../browser/captureFixtures';
import {expectHeading, tapButton} from '../browser/interactions';
import {acceptDisclaimer, submitAnswers} from '../browser/onboardingActions';
import {openSettings} from '../browser/settingsActions';
import {QUALIFYING_ANSWERS} from '../eligibilityAnswers';
import {buildCategory, buildGoal} from '../factories';

test('setup', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn({isOnboarded: false});
  await submitAnswers(page, QUALIFYING_ANSWERS);
  await acceptDisclaimer(page);
  await expectHeading(page, 'Need an idea?');
  await captureState('setupEmpty', ['small', 'largeText']);

  await tapButton(page, /^Take a short walk/);
  await captureState('newGoal', ['small', 'largeText']);

  const minutesInput = page.getByRole('textbox', {name: 'Minutes a day'});
  await minutesInput.fill('900');
  await tapButton(page, 'Save');
  await captureState('newGoalInvalid');

  await minutesInput.fill('20');
  await tapButton(page, 'Save');
  await expect(page.getByText('Goal saved')).toBeVisible();
  await captureState('setupSaved');
});

test('five goals', async ({page, launchSignedIn, captureState}) => {
  const walking = buildCategory();
  const allotment = buildCategory({
    ...STARTER_CATEGORIES.gardening,
    name: 'Weeding and watering the whole allotment',
  });
  const goals = [
    {categoryId: walking.id, targetMinutesPerDay: 30},
    {
      text: 'Get the allotment ready for spring with the grandchildren, one raised bed at a time, and stop before I feel too worn out',
      categoryId: allotment.id,
      targetMinutesPerDay: 120,
    },
    {text: 'Cook Sunday lunch'},
    {text: 'Go back to choir'},
    {text: 'Visit the coast by train'},
  ].map((goal, order) => buildGoal({...goal, order}));
  await launchSignedIn({records: {categories: [walking, allotment], goals}});
  await openSettings(page, 'Goals');
  await captureState('list', ['small', 'largeText']);

  await tapButton(page, 'Reorder');
  await captureState('reorder', ['small', 'largeText']);

  await tapButton(page, 'Done');
  await tapButton(page, /^Get the allotment/);
  await captureState('editGoal', ['small']);

  await tapButton(page, 'Delete');
  await captureState('deleted');
});

test('archived category', async ({page, launchSignedIn, captureState}) => {
  const walking = buildCategory({archived: true});
  const goal = buildGoal({categoryId: walking.id, targetMinutesPerDay: 30});
  await launchSignedIn({records: {categories: [walking], goals: [goal]}});
  await page
    .getByText(/^Paused while/)
    .evaluate(text => text.scrollIntoView({block: 'center'}));
  await captureState('archivedOnToday');

  await openSettings(page, 'Goals');
  await captureState('archivedInList');

  await tapButton(page, /^Walk to the park/);
  await captureState('archivedInSheet');
});

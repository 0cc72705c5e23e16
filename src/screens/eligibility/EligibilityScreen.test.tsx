import {fireEvent, screen, within} from '@testing-library/react-native';

import {QUALIFYING_ANSWERS} from '../../../test/eligibilityAnswers';
import type {AnswersByQuestion} from '../../../test/eligibilityAnswers';
import {pressButton} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {selectNeedsCrisisAdvice} from '../../store/account/selectors';
import {selectAppStage} from '../../store/app/selectors';
import {EligibilityScreen} from './EligibilityScreen';

function renderEligibility() {
  return renderScreen(EligibilityScreen, {
    user: {eligibleAt: null, disclaimerAcceptedAt: null},
  });
}

async function selectAnswers(answers: AnswersByQuestion) {
  for (const [question, name] of Object.entries(answers)) {
    await fireEvent.press(
      within(screen.getByLabelText(question)).getByRole('radio', {name}),
    );
  }
}

test('preselects no answer', async () => {
  await renderEligibility();

  expect(screen.getAllByRole('radio', {checked: false})).toHaveLength(10);
});

test('qualifying answers lead to the disclaimer', async () => {
  const {store} = await renderEligibility();
  await selectAnswers(QUALIFYING_ANSWERS);

  await pressButton('Continue');

  expect(selectAppStage(store.getState())).toBe('disclaimer');
});

test.each([
  ['No', 'Are you 18 or older?', false],
  ['No', 'Have you had pain for 3 months or more?', false],
  ['Yes', 'Is your pain caused by a recent injury or surgery?', false],
  ['Yes', 'Is your pain related to cancer?', false],
  ['Yes', 'Do you have deep depression or severe anxiety?', true],
])(
  '%s to "%s" disqualifies, with needsCrisisAdvice %s',
  async (answer, question, needsCrisisAdvice) => {
    const {store} = await renderEligibility();
    await selectAnswers({...QUALIFYING_ANSWERS, [question]: answer});

    await pressButton('Continue');

    expect(selectAppStage(store.getState())).toBe('notSuitable');
    expect(selectNeedsCrisisAdvice(store.getState())).toBe(needsCrisisAdvice);
  },
);

test('one disqualifying answer is sufficient, and keeps the crisis advice', async () => {
  const {store} = await renderEligibility();
  await selectAnswers({'Are you 18 or older?': 'No'});

  await pressButton('Continue');

  expect(selectAppStage(store.getState())).toBe('notSuitable');
  expect(selectNeedsCrisisAdvice(store.getState())).toBe(true);
});

test('an answer can be changed until Continue', async () => {
  const {store} = await renderEligibility();
  await selectAnswers({'Are you 18 or older?': 'No'});
  await selectAnswers(QUALIFYING_ANSWERS);

  await pressButton('Continue');

  expect(selectAppStage(store.getState())).toBe('disclaimer');
});

test('marks each unanswered question', async () => {
  const {store} = await renderEligibility();
  await selectAnswers({'Is your pain related to cancer?': 'No'});

  await pressButton('Continue');

  expect(screen.getAllByText('Choose Yes or No.')).toHaveLength(4);
  expect(screen.getByText('4 questions to go')).toBeOnTheScreen();
  expect(selectAppStage(store.getState())).toBe('eligibility');
});

test('a failed write shows an error and keeps the answers', async () => {
  const {adapters} = await renderEligibility();
  await selectAnswers(QUALIFYING_ANSWERS);
  adapters.storage.failOnce('write');

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getAllByRole('radio', {checked: true})).toHaveLength(5);
});

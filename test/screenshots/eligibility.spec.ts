import {test} from '../browser/captureFixtures';
import {expectHeading, tapButton} from '../browser/interactions';
import {submitAnswers} from '../browser/onboardingActions';
import {QUALIFYING_ANSWERS} from '../eligibilityAnswers';

test.beforeEach(({launchSignedIn}) => launchSignedIn({isOnboarded: false}));

test('questions and disclaimer', async ({page, captureState}) => {
  await expectHeading(page, 'Is Evenday for you?');
  await captureState('questions', ['small', 'largeText']);

  await submitAnswers(page, {'Are you 18 or older?': 'Yes'});
  await captureState('questionsUnanswered');

  await submitAnswers(page, QUALIFYING_ANSWERS);
  await expectHeading(page, 'Before you start');
  await captureState('disclaimer', ['small', 'largeText']);

  await tapButton(page, 'Continue');
  await captureState('disclaimerNotAccepted');
});

test('not suitable', async ({page, captureState}) => {
  await submitAnswers(page, {
    ...QUALIFYING_ANSWERS,
    'Are you 18 or older?': 'No',
  });
  await expectHeading(page, /not suitable/);
  await captureState('notSuitable');
});

test('not suitable, with crisis advice', async ({page, captureState}) => {
  await submitAnswers(page, {
    'Do you have deep depression or severe anxiety?': 'Yes',
  });
  await expectHeading(page, /not suitable/);
  await captureState('notSuitableCrisis', ['small', 'largeText']);
});

import {expect, test} from '../browser/captureFixtures';
import {goOffline} from '../browser/device';
import {tapButton} from '../browser/interactions';
import {
  getExerciseRow,
  openExercise,
  openLibrary,
} from '../browser/exerciseActions';

test('library', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn();
  await openLibrary(page);
  await expect(getExerciseRow(page, 'Knee rolls')).toBeVisible();
  await captureState('rehab', ['small', 'largeText', 'smallLargeText']);

  await openLibrary(page, 'Mindfulness');
  await captureState('mindfulness');

  await openExercise(page, 'Relaxation', 'Belly breathing');
  await tapButton(page, 'Done');
  await expect(page.getByRole('button', {name: 'Undo'})).toBeVisible();
  await captureState('logged');

  await goOffline(page);
  await expect(page.getByText('Video unavailable offline')).toBeVisible();
  await captureState('offline', ['small']);
});

test('library without a cache', async ({
  page,
  launchSignedIn,
  captureState,
}) => {
  await page.route('**/exercises', route => route.abort());
  await launchSignedIn();
  await openLibrary(page);
  await expect(
    page.getByText('Exercises aren’t on this phone yet'),
  ).toBeVisible();
  await captureState('firstLaunchOffline');

  await page.route('**/exercises', route => route.fulfill({status: 500}));
  await tapButton(page, 'Retry');
  await expect(page.getByText('We couldn’t get the exercises')).toBeVisible();
  await captureState('serverError');

  await page.route('**/exercises', () => {});
  await tapButton(page, 'Retry');
  await expect(page.getByText('Getting your exercises…')).toBeVisible();
  await captureState('loading');

  await page.route('**/exercises', route =>
    route.fulfill({json: {exercises: []}}),
  );
  await page.reload();
  await openLibrary(page);
  await expect(page.getByText('Nothing here just now')).toBeVisible();
  await captureState('empty');
});

test('detail', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn();
  await openExercise(page, 'Rehab', 'Sit to stand');
  await captureState('detail', ['full', 'small', 'largeText']);

  await tapButton(page, 'Start');
  await tapButton(page, 'Pause');
  await captureState('playerPaused', ['small', 'largeText']);
});

test('video', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn();
  await openExercise(page, 'Relaxation', 'Even breathing');
  await page.getByRole('heading', {name: 'Steps'}).scrollIntoViewIfNeeded();
  await captureState('videoPoster');

  await page.route('**/videos/*', route => route.fulfill({status: 500}));
  await tapButton(page, 'Play video');
  await expect(page.getByText('The video couldn’t be played.')).toBeVisible();
  await captureState('videoError');

  await page.route('**/videos/*', () => {});
  await tapButton(page, 'Retry');
  await expect(page.getByText('Loading the video…')).toBeVisible();
  await captureState('videoLoading');

  await goOffline(page);
  await expect(
    page.getByText('The steps and the timer still work.'),
  ).toBeVisible();
  await captureState('videoOffline');
});

test('player', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn();
  await openExercise(page, 'Relaxation', 'Belly breathing');
  await tapButton(page, 'Start');
  await expect(page.getByText('Step 1 of 5')).toBeVisible();
  await page.clock.fastForward('00:49');
  await expect(page.getByRole('img', {name: /^Breathe in for/})).toBeVisible();
  await captureState('pacer', ['small', 'largeText']);

  await page.clock.fastForward('04:00');
  await expect(page.getByText('That’s the end.')).toBeVisible();
  await captureState('playerFinished');
});

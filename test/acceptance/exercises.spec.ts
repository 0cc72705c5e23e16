import type {Page} from '@playwright/test';
import {writeFile} from 'node:fs/promises';

import {pullRecords} from '../../dev/backend/accounts';
import bundledRecords from '../../server/evenday/exercises/content/exercises.json';
import {goOffline, goOnline, readStorageKeys} from '../browser/device';
import {expect, test} from '../browser/fixtures';
import {tapButton} from '../browser/interactions';
import {
  getExerciseRow,
  openExercise,
  openLibrary,
} from '../browser/exerciseActions';

async function waitForCachedLibrary(page: Page) {
  await expect.poll(() => readStorageKeys(page)).toContain('exercises');
}

test('Acceptance check 9: exercise logging', async ({page, launchSignedIn}) => {
  const account = await launchSignedIn();
  await openExercise(page, 'Rehab', 'Knee rolls');

  await tapButton(page, 'Done');

  await expect(getExerciseRow(page, 'Knee rolls')).toContainText('Done today');
  await expect
    .poll(async () => (await pullRecords(account)).activityEntries)
    .toMatchObject([
      {source: 'exercise', exerciseId: 'knee-rolls', durationMin: 3},
    ]);
});

test('a guided exercise runs to its end untouched and leads to Log pain', async ({
  page,
  launchSignedIn,
}) => {
  await launchSignedIn();
  await openExercise(page, 'Relaxation', 'Belly breathing');
  await tapButton(page, 'Start');
  await expect(page.getByText('Step 1 of 5')).toBeVisible();

  await page.clock.fastForward('04:00');
  await expect(page.getByText('That’s the end.')).toBeVisible();
  await tapButton(page, 'Done');
  await expect(page.getByText('Belly breathing logged, 4 min')).toBeVisible();
  await tapButton(page, 'Log pain now');

  await expect(page.getByRole('slider', {name: 'Pain scale'})).toBeVisible();
});

test('a first launch offline explains the missing library, which arrives on reconnect', async ({
  page,
  launchSignedIn,
}) => {
  await goOffline(page);
  await launchSignedIn();
  await openLibrary(page);
  await expect(
    page.getByText('Exercises aren’t on this phone yet'),
  ).toBeVisible();

  await goOnline(page);

  await expect(getExerciseRow(page, 'Knee rolls')).toBeVisible();
});

test('after an offline restart, steps are cached and the video is marked unavailable', async ({
  page,
  launchSignedIn,
}) => {
  await launchSignedIn();
  await waitForCachedLibrary(page);

  await goOffline(page);
  await page.reload();
  await openExercise(page, 'Relaxation', 'Even breathing');

  await expect(page.getByText('Loosen anything tight.')).toBeVisible();
  await expect(
    page.getByText('Video unavailable offline').filter({visible: true}),
  ).toBeVisible();
});

test('a new version from the publisher replaces the cached one', async ({
  page,
  server,
  launchSignedIn,
}, testInfo) => {
  const id = 'versioned-exercise';
  async function publishTitle(title: string) {
    const filePath = testInfo.outputPath('exercises.json');
    await writeFile(
      filePath,
      JSON.stringify([{...bundledRecords[0], id, title}]),
    );
    await server.runFlaskCommand(['exercises', 'import', filePath]);
  }
  await publishTitle('Hip sway');
  await launchSignedIn();
  await openLibrary(page);
  await expect(getExerciseRow(page, 'Hip sway')).toBeVisible();

  await publishTitle('Gentle hip sway');
  await page.reload();
  await openLibrary(page);

  await expect(getExerciseRow(page, 'Gentle hip sway')).toBeVisible();
  await expect(getExerciseRow(page, 'Hip sway')).toBeHidden();
});

test('the video loads through a range request and plays', async ({
  page,
  launchSignedIn,
}) => {
  await launchSignedIn();
  await openExercise(page, 'Relaxation', 'Even breathing');
  const videoResponse = page.waitForResponse('**/exercises/videos/*');

  await tapButton(page, 'Play video');

  expect((await videoResponse).status()).toBe(206);
  const video = page.getByLabel('Video for Even breathing');
  await expect
    .poll(() =>
      video.evaluate((element: HTMLVideoElement) => element.currentTime),
    )
    .toBeGreaterThan(0);
  await expect(page.getByText('Loading the video…')).toBeHidden();
});

test('an unchanged library is not downloaded again', async ({
  page,
  launchSignedIn,
}) => {
  await launchSignedIn();
  await waitForCachedLibrary(page);
  const listResponse = page.waitForResponse('**/exercises');

  await page.reload();

  expect((await listResponse).status()).toBe(304);
});

test('with reduced motion, the pacer keeps its size after an exhalation', async ({
  page,
  launchSignedIn,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await launchSignedIn();
  await openExercise(page, 'Relaxation', 'A calm place');
  await tapButton(page, 'Start');

  await tapButton(page, 'Pause');
  await tapButton(page, 'Previous step');

  const pacer = page.getByRole('img', {name: /^Breathe in for/});
  expect(await pacer.locator('svg').first().boundingBox()).toEqual(
    await pacer.boundingBox(),
  );
});

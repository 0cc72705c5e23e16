import {expect, test} from '../browser/captureFixtures';
import {goOffline} from '../browser/device';
import {tapButton} from '../browser/interactions';
import {blockStorageReads} from '../browser/storageFaults';
import {buildTriggerDiary} from '../diary/buildTriggerDiary';
import {openDiary} from '../browser/diaryActions';
import {buildPainAt} from '../diary/entries';
import {buildGoal} from '../factories';

test.describe('twelve weeks', () => {
  test.beforeEach(async ({page, launchSignedIn}) => {
    await launchSignedIn({demoDiary: 'twelveWeeks'});
    await openDiary(page);
    await expect(
      page.getByRole('button', {name: /^Gardening, Trigger, \+/}),
    ).toBeVisible();
  });

  test('chart', async ({page, captureState}) => {
    await captureState('30-days', [
      'small',
      'largeText',
      'smallLargeText',
      'full',
    ]);
    await page.getByRole('radio', {name: '7 days'}).tap();
    await captureState('7-days', ['small']);
    await page.getByRole('radio', {name: '84 days'}).tap();
    await page.getByTestId('trend-plot').tap();
    await captureState('84-days', ['small']);
  });

  test('days', async ({page, captureState}) => {
    await tapButton(page, /show entries$/);
    await expect(page.getByTestId('selected-day')).toBeInViewport();
    await captureState('past-day', ['small']);
    await tapButton(page, /choose another date$/);
    await captureState('date-picker');
    const addButton = page.getByRole('button', {
      name: /to Saturday 10 January$/,
    });
    await addButton.tap();
    await addButton.evaluate(button =>
      button.scrollIntoView({block: 'center'}),
    );
    await captureState('add-to-past-day');
  });

  test('insights', async ({page, captureState}) => {
    await tapButton(page, 'See all');
    await captureState('insights', ['small', 'full']);
    await tapButton(page, /^Gardening, Trigger/);
    await captureState('evidence-trigger', ['small', 'largeText']);
  });

  test('evidence', async ({page, captureState}) => {
    await tapButton(page, 'See all');
    for (const [stateName, rowName] of [
      ['reliever', /^Walking, /],
      ['inconclusive', /^Rest, /],
      ['neutral', /^Cooking, /],
      ['insufficient-data', /^Socialising, /],
    ] as const) {
      await tapButton(page, rowName);
      await captureState(`evidence-${stateName}`);
      await tapButton(page, 'Back');
    }
  });

  test('summary', async ({page, captureState}) => {
    await tapButton(page, 'Prepare summary');
    await captureState('summary', [
      'small',
      'largeText',
      'smallLargeText',
      'full',
    ]);
  });
});

test('loading', async ({page, launchSignedIn, captureState}) => {
  // The launch reads the first and the recent months, but not November.
  await blockStorageReads(page, 'painEntries/2025-11');
  await launchSignedIn({demoDiary: 'twelveWeeks'});
  await openDiary(page);
  const spinner = page.getByRole('progressbar', {name: 'Opening your diary…'});

  await page.getByRole('radio', {name: '84 days'}).tap();
  await expect(spinner).toBeVisible();
  await captureState('loading');

  await tapButton(page, 'Prepare summary');
  await expect(spinner).toBeVisible();
  await captureState('summary-loading');
});

test('empty', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn();
  await openDiary(page);
  await captureState('empty', ['small']);
});

test('baseline', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn({demoDiary: 'day3'});
  await openDiary(page);
  await goOffline(page);
  await captureState('baseline-offline');
  await tapButton(page, 'Prepare summary');
  await captureState('summary-too-little-data');
});

test('after a long break', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn({
    records: {painEntries: [buildPainAt('2025-09-01T09:00', 5)]},
  });
  await openDiary(page);
  await captureState('empty-period');
  await tapButton(page, 'Prepare summary');
  await captureState('summary-empty');
});

test('longest content', async ({page, launchSignedIn, captureState}) => {
  const diary = buildTriggerDiary('Digging and weeding the allotment border');
  const goal = buildGoal({
    text: 'Get the whole allotment ready for spring without needing two days on the sofa afterwards, and enjoy a cup of tea there',
    categoryId: diary.categories[0].id,
    targetMinutesPerDay: 30,
  });
  await launchSignedIn({records: {...diary, goals: [goal]}});
  await openDiary(page);
  await captureState('longest-content');
  await tapButton(page, 'Prepare summary');
  await captureState('summary-longest-content', ['full']);
});

import type {Plan} from '../../src/types/records';
import {listDates} from '../../src/utils/dates';
import {getPlanId} from '../../src/utils/recordIds';
import {expect, test} from '../browser/captureFixtures';
import {goOffline} from '../browser/device';
import {expectHeading, tapButton} from '../browser/interactions';
import {logPain} from '../browser/loggingActions';
import {rejectStorageWrites} from '../browser/storageFaults';
import {
  buildActivityEntry,
  buildGoal,
  buildPainEntry,
  TEST_DATE,
} from '../factories';
import {
  buildLoggedDays,
  buildPlannedDay,
  gardening,
  rest,
  walking,
  walkingBlock,
} from '../plans/planRecords';

test.use({now: `${TEST_DATE}T09:41:00Z`});

function seedPlan(overrides: Partial<Plan> = {}) {
  return (userId: string) =>
    buildPlannedDay({
      id: getPlanId(userId, TEST_DATE),
      status: 'active',
      ...overrides,
    });
}

test('day 0', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn();
  await expectHeading(page, 'Welcome to Evenday');
  await captureState('day0', ['small', 'largeText', 'full']);
});

test('day 3', async ({page, launchSignedIn, captureState}) => {
  const records = buildLoggedDays(2);
  await launchSignedIn({
    records: {
      ...records,
      goals: [buildGoal({categoryId: walking.id, targetMinutesPerDay: 40})],
      activityEntries: [
        ...records.activityEntries,
        buildActivityEntry({categoryId: walking.id}),
      ],
      painEntries: [
        ...records.painEntries,
        buildPainEntry({
          at: `${TEST_DATE}T07:40:00.000Z`,
          note: 'Stiff on waking',
        }),
      ],
    },
  });
  await expectHeading(page, 'Day 3 of 7');
  await captureState('day3', ['small', 'largeText', 'smallLargeText']);
});

test('unlock', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn({records: buildLoggedDays(7)});
  await expectHeading(page, 'Your first plan is ready');
  await captureState('unlock', ['small', 'largeText']);
});

test('plan', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn({demoDiary: 'twelveWeeks'});
  await expectHeading(page, 'Your plan');
  await captureState('plan', ['small', 'largeText', 'smallLargeText', 'full']);

  await page.getByRole('checkbox').first().tap();
  await expect(page.getByRole('button', {name: 'Undo'})).toBeVisible();
  await captureState('done');

  await tapButton(page, /^Adjust .* Done$/);
  await captureState('doneSheet', ['largeText']);
  await tapButton(page, 'Close');

  await tapButton(page, 'How expected pain is estimated');
  await captureState('explanation', ['small']);
});

test('failed plan save', async ({page, launchSignedIn, captureState}) => {
  await rejectStorageWrites(page, 'plans/');
  await launchSignedIn({records: buildLoggedDays(7)});
  await expectHeading(page, 'Today’s plan is not ready');
  await captureState('planSaveFailed');
});

test('activity that matches a block', async ({
  page,
  launchSignedIn,
  captureState,
}) => {
  await launchSignedIn({demoDiary: 'twelveWeeks'});
  await tapButton(page, 'Log activity');
  await page.getByRole('radio', {name: 'Walking'}).tap();
  await expect(
    page.getByRole('checkbox', {name: /^Tick off the/}),
  ).toBeChecked();
  await captureState('matchingBlock', ['small']);
});

test('block sheet', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn({demoDiary: 'twelveWeeks'});
  await tapButton(page, /^Adjust Gardening/);
  await captureState('blockSheet');

  await page.getByRole('textbox', {name: 'Minutes'}).fill('75');
  await page.getByRole('textbox', {name: 'Minutes'}).blur();
  await captureState('blockSheetLonger', [
    'small',
    'largeText',
    'smallLargeText',
  ]);

  await page.getByRole('textbox', {name: 'Minutes'}).fill('720');
  await captureState('blockSheetInvalid');

  await tapButton(page, 'Skip');
  await expect(page.getByText(/lighter than your usual day/)).toBeVisible();
  await captureState('belowFloor');

  await tapButton(page, /^Adjust Gardening/);
  await captureState('skippedSheet');
});

test('add sheet', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn({demoDiary: 'twelveWeeks'});
  await tapButton(page, 'Add to your plan');
  await page.getByRole('radio', {name: 'Walking'}).tap();
  await captureState('addSheet', ['small', 'largeText']);
});

test('flare', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn({demoDiary: 'twelveWeeks'});
  await logPain(page, 10);
  await captureState('flareOffer');

  await tapButton(page, 'See a lighter day');
  await captureState('flareSheet', ['small', 'largeText']);

  await tapButton(page, 'Make today lighter');
  await tapButton(page, 'Having a flare?');
  await captureState('flareApplied');
});

test.describe('in the evening', () => {
  test.use({now: `${TEST_DATE}T18:30:00Z`});

  test('late first open', async ({page, launchSignedIn, captureState}) => {
    await launchSignedIn({demoDiary: 'twelveWeeks'});
    await expect(page.getByText(/Tick off what you did/)).toBeVisible();
    await captureState('lateStart');
  });
});

test('empty plan', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn({records: seedPlan({blocks: []})});
  await expectHeading(page, 'Nothing planned today');
  await captureState('emptyPlan', ['full']);
});

test('flat curve and sync error', async ({
  page,
  launchSignedIn,
  captureState,
}) => {
  await goOffline(page);
  await launchSignedIn({records: seedPlan({blocks: [walkingBlock]})});
  await page.getByRole('checkbox').tap();
  await expect(page.getByText(/The line is flat/)).toBeVisible();
  await captureState('flatSyncError', ['full']);
});

test('pain rise and longest content', async ({
  page,
  launchSignedIn,
  captureState,
}) => {
  const painFreeEntries = listDates('2026-01-04', 4).map(date =>
    buildPainEntry({level: 0, at: `${date}T09:00:00.000Z`}),
  );
  await launchSignedIn({
    records: userId => ({
      ...seedPlan()(userId),
      categories: [
        walking,
        rest,
        {...gardening, name: 'Digging and weeding at the old allotment'},
      ],
      painEntries: [...buildLoggedDays(7).painEntries, ...painFreeEntries],
      goals: [
        buildGoal({
          text: 'Walk to the park and back with my grandchildren. '
            .repeat(3)
            .slice(0, 120),
        }),
      ],
    }),
  });
  await expect(page.getByText(/higher this week/)).toBeVisible();
  await captureState('painRise', ['small', 'largeText', 'full']);
});

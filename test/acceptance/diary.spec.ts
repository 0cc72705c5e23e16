import {pullRecords} from '../../dev/backend/accounts';
import {expect, test} from '../browser/fixtures';
import {expectHeading, tapButton} from '../browser/interactions';
import {buildTriggerDiary} from '../diary/buildTriggerDiary';
import {openDiary} from '../browser/diaryActions';
import {logActivity, logPain} from '../browser/loggingActions';

test('Acceptance check 3: guidance unlock', async ({page, launchSignedIn}) => {
  await launchSignedIn({demoDiary: 'day6'});
  await expect(page.getByText('Day 6 of 7')).toBeVisible();

  await logActivity(page, 'Walking');
  await logPain(page, 4);

  await expectHeading(page, 'Your plan');
  await openDiary(page);
  await expectHeading(page, 'Insights');
  await expect(
    page.getByRole('button', {name: /^Gardening, Trigger, \+/}),
  ).toBeVisible();
});

test('Acceptance check 5: trigger detection', async ({
  page,
  launchSignedIn,
}) => {
  await launchSignedIn({records: buildTriggerDiary()});
  await openDiary(page);

  await tapButton(page, 'Gardening, Trigger, +3.0 an hour • seen 3 times');

  await expect(
    page.getByRole('img', {name: /averaged 7\.0 .* usual 4\.0/}),
  ).toBeVisible();
});

test('Acceptance check 7: done creates entry', async ({
  page,
  launchSignedIn,
}) => {
  const account = await launchSignedIn({demoDiary: 'twelveWeeks'});

  await page.getByRole('checkbox', {name: /Walking/}).tap();

  await openDiary(page);
  await expect(page.getByTestId('selected-day')).toContainText(
    /Walking8:15.* • 30 min • From plan/,
  );
  await expect
    .poll(async () => (await pullRecords(account)).activityEntries)
    .toContainEqual(
      expect.objectContaining({
        start: expect.stringMatching(/^2026-01-12T08:15/),
        durationMin: 30,
        source: 'plan',
      }),
    );
});

test('a tap on the chart shows the values of that day', async ({
  page,
  launchSignedIn,
}) => {
  await launchSignedIn({records: buildTriggerDiary()});
  await openDiary(page);

  await page.getByTestId('trend-plot').tap();

  await expect(
    page.getByRole('button', {
      name: 'Fri 9 Jan, Average pain 3.0 • 30 active min',
    }),
  ).toBeVisible();
});

test('scrolling the diary reaches its first day without keeping every day rendered', async ({
  page,
  launchSignedIn,
}) => {
  await launchSignedIn({demoDiary: 'twelveWeeks'});
  await openDiary(page);
  await tapButton(page, /choose another date/);
  await page.getByLabel('Go to date').fill('2025-11-20');

  await expect(async () => {
    await page.getByTestId('diary-list').evaluate(list => {
      list.scrollTop = list.scrollHeight;
    });
    expect(await page.getByText('Tuesday 21 October 2025').count()).toBe(1);
  }).toPass({intervals: [100]});

  await expect(page.getByText('Monday 10 November 2025')).toHaveCount(0);
});

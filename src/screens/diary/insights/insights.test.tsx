import {screen} from '@testing-library/react-native';

import {buildTriggerDiary} from '../../../../test/diary/buildTriggerDiary';
import {buildTwoWeekDiary} from '../../../../test/diary/buildTwoWeekDiary';
import {
  categories,
  gardening,
  rest,
  walking,
} from '../../../../test/diary/categories';
import {buildActivityAt, repeatActivity} from '../../../../test/diary/entries';
import {pressButton} from '../../../../test/interactions';
import {renderScreen} from '../../../../test/render';
import {DiaryScreen} from '../DiaryScreen';
import {InsightEvidenceScreen} from '../InsightEvidenceScreen';
import {InsightsScreen} from '../InsightsScreen';

const {activityEntries, painEntries} = buildTriggerDiary();
const records = {
  categories,
  painEntries,
  activityEntries: [
    ...activityEntries,
    ...repeatActivity(['2026-01-06', '2026-01-08'], rest, '11:00', 20),
    buildActivityAt(rest, '2026-01-05T07:00', 20),
    buildActivityAt(walking, '2026-01-07T07:00', 20),
  ],
};

describe('the Diary card', () => {
  test('is locked before day 7', async () => {
    await renderScreen(DiaryScreen, {
      records: {...records, painEntries: painEntries.slice(0, -1)},
    });
    expect(screen.getByText(/on one more day/)).toBeOnTheScreen();
    expect(screen.queryByText('Trigger')).toBeNull();
  });

  test('opens the evidence of a trigger', async () => {
    const {navigationActions} = await renderScreen(DiaryScreen, {records});
    await pressButton('Gardening, Trigger, +3.0 an hour • seen 3 times');
    expect(navigationActions).toMatchObject([
      {payload: {name: 'InsightEvidence', params: {categoryId: gardening.id}}},
    ]);
  });

  test('gives the figure and the reason of an inconclusive effect', async () => {
    await renderScreen(DiaryScreen, {records});
    expect(
      screen.getByRole('button', {
        name: 'Too early to tell. Rest (+5.0) is often close to Gardening',
      }),
    ).toBeOnTheScreen();
  });

  test('says when there is no trigger or reliever', async () => {
    await renderScreen(DiaryScreen, {records: buildTwoWeekDiary({}, {})});
    expect(
      screen.getByText(/^No clear triggers or relievers/),
    ).toBeOnTheScreen();
  });
});

describe('the full list', () => {
  test('covers every category', async () => {
    await renderScreen(InsightsScreen, {records});
    for (const {name} of categories) {
      expect(screen.getByText(name)).toBeOnTheScreen();
    }
  });

  test('says what a category with too few samples needs', async () => {
    await renderScreen(InsightsScreen, {records});
    expect(
      screen.getByRole('button', {
        name: 'Walking, Log pain after it 2 more times',
      }),
    ).toBeOnTheScreen();
  });
});

describe('the evidence', () => {
  test('charts pain after the activity against the usual level', async () => {
    await renderScreen(InsightEvidenceScreen, {
      records,
      params: {categoryId: gardening.id},
    });
    expect(
      screen.getByRole('img', {name: /averaged 7\.0 .* usual 4\.0/}),
    ).toBeOnTheScreen();
  });

  test.each([
    ['an inconclusive effect', rest.id, /often comes close to Gardening/],
    ['too few samples', walking.id, /Do that 2 more times/],
    ['a category deleted on another device', 'deleted-id', /has been deleted/],
  ])('explains %s', async (_, categoryId, expected) => {
    await renderScreen(InsightEvidenceScreen, {records, params: {categoryId}});
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

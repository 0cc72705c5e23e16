import {
  buildDiaryWithCategories,
  rest,
  walking,
} from '../../test/diary/categories';
import {repeatActivity, repeatPain} from '../../test/diary/entries';
import {listDates} from '../utils/dates';
import {
  getBaselineMean,
  getBaselineProgress,
  getMissingEntries,
  isFirstDayAfterBaseline,
} from '.';

function buildLoggedDiary(activityDates: string[], painDates = activityDates) {
  return buildDiaryWithCategories({
    activityEntries: repeatActivity(activityDates, walking, '09:00', 30),
    painEntries: repeatPain(painDates, '10:00', 4),
  });
}

describe('getBaselineProgress', () => {
  test.each([
    [0, {dayCount: 0, isComplete: false}],
    [6, {dayCount: 6, isComplete: false}],
    [7, {dayCount: 7, isComplete: true}],
    [8, {dayCount: 7, isComplete: true}],
  ])('with %i logged days is %j', (dayCount, expected) => {
    const diary = buildLoggedDiary(listDates('2026-01-12', dayCount));
    expect(getBaselineProgress(diary)).toEqual(expected);
  });

  test('counts days that are not consecutive', () => {
    const diary = buildLoggedDiary(['2025-03-01', '2026-01-12']);
    expect(getBaselineProgress(diary).dayCount).toBe(2);
  });

  test('does not count a day with only one kind of entry', () => {
    const diary = buildLoggedDiary(['2026-01-11'], ['2026-01-12']);
    expect(getBaselineProgress(diary).dayCount).toBe(0);
  });
});

test('getBaselineMean excludes rest and days after the seventh', () => {
  const dates = listDates('2026-01-12', 10);
  const diary = buildDiaryWithCategories({
    activityEntries: [
      ...repeatActivity(dates.slice(7), walking, '09:00', 5),
      ...repeatActivity(dates.slice(0, 7), walking, '09:00', 30),
      ...repeatActivity(dates, rest, '14:00', 60),
    ],
    painEntries: repeatPain(dates, '10:00', 4),
  });
  expect(getBaselineMean(diary)).toBe(30);
});

test.each([
  ['2026-01-10', {needsActivity: true, needsPain: true}],
  ['2026-01-11', {needsActivity: false, needsPain: true}],
  ['2026-01-12', {needsActivity: true, needsPain: false}],
])('getMissingEntries on %s is %j', (date, expected) => {
  const diary = buildLoggedDiary(['2026-01-11'], ['2026-01-12']);
  expect(getMissingEntries(diary, date)).toEqual(expected);
});

test.each([
  [6, '2026-01-13', false],
  [7, '2026-01-12', true],
  [7, '2026-01-20', true],
  [8, '2026-01-12', true],
  [8, '2026-01-13', false],
])(
  'isFirstDayAfterBaseline with %i days up to 12 January, on %s, is %s',
  (dayCount, date, expected) => {
    const diary = buildLoggedDiary(listDates('2026-01-12', dayCount));
    expect(isFirstDayAfterBaseline(diary, date)).toBe(expected);
  },
);

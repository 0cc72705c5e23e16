import {buildTwoWeekDiary} from '../../../test/diary/buildTwoWeekDiary';
import {
  buildDiaryWithCategories,
  walking,
} from '../../../test/diary/categories';
import {
  buildActivityAt,
  buildPainAt,
  repeatPain,
} from '../../../test/diary/entries';
import {buildGoal, TEST_DATE} from '../../../test/factories';
import type {Diary} from '../../types/records';
import {listDates} from '../../utils/dates';
import {buildCarerSummary} from './carerSummary';

function summarizeWeek(records: Partial<Diary>) {
  return buildCarerSummary(buildDiaryWithCategories(records), TEST_DATE, 7);
}

describe('trends', () => {
  test.each([
    [90, 'lower'],
    [91, 'unchanged'],
    [109, 'unchanged'],
    [110, 'higher'],
  ])('%i active minutes after 100 are %s', (minutes, expected) => {
    expect(
      summarizeWeek(buildTwoWeekDiary({}, {minutes})).trends.activity,
    ).toBe(expected);
  });

  test.each([
    [4, 7, 'lower'],
    [4, 6, 'unchanged'],
    [6, 6, 'unchanged'],
    [6, 7, 'higher'],
  ])(
    'pain 5 with a second level of %i on %i days is %s',
    (level, dayCount, expected) => {
      const diary = buildTwoWeekDiary({}, {});
      diary.painEntries.push(
        ...repeatPain(listDates(TEST_DATE, dayCount), '11:00', level),
      );
      expect(summarizeWeek(diary).trends.pain).toBe(expected);
    },
  );

  test.each([
    [2, 7, 'unknown'],
    [7, 2, 'unknown'],
    [3, 3, 'higher'],
  ])(
    'a rise from %i logged days to %i is %s',
    (previousCount, currentCount, expected) => {
      const diary = buildTwoWeekDiary(
        {dayCount: previousCount},
        {dayCount: currentCount, level: 9},
      );
      expect(summarizeWeek(diary).trends.pain).toBe(expected);
    },
  );
});

test('daily means 6, none, none, 4, 0, none, 5 have a mean of 3.75', () => {
  const painEntries = [
    buildPainAt('2026-01-06T09:00', 3),
    buildPainAt('2026-01-06T10:00', 9),
    buildPainAt('2026-01-09T10:00', 4),
    buildPainAt('2026-01-10T10:00', 0),
    buildPainAt('2026-01-12T10:00', 5),
  ];
  expect(summarizeWeek({painEntries}).current.pain).toEqual({
    dayCount: 4,
    mean: 3.75,
    lowest: 0,
    highest: 9,
  });
});

test('active minutes leave out the unfinished day', () => {
  const activityEntries = [
    buildActivityAt(walking, '2026-01-11T09:00', 60),
    buildActivityAt(walking, '2026-01-12T09:00', 5),
  ];
  expect(summarizeWeek({activityEntries}).current.activeMinutes?.mean).toBe(60);
});

test.each([
  [6, 0],
  [7, 1],
])('a pain level of %i gives %i hard days', (level, expected) => {
  const painEntries = [
    buildPainAt('2026-01-11T09:00', 1),
    buildPainAt('2026-01-11T10:00', level),
  ];
  expect(summarizeWeek({painEntries}).current.hardDayCount).toBe(expected);
});

test.each([
  ['a 30-minute target', {categoryId: walking.id, targetMinutesPerDay: 30}, 1],
  ['only a category', {categoryId: walking.id}, 2],
  ['no category', {}, null],
])('counts the days that reach a goal with %s', (_, fields, expected) => {
  const {goals} = summarizeWeek({
    goals: [buildGoal(fields)],
    activityEntries: [
      buildActivityAt(walking, '2026-01-10T09:00', 29),
      buildActivityAt(walking, '2026-01-11T09:00', 30),
    ],
  });
  expect(goals[0].reachedDayCount).toBe(expected);
});

test('counts only the exercises of the period', () => {
  const {exerciseCount} = summarizeWeek({
    activityEntries: [
      {...buildActivityAt(walking, '2026-01-05T09:00', 10), source: 'exercise'},
      {...buildActivityAt(walking, '2026-01-06T09:00', 10), source: 'exercise'},
      buildActivityAt(walking, '2026-01-07T09:00', 10),
    ],
  });
  expect(exerciseCount).toBe(1);
});

test('quotes no note from an easier day', () => {
  const {notes} = summarizeWeek({
    painEntries: [
      {...buildPainAt('2026-01-09T09:00', 2), note: 'Slept well'},
      {...buildPainAt('2026-01-10T09:00', 4), note: 'Stiff'},
      {...buildPainAt('2026-01-10T19:00', 8), note: 'Long drive'},
      buildPainAt('2026-01-11T09:00', 5),
    ],
  });
  expect(notes).toEqual([
    {date: '2026-01-10', highestLevel: 8, note: 'Long drive'},
  ]);
});

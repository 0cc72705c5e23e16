import {
  buildDiaryWithCategories,
  buildEffect,
  deskWork,
  gardening,
  rest,
  walking,
} from '../../../test/diary/categories';
import {describeBlocks} from '../../../test/diary/describeBlocks';
import {repeatActivity} from '../../../test/diary/entries';
import {TEST_DATE} from '../../../test/factories';
import type {Category, Diary} from '../../types/records';
import {listDates} from '../../utils/dates';
import type {Effect} from '../effects/effect';
import {generatePlanBlocks} from './generatePlanBlocks';

const LAST_WEEK = listDates('2026-01-11', 7);

function repeatDaily(...routine: [Category, string, number][]) {
  return routine.flatMap(activity => repeatActivity(LAST_WEEK, ...activity));
}

function describePlan(records: Partial<Diary>, effects: Effect[] = []) {
  return describeBlocks(
    generatePlanBlocks(buildDiaryWithCategories(records), effects, TEST_DATE),
  );
}

test('an empty diary gives an empty plan', () => {
  expect(describePlan({})).toEqual([]);
});

test.each([
  [60, ['09:00 Desk work 60']],
  [61, ['09:00 Desk work 31', '09:45 Desk work 30']],
  [150, ['09:00 Desk work 50', '10:00 Desk work 50', '11:00 Desk work 50']],
])('%i minutes become %j', (minutes, expected) => {
  const activityEntries = repeatDaily([deskWork, '09:00', minutes]);
  expect(describePlan({activityEntries})).toEqual(expected);
});

test.each([
  ['11:25', ['08:00 Desk work 40', '08:50 Desk work 40']],
  ['11:30', ['08:00 Desk work 40', '11:30 Desk work 40']],
  ['18:00', ['08:00 Desk work 40', '18:00 Desk work 40']],
])(
  'a split category with a second daily entry at %s becomes %j',
  (secondStart, expected) => {
    const activityEntries = repeatDaily(
      [deskWork, '08:00', 25],
      [deskWork, secondStart, 55],
    );
    expect(describePlan({activityEntries})).toEqual(expected);
  },
);

describe('recovery', () => {
  test('follows each demanding block', () => {
    const activityEntries = repeatDaily([gardening, '10:00', 80]);
    expect(describePlan({activityEntries})).toEqual([
      '10:00 Gardening 40',
      '10:40 Rest 15',
      '10:55 Gardening 40',
      '11:35 Rest 15',
    ]);
  });

  test.each([
    [19, ['10:00 Gardening 40', '10:40 Rest 19']],
    [45, ['10:00 Gardening 40', '10:40 Rest 15', '15:00 Rest 30']],
  ])('takes its minutes from %i usual minutes of rest', (minutes, expected) => {
    const activityEntries = repeatDaily(
      [gardening, '10:00', 40],
      [rest, '15:00', minutes],
    );
    expect(describePlan({activityEntries})).toEqual(expected);
  });

  const recordsWithoutRest = {
    categories: [gardening, walking],
    activityEntries: repeatDaily(
      [gardening, '10:00', 40],
      [walking, '10:40', 15],
    ),
  };

  test('uses a reliever when there is no rest category', () => {
    const effects = [buildEffect(walking, 'reliever', -1)];
    expect(describePlan(recordsWithoutRest, effects)).toEqual([
      '10:00 Gardening 40',
      '10:40 Walking 15',
    ]);
  });

  test('is a 15-minute gap with neither rest nor a reliever', () => {
    expect(describePlan(recordsWithoutRest)).toEqual([
      '10:00 Gardening 40',
      '10:55 Walking 15',
    ]);
  });
});

describe('start times', () => {
  test('are the median first start, on a 5-minute grid', () => {
    const activityEntries = [
      ...repeatActivity(LAST_WEEK.slice(0, 4), walking, '09:03', 10),
      ...repeatActivity(LAST_WEEK.slice(4), walking, '13:00', 10),
      ...repeatDaily([walking, '18:00', 10]),
    ];
    expect(describePlan({activityEntries})).toEqual(['09:05 Walking 20']);
  });

  test('hold for a category between the parts of a split one', () => {
    const activityEntries = repeatDaily(
      [deskWork, '11:00', 120],
      [walking, '12:30', 30],
    );
    expect(describePlan({activityEntries})).toEqual([
      '11:00 Desk work 60',
      '12:30 Walking 30',
      '13:00 Desk work 60',
    ]);
  });

  test.each([
    ['03:59', 2, '14:00 Rest 20'],
    ['04:00', 2, '04:00 Rest 20'],
    ['03:00', 3, '03:00 Rest 30'],
  ])('of %s on %i of 7 days give %s', (start, dayCount, expected) => {
    const activityEntries = [
      ...repeatDaily([walking, '09:00', 20]),
      ...repeatActivity(LAST_WEEK.slice(0, dayCount), rest, start, 70),
    ];
    expect(describePlan({activityEntries})).toContain(expected);
  });

  test('hold for rest that is only taken after a demanding activity', () => {
    const activityEntries = repeatDaily(
      [gardening, '17:00', 60],
      [rest, '18:00', 45],
    );
    expect(describePlan({activityEntries})).toEqual([
      '17:00 Gardening 60',
      '18:00 Rest 15',
      '18:15 Rest 30',
    ]);
  });

  test('move earlier so that the plan ends by midnight', () => {
    const activityEntries = repeatDaily([gardening, '23:40', 30]);
    expect(describePlan({activityEntries})).toEqual([
      '23:15 Gardening 30',
      '23:45 Rest 15',
    ]);
  });

  test('keep logged sleep in the night', () => {
    const activityEntries = repeatDaily(
      [walking, '21:00', 30],
      [rest, '23:00', 240],
    );
    expect(describePlan({activityEntries})).toEqual([
      '00:00 Rest 60',
      '01:10 Rest 60',
      '02:20 Rest 60',
      '21:00 Walking 30',
      '22:50 Rest 60',
    ]);
  });
});

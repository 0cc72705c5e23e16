import {
  buildDiaryWithCategories,
  rest,
  walking,
} from '../../test/diary/categories';
import {buildActivityAt, buildPainAt} from '../../test/diary/entries';
import {buildGoal} from '../../test/factories';
import {setTimeZone} from '../../test/timeZone';
import {getBaselineProgress, getGoalMinutes, summarizeDays} from '.';

describe('a walk at 10:00 and pain at 20:25 in Chicago', () => {
  const diary = buildDiaryWithCategories({
    activityEntries: [
      {...buildActivityAt(walking, '2026-01-12T16:00', 30), utcOffsetMin: -360},
    ],
    painEntries: [{...buildPainAt('2026-01-13T02:25', 6), utcOffsetMin: -360}],
  });

  test.each(['America/Chicago', 'UTC', 'Pacific/Auckland'])(
    'are both on 12 January for a device in %s',
    timeZone => {
      setTimeZone(timeZone);
      expect(summarizeDays(diary, '2026-01-13', 2)).toEqual([
        {date: '2026-01-12', meanPain: 6, activeMinutes: 30},
        {date: '2026-01-13', meanPain: null, activeMinutes: null},
      ]);
    },
  );

  test('make one baseline day', () => {
    expect(getBaselineProgress(diary).dayCount).toBe(1);
  });
});

describe('summarizeDays', () => {
  test('distinguishes a logged 0 from a missing value', () => {
    const diary = buildDiaryWithCategories({
      activityEntries: [buildActivityAt(rest, '2026-01-11T10:00', 30)],
      painEntries: [buildPainAt('2026-01-12T10:00', 0)],
    });
    expect(summarizeDays(diary, '2026-01-12', 2)).toEqual([
      {date: '2026-01-11', meanPain: null, activeMinutes: 0},
      {date: '2026-01-12', meanPain: 0, activeMinutes: null},
    ]);
  });

  test('assigns an activity that crosses midnight to the day of its start', () => {
    const diary = buildDiaryWithCategories({
      activityEntries: [buildActivityAt(walking, '2026-01-11T23:30', 90)],
    });
    const days = summarizeDays(diary, '2026-01-12', 2);
    expect(days.map(day => day.activeMinutes)).toEqual([90, null]);
  });

  test('ignores tombstones', () => {
    const diary = buildDiaryWithCategories({
      activityEntries: [
        {...buildActivityAt(walking, '2026-01-12T09:00', 30), deleted: true},
      ],
      painEntries: [{...buildPainAt('2026-01-12T10:00', 9), deleted: true}],
    });
    expect(summarizeDays(diary, '2026-01-12', 1)).toEqual([
      {date: '2026-01-12', meanPain: null, activeMinutes: null},
    ]);
  });

  test('lists each date once across a clock change', () => {
    setTimeZone('Europe/London');
    const days = summarizeDays(buildDiaryWithCategories(), '2027-11-01', 3);
    expect(days.map(day => day.date)).toEqual([
      '2027-10-30',
      '2027-10-31',
      '2027-11-01',
    ]);
  });
});

test('getGoalMinutes sums the entries of the goal category on the date', () => {
  const diary = buildDiaryWithCategories({
    activityEntries: [
      buildActivityAt(walking, '2026-01-11T09:00', 40),
      buildActivityAt(walking, '2026-01-12T09:00', 10),
      buildActivityAt(walking, '2026-01-12T15:00', 15),
      buildActivityAt(rest, '2026-01-12T16:00', 20),
    ],
  });
  const goal = buildGoal({categoryId: walking.id});
  expect(getGoalMinutes(diary, goal, '2026-01-12')).toBe(25);
});

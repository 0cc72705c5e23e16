import {buildTwoWeekDiary} from '../../../test/diary/buildTwoWeekDiary';
import {buildDiary, TEST_DATE} from '../../../test/factories';
import {getProgrammeProgress} from './programmeProgress';

const diary = buildTwoWeekDiary(
  {level: 6, minutes: 80},
  {level: 4, minutes: 95},
);

test.each([
  ['2025-12-29', 1],
  ['2026-01-05', 1],
  ['2026-01-06', 2],
  ['2026-03-23', 12],
  ['2026-03-24', 13],
])('after a start on 30 December, %s is in week %i', (today, expected) => {
  expect(getProgrammeProgress(diary, today)?.weekNumber).toBe(expected);
});

test('compares the last 7 days with the baseline', () => {
  expect(getProgrammeProgress(diary, TEST_DATE)).toMatchObject({
    baseline: {pain: {mean: 6}, activeMinutes: {mean: 80}},
    recent: {pain: {mean: 4}, activeMinutes: {mean: 95}},
  });
});

test.each([
  ['2026-01-07', undefined],
  ['2026-01-08', 3],
])(
  'needs 3 logged days after the baseline: on %s it has %s',
  (today, expected) => {
    expect(getProgrammeProgress(diary, today)?.recent?.loggedDayCount).toBe(
      expected,
    );
  },
);

test('is null before the first baseline day', () => {
  expect(getProgrammeProgress(buildDiary(), TEST_DATE)).toBeNull();
});

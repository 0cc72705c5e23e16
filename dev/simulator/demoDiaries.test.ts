import {
  buildActivityEntry,
  buildPainEntry,
  TEST_DATE,
  TEST_NOW,
} from '../../test/factories';
import {
  estimateEffects,
  getBaselineProgress,
  getInsights,
  getProgrammeProgress,
} from '../../src/guidance';
import {MS_PER_MINUTE} from '../../src/utils/dates';
import {createDemoDiary, type DemoDiaryOptions} from './demoDiaries';

const options: DemoDiaryOptions = {
  now: new Date(TEST_NOW),
  timeZone: 'Europe/London',
  getCategoryId: key => key,
};

test.each([
  ['day3', 3],
  ['day6', 6],
] as const)('%s has %i baseline days', (name, expected) => {
  expect(getBaselineProgress(createDemoDiary(name, options)).dayCount).toBe(
    expected,
  );
});

test('twelveWeeks is in week 12', () => {
  const diary = createDemoDiary('twelveWeeks', options);
  expect(getProgrammeProgress(diary, TEST_DATE)?.weekNumber).toBe(12);
});

test.each([
  ['Pacific/Auckland', '2026-01-12T00:00:00+13:00'],
  ['America/Chicago', '2026-03-09T00:00:00-05:00'],
])('no entry is in the future in %s at %s', (timeZone, timestamp) => {
  const now = new Date(timestamp);
  const {activityEntries, painEntries} = createDemoDiary('twelveWeeks', {
    ...options,
    now,
    timeZone,
  });
  const futureEntries = [...activityEntries, ...painEntries].filter(
    entry => new Date(entry.updatedAt) > now,
  );
  expect(futureEntries).toEqual([]);
});

describe.each([5, 30, 240])(
  'day6 with a seventh day of %i minutes',
  durationMin => {
    const diary = createDemoDiary('day6', options);
    const start = new Date(
      options.now.getTime() - durationMin * MS_PER_MINUTE,
    ).toISOString();

    test.each([0, 5, 10])(
      'and pain %i has gardening as a trigger, and a reliever',
      level => {
        for (const {id: categoryId} of diary.categories) {
          const effects = estimateEffects(
            {
              ...diary,
              activityEntries: [
                ...diary.activityEntries,
                buildActivityEntry({categoryId, start, durationMin}),
              ],
              painEntries: [
                ...diary.painEntries,
                buildPainEntry({at: TEST_NOW, level}),
              ],
            },
            options.now,
          );
          const {triggers, relievers} = getInsights(effects);
          expect(triggers.map(effect => effect.categoryId)).toContain(
            'gardening',
          );
          expect(relievers).not.toEqual([]);
        }
      },
    );
  },
);

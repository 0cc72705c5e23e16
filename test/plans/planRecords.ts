/** A small diary in which gardening is a trigger, and a plan for `TEST_DATE`. */
import {STARTER_CATEGORIES} from '../../src/constants/categories';
import type {Plan, RecordSet} from '../../src/types/records';
import {addDays, listDates} from '../../src/utils/dates';
import {getPlanId} from '../../src/utils/recordIds';
import {
  buildActivityEntry,
  buildCategory,
  buildPainEntry,
  buildPlan,
  buildPlanBlock,
  TEST_DATE,
} from '../factories';
import {TEST_USER} from '../store/seedDevice';

type DiaryRecords = Pick<
  RecordSet,
  'categories' | 'activityEntries' | 'painEntries'
>;

export const walking = buildCategory({
  ...STARTER_CATEGORIES.walking,
  name: 'Walking',
});
export const gardening = buildCategory({
  ...STARTER_CATEGORIES.gardening,
  name: 'Gardening',
});
export const rest = buildCategory({...STARTER_CATEGORIES.rest, name: 'Rest'});

export const walkingBlock = buildPlanBlock({
  categoryId: walking.id,
  start: '08:00',
  durationMin: 30,
});
export const gardeningBlock = buildPlanBlock({
  categoryId: gardening.id,
  start: '14:00',
  durationMin: 55,
  reason: {kind: 'trimmed', minutes: 5, categoryId: null},
});
export const restBlock = buildPlanBlock({
  categoryId: rest.id,
  start: '14:55',
  durationMin: 15,
  reason: {kind: 'recovery', minutes: null, categoryId: gardening.id},
});

/** Each day has 90 active minutes and a morning level of 3. Gardening adds 3 an hour. */
export function buildLoggedDays(
  dayCount: number,
  endDate = addDays(TEST_DATE, -1),
): DiaryRecords {
  const dates = listDates(endDate, dayCount);
  const levelsByTime = {'07:00': 3, '13:00': 3, '16:00': 7, '21:00': 3};
  return {
    categories: [walking, gardening, rest],
    activityEntries: dates.flatMap(date => [
      buildActivityEntry({
        categoryId: walking.id,
        start: `${date}T08:00:00.000Z`,
        durationMin: 30,
      }),
      buildActivityEntry({
        categoryId: gardening.id,
        start: `${date}T14:00:00.000Z`,
        durationMin: 60,
      }),
    ]),
    painEntries: dates.flatMap(date =>
      Object.entries(levelsByTime).map(([time, level]) =>
        buildPainEntry({at: `${date}T${time}:00.000Z`, level}),
      ),
    ),
  };
}

export function buildPlannedDay(
  overrides: Partial<Plan> = {},
): DiaryRecords & Pick<RecordSet, 'plans'> {
  const plan = buildPlan({
    id: getPlanId(TEST_USER.id, overrides.date ?? TEST_DATE),
    blocks: [walkingBlock, gardeningBlock, restBlock],
    ...overrides,
  });
  return {...buildLoggedDays(8), plans: [plan]};
}

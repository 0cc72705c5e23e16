import * as fc from 'fast-check';

import {
  buildDiaryWithCategories,
  buildEffect,
  categories,
  gardening,
  walking,
} from '../../../test/diary/categories';
import {describeBlocks} from '../../../test/diary/describeBlocks';
import {
  buildActivityAt,
  repeatActivity,
  repeatPain,
} from '../../../test/diary/entries';
import {buildGoal, TEST_DATE} from '../../../test/factories';
import type {Diary} from '../../types/records';
import {
  addDays,
  listDates,
  MINUTES_PER_DAY,
  parseTime,
  serializeTime,
} from '../../utils/dates';
import {getBaselineMean} from '../baseline';
import type {Effect} from '../effects/effect';
import {sumCategoryMinutes} from '../records';
import {type GeneratedBlock, getEndMinute} from './block';
import {generatePlanBlocks} from './generatePlanBlocks';
import {isBelowActivityFloor} from './progress';

const SEED = 20260112;
const DATES = listDates('2026-01-11', 14);

interface PlanInput {
  diary: Diary;
  effects: Effect[];
}

function createInputArbitrary(maxDurationMin: number): fc.Arbitrary<PlanInput> {
  const category = fc.constantFrom(...categories);
  const minutes = fc.integer({min: 1, max: maxDurationMin});
  const time = fc.nat(MINUTES_PER_DAY - 1).map(serializeTime);
  const day = fc.array(fc.tuple(category, time, minutes), {maxLength: 6});
  const classification = fc.constantFrom('trigger', 'reliever', 'neutral');
  return fc
    .record({
      days: fc.array(day, {maxLength: DATES.length, size: 'max'}),
      goals: fc.array(fc.tuple(category, minutes), {maxLength: 3}),
      classifications: fc.tuple(...categories.map(() => classification)),
    })
    .map(({days, goals, classifications}) => ({
      diary: buildDiaryWithCategories({
        goals: goals.map(([{id}, target]) =>
          buildGoal({categoryId: id, targetMinutesPerDay: target}),
        ),
        activityEntries: days.flatMap((activities, index) =>
          activities.map(([owner, start, durationMin]) =>
            buildActivityAt(owner, `${DATES[index]}T${start}`, durationMin),
          ),
        ),
        painEntries: repeatPain(DATES, '08:00', 4),
      }),
      effects: classifications.map((value, index) =>
        buildEffect(categories[index], value, value === 'reliever' ? -1 : 1),
      ),
    }));
}

const ordinaryInput = createInputArbitrary(90);
const overfullInput = createInputArbitrary(720);

function checkPlans(
  arbitrary: fc.Arbitrary<PlanInput>,
  checkPlan: (blocks: GeneratedBlock[], input: PlanInput) => void,
) {
  return fc.assert(
    fc.property(arbitrary, input =>
      checkPlan(
        generatePlanBlocks(input.diary, input.effects, TEST_DATE),
        input,
      ),
    ),
    {seed: SEED, numRuns: 100},
  );
}

/** Logs every block as done and returns each day's plan. */
function followPlan({diary, effects}: PlanInput, dayCount: number) {
  const activityEntries = [...diary.activityEntries];
  return listDates(addDays(TEST_DATE, dayCount - 1), dayCount).map(date => {
    const blocks = generatePlanBlocks(
      {...diary, activityEntries},
      effects,
      date,
    );
    activityEntries.push(
      ...blocks.map(block =>
        buildActivityAt(
          {id: block.categoryId},
          `${date}T${block.start}`,
          block.durationMin,
        ),
      ),
    );
    return blocks;
  });
}

describe.each([
  ['ordinary', ordinaryInput],
  ['overfull', overfullInput],
])('a plan from %s days', (_, arbitrary) => {
  test('has ordered blocks that do not overlap or pass midnight', async () => {
    await checkPlans(arbitrary, blocks =>
      blocks.forEach((block, index) => {
        const nextStart = parseTime(blocks[index + 1]?.start ?? '24:00');
        expect(getEndMinute(block)).toBeLessThanOrEqual(nextStart);
      }),
    );
  });

  test('starts every block on the 5-minute grid', async () => {
    await checkPlans(arbitrary, blocks =>
      blocks.forEach(block =>
        expect(block.start).toMatch(/^[0-2]\d:[0-5][05]$/),
      ),
    );
  });

  test('has blocks of 1 to 60 whole minutes', async () => {
    await checkPlans(arbitrary, blocks =>
      blocks.forEach(({durationMin}) => {
        expect(durationMin % 1).toBe(0);
        expect(durationMin).toBeGreaterThanOrEqual(1);
        expect(durationMin).toBeLessThanOrEqual(60);
      }),
    );
  });

  test('has a recovery block straight after each demanding block', async () => {
    await checkPlans(arbitrary, blocks =>
      blocks
        .filter(block => block.categoryId === gardening.id)
        .forEach(block => {
          const next = blocks[blocks.indexOf(block) + 1];
          expect(next.reason?.kind).toBe('recovery');
          expect(parseTime(next.start) - getEndMinute(block)).toBeLessThan(5);
        }),
    );
  });

  test('does not depend on the order of records', async () => {
    await checkPlans(arbitrary, (blocks, {diary, effects}) => {
      const reversed = {
        categories: [...diary.categories].reverse(),
        goals: [...diary.goals].reverse(),
        activityEntries: [...diary.activityEntries].reverse(),
        painEntries: [...diary.painEntries].reverse(),
      };
      expect(generatePlanBlocks(reversed, effects, TEST_DATE)).toEqual(blocks);
    });
  });
});

test('a plan keeps 90% of the baseline mean', async () => {
  await checkPlans(ordinaryInput, (blocks, {diary}) => {
    expect(
      isBelowActivityFloor(blocks, categories, getBaselineMean(diary)),
    ).toBe(false);
  });
});

test('a plan reaches every goal', async () => {
  await checkPlans(ordinaryInput, (blocks, {diary}) =>
    diary.goals.forEach(goal =>
      expect(
        sumCategoryMinutes(blocks, goal.categoryId!),
      ).toBeGreaterThanOrEqual(goal.targetMinutesPerDay!),
    ),
  );
});

test('a followed plan neither grows nor drifts between weeks 5 and 12', async () => {
  const inputs = await fc.sample(ordinaryInput, {seed: SEED, numRuns: 12});
  for (const {diary} of inputs) {
    const plans = followPlan({diary, effects: []}, 84).map(describeBlocks);
    expect(plans[83]).toEqual(plans[34]);
  }
});

test('12 weeks of a goal and a trigger end at the goal, the trim limit and the floor', () => {
  const diary = buildDiaryWithCategories({
    goals: [buildGoal({categoryId: walking.id, targetMinutesPerDay: 30})],
    activityEntries: [
      ...repeatActivity(DATES, walking, '09:00', 10),
      ...repeatActivity(DATES, gardening, '11:00', 40),
    ],
    painEntries: repeatPain(DATES, '08:00', 4),
  });
  const effects = [buildEffect(gardening, 'trigger', 2)];
  expect(describeBlocks(followPlan({diary, effects}, 84)[83])).toEqual([
    '09:00 Walking 30',
    '11:00 Gardening 15',
    '11:15 Rest 15',
  ]);
});

import {
  buildDiaryWithCategories,
  buildEffect,
  deskWork,
  gardening,
  housework,
  walking,
} from '../../../test/diary/categories';
import {repeatActivity, repeatPain} from '../../../test/diary/entries';
import {buildGoal, TEST_DATE} from '../../../test/factories';
import type {Diary} from '../../types/records';
import {listDates} from '../../utils/dates';
import type {Effect} from '../effects/effect';
import {sumCategoryMinutes} from '../records';
import {generatePlanBlocks} from './generatePlanBlocks';

const LAST_WEEK = listDates('2026-01-11', 7);
const BASELINE_WEEK = listDates('2025-11-07', 7);

function generateBlocks(records: Partial<Diary>, effects: Effect[] = []) {
  return generatePlanBlocks(
    buildDiaryWithCategories(records),
    effects,
    TEST_DATE,
  );
}

describe('usual minutes', () => {
  test('come from the 7 latest days with an activity before planDate', () => {
    const blocks = generateBlocks({
      activityEntries: [
        ...repeatActivity(['2025-10-01', TEST_DATE], walking, '09:00', 300),
        ...repeatActivity(BASELINE_WEEK, walking, '09:00', 20),
      ],
    });
    expect(blocks).toEqual([
      {
        categoryId: walking.id,
        start: '09:00',
        durationMin: 20,
        status: 'planned',
        reason: null,
      },
    ]);
  });

  test.each([
    [34, 0],
    [35, 5],
  ])('%i minutes in 7 days give %i', (durationMin, expected) => {
    const blocks = generateBlocks({
      activityEntries: [
        ...repeatActivity(LAST_WEEK, deskWork, '14:00', 30),
        ...repeatActivity([LAST_WEEK[0]], walking, '09:00', durationMin),
      ],
    });
    expect(sumCategoryMinutes(blocks, walking.id)).toBe(expected);
  });

  test.each([{archived: true}, {deleted: true}])(
    'exclude a category with %j, even for a goal',
    flags => {
      const blocks = generateBlocks({
        categories: [{...walking, ...flags}],
        goals: [buildGoal({categoryId: walking.id, targetMinutesPerDay: 30})],
        activityEntries: repeatActivity(LAST_WEEK, walking, '09:00', 20),
      });
      expect(blocks).toEqual([]);
    },
  );
});

describe('trimming', () => {
  test.each([
    {category: gardening, classification: 'trigger', minutes: 50, expected: 45},
    {category: housework, classification: 'trigger', minutes: 50, expected: 45},
    {category: walking, classification: 'trigger', minutes: 50, expected: 50},
    {
      category: gardening,
      classification: 'inconclusive',
      minutes: 50,
      expected: 50,
    },
    {category: gardening, classification: 'trigger', minutes: 16, expected: 15},
    {category: gardening, classification: 'trigger', minutes: 10, expected: 10},
  ] as const)(
    'turns $minutes minutes of a $category.type $classification into $expected',
    ({category, classification, minutes, expected}) => {
      const blocks = generateBlocks(
        {
          activityEntries: repeatActivity(
            LAST_WEEK,
            category,
            '10:00',
            minutes,
          ),
        },
        [buildEffect(category, classification, 2)],
      );
      expect(sumCategoryMinutes(blocks, category.id)).toBe(expected);
    },
  );

  test('records the removed minutes as the reason', () => {
    const [block] = generateBlocks(
      {activityEntries: repeatActivity(LAST_WEEK, gardening, '10:00', 50)},
      [buildEffect(gardening, 'trigger', 2)],
    );
    expect(block.reason).toMatchObject({kind: 'trimmed', minutes: 5});
  });
});

test.each([
  [20, 30],
  [40, 40],
])(
  'a 30-minute goal turns %i usual minutes into %i',
  (usualMinutes, expected) => {
    const blocks = generateBlocks({
      goals: [buildGoal({categoryId: walking.id, targetMinutesPerDay: 30})],
      activityEntries: repeatActivity(
        LAST_WEEK,
        walking,
        '09:00',
        usualMinutes,
      ),
    });
    expect(sumCategoryMinutes(blocks, walking.id)).toBe(expected);
  },
);

describe('the floor of a baseline with 75 minutes of walking and 25 of desk work', () => {
  function buildRecords(recentWalkingMinutes: number) {
    return {
      painEntries: repeatPain(BASELINE_WEEK, '08:00', 4),
      activityEntries: [
        ...repeatActivity(BASELINE_WEEK, walking, '09:00', 75),
        ...repeatActivity(BASELINE_WEEK, deskWork, '14:00', 25),
        ...repeatActivity(LAST_WEEK, walking, '09:00', recentWalkingMinutes),
      ],
    };
  }

  test.each([
    ['adds nothing at 90 minutes', 90, [], [90, 0]],
    ['adds 1 minute at 89', 89, [], [90, 0]],
    ['creates no block under 5 minutes', 82, [], [90, 0]],
    ['shares the shortfall by baseline minutes', 50, [], [80, 10]],
    ['gives the shortfall to non-triggers', 50, [walking], [50, 40]],
    [
      'uses triggers when there is nothing else',
      50,
      [walking, deskWork],
      [80, 10],
    ],
  ])('%s', (_, recentMinutes, triggers, expected) => {
    const effects = triggers.map(category =>
      buildEffect(category, 'trigger', 1),
    );
    const blocks = generateBlocks(buildRecords(recentMinutes), effects);
    expect(
      [walking, deskWork].map(({id}) => sumCategoryMinutes(blocks, id)),
    ).toEqual(expected);
  });

  test('holds when both categories have been archived', () => {
    const blocks = generateBlocks({
      ...buildRecords(50),
      categories: [
        {...walking, archived: true},
        {...deskWork, archived: true},
        housework,
      ],
    });
    expect(sumCategoryMinutes(blocks, housework.id)).toBe(90);
  });
});

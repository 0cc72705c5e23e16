import {buildTriggerDiary} from '../../../test/diary/buildTriggerDiary';
import {
  buildDiaryWithCategories,
  gardening,
  rest,
  walking,
} from '../../../test/diary/categories';
import {
  buildActivityAt,
  buildPainAt,
  repeatActivity,
  repeatPain,
} from '../../../test/diary/entries';
import {TEST_NOW} from '../../../test/factories';
import type {Category, Diary} from '../../types/records';
import {addDays, listDates} from '../../utils/dates';
import {estimateEffects} from './estimateEffects';

const NOW = new Date(TEST_NOW);
const DATES = listDates('2026-01-10', 3);

function estimateEffect(category: Category, entries: Partial<Diary>) {
  return estimateEffects(buildDiaryWithCategories(entries), NOW).find(
    effect => effect.categoryId === category.id,
  );
}

describe('samples', () => {
  test.each([
    ['10:59', 0],
    ['11:00', 3],
    ['15:00', 3],
    ['15:01', 0],
  ])(
    'pain at %s after 3 activities that end at 11:00 gives %i',
    (time, expected) => {
      const effect = estimateEffect(gardening, {
        activityEntries: repeatActivity(DATES, gardening, '10:00', 60),
        painEntries: repeatPain(DATES, time, 5),
      });
      expect(effect?.sampleCount).toBe(expected);
    },
  );

  test('a window continues across midnight', () => {
    const effect = estimateEffect(gardening, {
      activityEntries: [buildActivityAt(gardening, '2026-01-09T22:00', 60)],
      painEntries: [buildPainAt('2026-01-10T02:00', 5)],
    });
    expect(effect?.sampleCount).toBe(1);
  });

  test.each([
    [['09:00', '10:00', '11:00'], ['12:00']],
    [['09:00'], ['10:00', '11:00', '12:00']],
  ])('activities at %j and pain at %j are one sample', (starts, painTimes) => {
    const effect = estimateEffect(gardening, {
      activityEntries: starts.map(time =>
        buildActivityAt(gardening, `2026-01-10T${time}`, 30),
      ),
      painEntries: painTimes.map(time => buildPainAt(`2026-01-10T${time}`, 5)),
    });
    expect(effect?.sampleCount).toBe(1);
  });

  test.each([
    ['2025-12-15', '11:59', 0],
    ['2025-12-15', '12:00', 1],
    ['2026-01-12', '12:00', 0],
  ])(
    'an activity on %s at %s, rated at 13:00, gives %i within the last 28 days',
    (date, time, expected) => {
      const effect = estimateEffect(gardening, {
        activityEntries: [buildActivityAt(gardening, `${date}T${time}`, 30)],
        painEntries: [buildPainAt(`${date}T13:00`, 5)],
      });
      expect(effect?.sampleCount).toBe(expected);
    },
  );

  test.each([
    [2, {effectPerHour: null, classification: 'insufficientData'}],
    [3, {effectPerHour: 0, classification: 'neutral'}],
  ])('%i samples give %j', (sampleCount, expected) => {
    const dates = DATES.slice(0, sampleCount);
    const effect = estimateEffect(gardening, {
      activityEntries: repeatActivity(dates, gardening, '10:00', 60),
      painEntries: repeatPain(dates, '12:00', 5),
    });
    expect(effect).toMatchObject(expected);
  });
});

describe('effectPerHour', () => {
  test('divides by the mean duration of the activities that were rated', () => {
    const effect = estimateEffect(gardening, {
      activityEntries: [
        ...repeatActivity(DATES, gardening, '10:00', 30),
        buildActivityAt(gardening, '2026-01-02T10:00', 300),
      ],
      painEntries: [
        ...repeatPain(DATES, '08:00', 3),
        ...repeatPain(DATES, '12:00', 7),
      ],
    });
    expect(effect?.effectPerHour).toBe(4);
  });

  test.each([
    [3, 7, 240, 'trigger'],
    [3, 7, 241, 'neutral'],
    [7, 3, 240, 'reliever'],
    [7, 3, 241, 'neutral'],
  ])(
    'from pain %i to %i over %i minutes is a %s effect',
    (before, after, durationMin, expected) => {
      const effect = estimateEffect(gardening, {
        activityEntries: repeatActivity(DATES, gardening, '10:00', durationMin),
        painEntries: [
          ...repeatPain(DATES, '08:00', before),
          ...repeatPain(DATES, '15:00', after),
        ],
      });
      expect(effect?.classification).toBe(expected);
    },
  );
});

describe('evidence check', () => {
  // The control levels vary too much for any effect to survive adjustment.
  function buildNoisyEntries(
    category: Category,
    levelsAfter: number[],
    controlLevels: number[],
  ) {
    return {
      activityEntries: repeatActivity(DATES, category, '10:00', 60),
      painEntries: [
        ...levelsAfter.map((level, index) =>
          buildPainAt(`${DATES[index]}T12:00`, level),
        ),
        ...controlLevels.map((level, index) =>
          buildPainAt(`${addDays('2026-01-01', index)}T12:00`, level),
        ),
      ],
    };
  }

  test.each([
    ['1.5 above', 'trigger', gardening, [3, 8, 10], [0, 2, 10]],
    ['1.33 above', 'inconclusive', gardening, [3, 7, 10], [0, 2, 10]],
    ['1.5 below', 'reliever', gardening, [0, 2, 10], [3, 8, 10]],
    ['1.33 below', 'inconclusive', gardening, [0, 2, 10], [3, 7, 10]],
    ['after rest 1.5 above', 'inconclusive', rest, [3, 8, 10], [0, 2, 10]],
    ['after rest 1.5 below', 'reliever', rest, [0, 2, 10], [3, 8, 10]],
  ])(
    'noisy pain %s the overall mean is classified as %s',
    (_, expected, category, levelsAfter, controlLevels) => {
      const entries = buildNoisyEntries(category, levelsAfter, controlLevels);
      expect(estimateEffect(category, entries)?.classification).toBe(expected);
    },
  );

  const dates = listDates('2026-01-10', 24);
  const everySecondDate = dates.filter((_, index) => index % 2 === 0);
  const otherDates = dates.filter((_, index) => index % 2 === 1);

  test('a small, consistent effect survives adjustment', () => {
    const effect = estimateEffect(walking, {
      activityEntries: repeatActivity(everySecondDate, walking, '11:00', 30),
      painEntries: [
        ...repeatPain(dates, '08:00', 5),
        ...repeatPain(everySecondDate, '12:00', 4),
        ...repeatPain(otherDates, '12:00', 5),
      ],
    });
    expect(effect).toMatchObject({
      effectPerHour: -1.5,
      classification: 'reliever',
    });
  });

  test('pain that rises every evening does not make an evening walk a trigger', () => {
    const effect = estimateEffect(walking, {
      activityEntries: repeatActivity(everySecondDate, walking, '19:00', 30),
      painEntries: [
        ...repeatPain(dates, '08:00', 4),
        ...repeatPain(dates, '20:00', 6),
      ],
    });
    expect(effect).toMatchObject({
      effectPerHour: 2,
      classification: 'inconclusive',
    });
  });

  test('rest that raises pain by itself is a trigger', () => {
    const effect = estimateEffect(rest, {
      activityEntries: repeatActivity(everySecondDate, rest, '11:00', 30),
      painEntries: [
        ...repeatPain(dates, '08:00', 4),
        ...repeatPain(everySecondDate, '12:00', 5),
        ...repeatPain(otherDates, '12:00', 4),
      ],
    });
    expect(effect?.classification).toBe('trigger');
  });

  test('rest that follows a trigger is inconclusive and names the trigger', () => {
    const effect = estimateEffect(rest, {
      activityEntries: [
        ...repeatActivity(everySecondDate, gardening, '10:00', 60),
        ...repeatActivity(dates.slice(8), rest, '11:00', 20),
      ],
      painEntries: [
        ...repeatPain(dates, '08:00', 3),
        ...repeatPain(everySecondDate, '12:00', 7),
        ...repeatPain(otherDates, '12:00', 3),
      ],
    });
    expect(effect).toMatchObject({
      classification: 'inconclusive',
      confounderCategoryId: gardening.id,
    });
  });

  test('of a demanding activity and the rest that always follows it, only the activity is a trigger', () => {
    const levelsAfter = [7, 4, 6];
    const entries = {
      activityEntries: [
        ...repeatActivity(everySecondDate, gardening, '10:00', 45),
        ...repeatActivity(everySecondDate, rest, '10:45', 15),
      ],
      painEntries: [
        ...dates.map((date, index) =>
          buildPainAt(`${date}T08:00`, 3 + (index % 3)),
        ),
        ...everySecondDate.map((date, index) =>
          buildPainAt(`${date}T12:00`, levelsAfter[index % 3]),
        ),
        ...repeatPain(otherDates, '12:00', 4),
      ],
    };
    expect(estimateEffect(gardening, entries)?.classification).toBe('trigger');
    expect(estimateEffect(rest, entries)?.classification).toBe('inconclusive');
  });
});

test('returns an effect for an archived category and none for a deleted one', () => {
  const diary = buildDiaryWithCategories({
    categories: [
      {...walking, archived: true},
      {...rest, deleted: true},
    ],
  });
  expect(estimateEffects(diary, NOW)).toMatchObject([{categoryId: walking.id}]);
});

test('does not depend on the order of records or on tombstones', () => {
  const diary = buildDiaryWithCategories(buildTriggerDiary());
  const reordered = buildDiaryWithCategories({
    categories: [...diary.categories].reverse(),
    activityEntries: [...diary.activityEntries].reverse(),
    painEntries: [
      ...diary.painEntries,
      {...buildPainAt('2026-01-10T12:30', 0), deleted: true},
    ].reverse(),
  });
  expect(estimateEffects(reordered, NOW)).toEqual(estimateEffects(diary, NOW));
});

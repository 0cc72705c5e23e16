import {buildEffect, gardening, walking} from '../../test/diary/categories';
import {buildPainAt, repeatPain} from '../../test/diary/entries';
import {buildDiary, buildPlanBlock} from '../../test/factories';
import {listDates, parseTime} from '../utils/dates';
import {
  getCurvePeak,
  getExpectedLevel,
  getFlatCurveReason,
  getMorningPainMean,
  isPainAboveCurve,
  predictPain,
} from '.';

const gardeningBlock = buildPlanBlock({
  categoryId: gardening.id,
  start: '10:00',
  durationMin: 60,
});
const walkingBlock = buildPlanBlock({
  categoryId: walking.id,
  start: '12:00',
  durationMin: 30,
});
const effects = [
  buildEffect(gardening, 'trigger', 2),
  buildEffect(walking, 'reliever', -2),
];

describe('getMorningPainMean', () => {
  test.each([
    ['03:59', 2],
    ['04:00', 5],
    ['11:59', 5],
    ['12:00', 2],
  ])('with 2 at 08:00 and 8 at %s is %i', (time, expected) => {
    const painEntries = [
      buildPainAt('2026-01-12T08:00', 2),
      buildPainAt(`2026-01-12T${time}`, 8),
    ];
    expect(getMorningPainMean(buildDiary({painEntries}), '2026-01-12')).toBe(
      expected,
    );
  });

  test('uses the 7 latest rated days up to planDate, however old', () => {
    const painEntries = [
      ...repeatPain(['2025-10-01', '2026-01-13'], '08:00', 10),
      ...repeatPain(listDates('2025-11-07', 7), '08:00', 3),
    ];
    expect(getMorningPainMean(buildDiary({painEntries}), '2026-01-12')).toBe(3);
  });

  test('uses all entries when none is in the morning', () => {
    const painEntries = [
      buildPainAt('2026-01-11T14:00', 4),
      buildPainAt('2026-01-11T20:00', 7),
    ];
    expect(getMorningPainMean(buildDiary({painEntries}), '2026-01-12')).toBe(
      5.5,
    );
  });

  test('is null without a pain entry', () => {
    expect(getMorningPainMean(buildDiary(), '2026-01-12')).toBeNull();
  });
});

describe('predictPain', () => {
  test.each([
    ['00:00', 4],
    ['10:00', 4],
    ['10:30', 5],
    ['11:30', 6],
    ['24:00', 5],
  ])(
    'spreads each effect over its block: the level at %s is %i',
    (time, expected) => {
      const curve = predictPain(4, [walkingBlock, gardeningBlock], effects);
      expect(getExpectedLevel(curve, parseTime(time))).toBe(expected);
    },
  );

  test('clamps the running level at 10, so a later reliever lowers it', () => {
    const curve = predictPain(9, [gardeningBlock, walkingBlock], effects);
    expect(getCurvePeak(curve)).toEqual({
      minuteOfDay: parseTime('10:30'),
      level: 10,
    });
    expect(curve.at(-1)?.level).toBe(9);
  });

  test('clamps the running level at 0', () => {
    expect(predictPain(0.5, [walkingBlock], effects).at(-1)?.level).toBe(0);
  });

  test('adds both of two overlapping blocks', () => {
    const blocks = [gardeningBlock, {...walkingBlock, start: '10:15'}];
    expect(predictPain(4, blocks, effects).at(-1)?.level).toBe(5);
  });

  test.each([
    ['planned', 6],
    ['done', 6],
    ['skipped', 4],
  ] as const)('with a %s block ends at %i', (status, expected) => {
    expect(
      predictPain(4, [{...gardeningBlock, status}], effects).at(-1)?.level,
    ).toBe(expected);
  });

  test.each([
    ['neutral', 0.25, 4.25],
    ['inconclusive', 2, 4],
    ['insufficientData', null, 4],
  ] as const)(
    'with a %s effect of %s ends at %d',
    (classification, effectPerHour, expected) => {
      const effect = buildEffect(gardening, classification, effectPerHour);
      expect(predictPain(4, [gardeningBlock], [effect]).at(-1)?.level).toBe(
        expected,
      );
    },
  );
});

test.each([
  [8, false],
  [9, true],
])(
  'isPainAboveCurve with a latest level of %i against 6 is %s',
  (level, expected) => {
    const curve = predictPain(4, [gardeningBlock], effects);
    const entries = [
      buildPainAt('2026-01-12T11:30', level),
      buildPainAt('2026-01-12T08:00', 10),
    ];
    expect(isPainAboveCurve(curve, entries)).toBe(expected);
  },
);

test.each([
  ['emptyPlan', []],
  ['smallChange', [walkingBlock, gardeningBlock]],
  ['insufficientData', [gardeningBlock]],
])('getFlatCurveReason returns %s', (expected, blocks) => {
  expect(getFlatCurveReason(blocks, [buildEffect(walking, 'neutral', 0)])).toBe(
    expected,
  );
});

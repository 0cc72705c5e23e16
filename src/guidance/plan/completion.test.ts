import {buildPlanBlock, TEST_DATE, TEST_NOW} from '../../../test/factories';
import {parseTime} from '../../utils/dates';
import {findOverlappingBlock, getCompletionStart} from './completion';

test.each([
  ['12:00', '2026-01-12T12:00:00.000Z'],
  ['12:05', '2026-01-12T11:30:00.000Z'],
])('at noon, a 30-minute block at %s is logged from %s', (start, expected) => {
  const block = buildPlanBlock({start, durationMin: 30});
  expect(getCompletionStart(block, TEST_DATE, new Date(TEST_NOW))).toEqual(
    new Date(expected),
  );
});

describe('findOverlappingBlock', () => {
  const block = buildPlanBlock({start: '14:00', durationMin: 30});
  const entry = {
    categoryId: block.categoryId,
    startMinute: parseTime('14:00'),
    durationMin: 30,
  };

  test.each([
    ['13:30', false],
    ['13:31', true],
    ['14:29', true],
    ['14:30', false],
  ])(
    'a 30-minute entry at %s matches a block at 14:00: %s',
    (time, expected) => {
      const found = findOverlappingBlock([block], {
        ...entry,
        startMinute: parseTime(time),
      });
      expect(found === block).toBe(expected);
    },
  );

  test.each([
    ['16:29', true],
    ['16:30', false],
  ])(
    'with a 2-hour tolerance, an entry at %s matches: %s',
    (time, expected) => {
      const found = findOverlappingBlock(
        [block],
        {...entry, startMinute: parseTime(time)},
        120,
      );
      expect(found === block).toBe(expected);
    },
  );

  test.each([{status: 'done'}, {categoryId: 'other'}] as const)(
    'ignores a block with %j',
    fields => {
      expect(
        findOverlappingBlock([{...block, ...fields}], entry),
      ).toBeUndefined();
    },
  );
});

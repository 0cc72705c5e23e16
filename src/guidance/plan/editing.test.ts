import * as fc from 'fast-check';

import {
  categories,
  deskWork,
  gardening,
  housework,
  rest,
  walking,
} from '../../../test/diary/categories';
import {describeBlocks} from '../../../test/diary/describeBlocks';
import {buildPlanBlock} from '../../../test/factories';
import {parseTime, serializeTime} from '../../utils/dates';
import {createReason, getEndMinute} from './block';
import {addBlock, applyFlareDay, changeBlock, setBlockStatus} from './editing';

const gardeningBlock = buildPlanBlock({
  categoryId: gardening.id,
  start: '10:00',
  durationMin: 45,
  reason: createReason('trimmed', {minutes: 5}),
});
const restBlock = buildPlanBlock({
  categoryId: rest.id,
  start: '10:45',
  durationMin: 15,
  reason: createReason('recovery', {categoryId: gardening.id}),
});
const deskBlock = buildPlanBlock({categoryId: deskWork.id, start: '11:15'});
const houseworkBlock = buildPlanBlock({
  categoryId: housework.id,
  start: '16:00',
});
const blocks = [gardeningBlock, restBlock, deskBlock, houseworkBlock];

describe('changeBlock', () => {
  test('shifts only the later blocks that would overlap', () => {
    const changed = changeBlock(blocks, gardeningBlock.id, {durationMin: 75});
    expect(describeBlocks(changed)).toEqual([
      '10:00 Gardening 75',
      '11:15 Rest 15',
      '11:30 Desk work 30',
      '16:00 Housework 30',
    ]);
  });

  test('moves a recovery block with its demanding block', () => {
    const changed = changeBlock(blocks, gardeningBlock.id, {start: '14:00'});
    expect(describeBlocks(changed)).toEqual([
      '11:15 Desk work 30',
      '14:00 Gardening 45',
      '14:45 Rest 15',
      '16:00 Housework 30',
    ]);
  });

  test.each([
    ['done', '11:45 Housework 30'],
    ['skipped', '11:20 Housework 30'],
  ] as const)(
    'a move onto a %s block gives %s and leaves that block',
    (status, expected) => {
      const saved = setBlockStatus(blocks, deskBlock.id, status);
      const changed = changeBlock(saved, houseworkBlock.id, {start: '11:20'});
      expect(describeBlocks(changed)?.slice(2)).toEqual([
        '11:15 Desk work 30',
        expected,
      ]);
    },
  );

  test.each([
    ['23:10', false],
    ['23:15', true],
  ])(
    'a move to %s that pushes recovery past midnight is refused: %s',
    (start, isRefused) => {
      expect(changeBlock(blocks, gardeningBlock.id, {start}) === null).toBe(
        isRefused,
      );
    },
  );

  test('removes a reason that described the previous duration', () => {
    const changed = changeBlock(blocks, gardeningBlock.id, {durationMin: 50});
    expect(changed?.[0].reason).toBeNull();
  });

  test('never loses a block or leaves an overlap', async () => {
    const change = fc.record({
      start: fc.nat(parseTime('17:00')).map(serializeTime),
      durationMin: fc.integer({min: 1, max: 240}),
    });
    const blockId = fc.constantFrom(...blocks.map(block => block.id));
    await fc.assert(
      fc.property(blockId, blockId, change, (editedId, doneId, blockChange) => {
        const changed =
          changeBlock(
            setBlockStatus(blocks, doneId, 'done'),
            editedId,
            blockChange,
          ) ?? [];
        expect(changed).toHaveLength(blocks.length);
        changed
          .slice(1)
          .forEach((block, index) =>
            expect(parseTime(block.start)).toBeGreaterThanOrEqual(
              getEndMinute(changed[index]),
            ),
          );
      }),
      {seed: 20260112, numRuns: 500},
    );
  });
});

test('addBlock shifts the blocks that it displaces', () => {
  const added = addBlock(blocks, {
    id: 'new',
    categoryId: walking.id,
    start: '09:50',
    durationMin: 20,
  });
  expect(describeBlocks(added)).toEqual([
    '09:50 Walking 20',
    '10:10 Gardening 45',
    '10:55 Rest 15',
    '11:15 Desk work 30',
    '16:00 Housework 30',
  ]);
});

describe('applyFlareDay', () => {
  test.each([
    ['10:44', [23, 15, 30, 15]],
    ['10:45', [45, 15, 30, 15]],
  ])(
    'at %s halves the remaining demanding and moderate blocks',
    (time, expected) => {
      const halved = applyFlareDay(blocks, categories, parseTime(time));
      expect(halved.map(block => block.durationMin)).toEqual(expected);
    },
  );

  test.each(['done', 'skipped'] as const)('keeps a %s block', status => {
    const saved = [{...houseworkBlock, status}];
    expect(applyFlareDay(saved, categories, 0)).toEqual(saved);
  });

  test('does not halve a block again after the user resized it', () => {
    const halved = applyFlareDay([houseworkBlock], categories, 0);
    const resized =
      changeBlock(halved, houseworkBlock.id, {durationMin: 20}) ?? [];
    expect(applyFlareDay(resized, categories, 0)).toMatchObject([
      {durationMin: 20, reason: {kind: 'flare'}},
    ]);
  });
});

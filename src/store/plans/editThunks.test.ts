import {createTestAdapters} from '../../../test/adapters/createTestAdapters';
import {buildActivityEntry, TEST_DATE} from '../../../test/factories';
import {createPlanStore} from '../../../test/plans/createPlanStore';
import {
  buildPlannedDay,
  gardeningBlock,
  walking,
  walkingBlock,
} from '../../../test/plans/planRecords';
import {TEST_USER} from '../../../test/store/seedDevice';
import {setTimeZone} from '../../../test/timeZone';
import {changeBlock, setBlockStatus} from '../../guidance';
import {getBlockEntryId} from '../../utils/recordIds';
import {clockTicked} from '../clock/clockSlice';
import {selectDayEntries} from '../entries/selectors';
import {selectPlan} from '../records/selectors';
import {deleteRecord, saveRecord} from '../records/thunks';
import type {AppStore} from '../types';
import {completeBlock, editPlan, reopenBlock} from './editThunks';
import {selectPlanBlocks} from './selectors';

const skipWalking = editPlan(TEST_DATE, blocks =>
  setBlockStatus(blocks, walkingBlock.id, 'skipped'),
);
const completeWalking = completeBlock(TEST_DATE, {
  blockId: walkingBlock.id,
  effort: 2,
});

let adapters: ReturnType<typeof createTestAdapters>;
let store: AppStore;

const getPlan = () => selectPlan(store.getState(), TEST_DATE);
const getWalkingBlock = () => selectPlanBlocks(store.getState(), TEST_DATE)[0];
const getEntries = () =>
  selectDayEntries(store.getState(), TEST_DATE).activityEntries;

beforeEach(async () => {
  adapters = createTestAdapters();
  store = await createPlanStore(buildPlannedDay(), adapters);
});

describe('editPlan', () => {
  test('saves the edit and makes the draft active', async () => {
    await store.dispatch(skipWalking);

    expect(getPlan()?.status).toBe('active');
    expect(getWalkingBlock().status).toBe('skipped');
  });

  test('returns a function that restores the blocks', async () => {
    const undo = await store.dispatch(skipWalking);
    await undo?.();

    expect(getWalkingBlock()).toEqual(walkingBlock);
  });

  test('leaves the plan closed when an edit is undone after midnight', async () => {
    const undo = await store.dispatch(skipWalking);
    store.dispatch(clockTicked(Date.parse('2026-01-13T00:00:05Z')));
    await undo?.();

    expect(getPlan()?.status).toBe('closed');
  });

  test('rejects an edit that does not fit in the day', async () => {
    await expect(
      store.dispatch(editPlan(TEST_DATE, () => null)),
    ).rejects.toThrow('after midnight');
  });
});

describe('completeBlock', () => {
  test('creates an entry at the start of the block and makes the draft active', async () => {
    await store.dispatch(completeWalking);

    expect(getEntries()).toMatchObject([
      {
        categoryId: walking.id,
        start: `${TEST_DATE}T08:00:00.000Z`,
        durationMin: 30,
        source: 'plan',
      },
    ]);
    expect(getPlan()?.status).toBe('active');
  });

  test('ends the entry now when the block has not started in the local time zone', async () => {
    setTimeZone('America/Chicago');

    await store.dispatch(completeWalking);

    expect(getEntries()).toMatchObject([
      {start: `${TEST_DATE}T11:30:00.000Z`, utcOffsetMin: -360},
    ]);
  });

  test('advances updatedAt of the plan by only 1 ms, so an edit on another device wins', async () => {
    const getUpdatedAtMs = () => Date.parse(getPlan()?.updatedAt ?? '');
    const previousMs = getUpdatedAtMs();

    await store.dispatch(completeWalking);

    expect(getUpdatedAtMs() - previousMs).toBe(1);
  });

  test('applies an edit before it creates the entry', async () => {
    await store.dispatch(
      completeBlock(TEST_DATE, {
        blockId: gardeningBlock.id,
        effort: 4,
        edit: blocks =>
          changeBlock(blocks, gardeningBlock.id, {durationMin: 20}),
      }),
    );

    expect(getEntries()).toMatchObject([{durationMin: 20}]);
  });

  test('saves only the first of two concurrent calls', async () => {
    const results = await Promise.all([
      store.dispatch(completeWalking),
      store.dispatch(completeWalking),
    ]);

    expect(results).toEqual([expect.any(Function), null]);
    expect(getEntries()).toHaveLength(1);
  });

  test('returns a function that deletes the entry', async () => {
    const undo = await store.dispatch(completeWalking);
    await undo?.();

    expect(getEntries()).toEqual([]);
    expect(getWalkingBlock().status).toBe('planned');
  });

  test('completes a block again after an undo', async () => {
    const undo = await store.dispatch(completeWalking);
    await undo?.();
    await store.dispatch(completeWalking);

    expect(getWalkingBlock().status).toBe('done');
  });

  test('changes nothing when the write fails', async () => {
    adapters.storage.failOnce('write');

    await expect(store.dispatch(completeWalking)).rejects.toThrow();

    expect(getEntries()).toEqual([]);
    expect(getPlan()?.status).toBe('draft');
  });

  describe('with a manual entry that overlaps the block', () => {
    const values = {
      start: `${TEST_DATE}T08:10:00.000Z`,
      durationMin: 45,
      note: 'Windy',
    };
    const manualEntry = buildActivityEntry({categoryId: walking.id, ...values});

    beforeEach(() =>
      store.dispatch(saveRecord('activityEntries', manualEntry)),
    );

    test('keeps its values in a single entry', async () => {
      await store.dispatch(completeWalking);

      expect(getEntries()).toMatchObject([{...values, source: 'plan'}]);
    });

    test('restores it on undo', async () => {
      const undo = await store.dispatch(completeWalking);
      await undo?.();

      expect(getEntries()).toMatchObject([
        {id: manualEntry.id, source: 'manual'},
      ]);
    });
  });
});

test('reopenBlock deletes the entry, and its undo restores it', async () => {
  await store.dispatch(completeWalking);

  const undo = await store.dispatch(reopenBlock(TEST_DATE, walkingBlock.id));
  expect(getEntries()).toEqual([]);

  await undo?.();
  expect(getEntries()).toHaveLength(1);
});

describe('selectPlanBlocks', () => {
  test('reports a block as done, with the duration of its entry, when only the entry has arrived', async () => {
    const id = getBlockEntryId(TEST_USER.id, walkingBlock.id);

    await store.dispatch(
      saveRecord('activityEntries', buildActivityEntry({id, durationMin: 40})),
    );

    expect(getWalkingBlock()).toMatchObject({status: 'done', durationMin: 40});
  });

  test('reports a block as planned once its entry is deleted', async () => {
    await store.dispatch(completeWalking);

    await store.dispatch(deleteRecord('activityEntries', getEntries()[0]));

    expect(getWalkingBlock().status).toBe('planned');
  });
});

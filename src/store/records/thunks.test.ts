import {
  buildGoal,
  buildPainEntry,
  buildPlan,
  TEST_DATE,
  TEST_NOW,
} from '../../../test/factories';
import {createDevice, launchDevice} from '../../../test/store/devices';
import {buildLoggedDays} from '../../../test/store/loggedDays';
import {listDates} from '../../utils/dates';
import {selectDayEntries} from '../entries/selectors';
import {loadFullDiary} from '../entries/thunks';
import {selectSyncStatus} from '../sync/selectors';
import {selectGoals, selectPlan, selectRecord} from './selectors';
import {deleteRecord, saveRecord, updateRecords} from './thunks';

describe('persistence', () => {
  it('keeps a saved record and its pending state across a restart', async () => {
    const device = await createDevice();
    const goal = buildGoal();
    await device.dispatch(saveRecord('goals', goal));

    const state = (await launchDevice(device.adapters)).getState();

    expect(selectGoals(state)).toEqual([{...goal, updatedAt: TEST_NOW}]);
    expect(selectSyncStatus(state).pendingCount).toBe(1);
  });

  it('writes only the month and the queue item of an entry, in one write', async () => {
    const device = await createDevice({
      records: buildLoggedDays(listDates(TEST_DATE, 100)),
    });
    const setMany = jest.spyOn(device.adapters.storage, 'setMany');
    const entry = buildPainEntry();

    await device.dispatch(saveRecord('painEntries', entry));

    expect(setMany.mock.calls.map(([values]) => Object.keys(values))).toEqual([
      ['records/painEntries/2026-01', `queue/painEntries/${entry.id}`],
    ]);
  });

  it('rejects and leaves the state unchanged when the write fails', async () => {
    const device = await createDevice();
    device.adapters.storage.failOnce('write');

    await expect(
      device.dispatch(saveRecord('goals', buildGoal())),
    ).rejects.toMatchObject({code: 'storage'});
    expect(selectGoals(device.getState())).toEqual([]);
  });

  it('stores one record for two concurrent saves of the same id', async () => {
    const device = await createDevice();
    const goal = buildGoal();

    await Promise.all(
      [goal, goal].map(draft => device.dispatch(saveRecord('goals', draft))),
    );

    expect(selectGoals(device.getState())).toHaveLength(1);
  });

  it('loses neither of two concurrent saves to one partition', async () => {
    const device = await createDevice();

    await Promise.all(
      [buildGoal(), buildGoal()].map(draft =>
        device.dispatch(saveRecord('goals', draft)),
      ),
    );

    const restarted = await launchDevice(device.adapters);
    expect(selectGoals(restarted.getState())).toHaveLength(2);
  });

  it('keeps the entries of a month that was not loaded before the save', async () => {
    const device = await createDevice({
      records: buildLoggedDays(listDates(TEST_DATE, 300)),
    });
    expect(selectDayEntries(device.getState(), '2025-07-15').isLoaded).toBe(
      false,
    );

    await device.dispatch(
      saveRecord(
        'painEntries',
        buildPainEntry({at: '2025-07-15T20:00:00.000Z'}),
      ),
    );

    const restarted = await launchDevice(device.adapters);
    expect(
      (await restarted.dispatch(loadFullDiary())).painEntries,
    ).toHaveLength(301);
  });

  it('moves an entry whose edit changes its month', async () => {
    const entry = buildPainEntry();
    const device = await createDevice({records: {painEntries: [entry]}});
    const at = '2025-12-31T10:00:00.000Z';

    await device.dispatch(saveRecord('painEntries', {...entry, at}));

    const restarted = await launchDevice(device.adapters);
    expect(
      (await restarted.dispatch(loadFullDiary())).painEntries,
    ).toMatchObject([{at}]);
  });
});

describe('deletion', () => {
  const goal = buildGoal();

  it('leaves a tombstone that lists omit', async () => {
    const device = await createDevice({records: {goals: [goal]}});

    await device.dispatch(deleteRecord('goals', goal));

    expect(selectGoals(device.getState())).toEqual([]);
    expect(selectRecord(device.getState(), 'goals', goal.id)?.deleted).toBe(
      true,
    );
  });

  it('is undone by saving the earlier version, which supersedes the tombstone', async () => {
    const device = await createDevice({records: {goals: [goal]}});
    await device.dispatch(deleteRecord('goals', goal));

    await device.dispatch(saveRecord('goals', goal));

    expect(selectGoals(device.getState())).toEqual([
      {...goal, updatedAt: '2026-01-12T12:00:00.001Z'},
    ]);
  });
});

describe('updatedAt', () => {
  it.each([
    ['user', '2026-01-01T00:00:00.000Z', TEST_NOW],
    ['user', '2030-01-01T00:00:00.000Z', '2030-01-01T00:00:00.001Z'],
    ['automatic', '1970-01-01T00:00:00.000Z', '1970-01-01T00:00:00.001Z'],
  ] as const)(
    'with origin %s advances from %s to %s',
    async (origin, updatedAt, expected) => {
      const plan = buildPlan({updatedAt});
      const device = await createDevice({records: {plans: [plan]}});

      await device.dispatch(
        updateRecords(() => ({plans: [plan]}), {plans: origin}),
      );

      expect(selectPlan(device.getState(), TEST_DATE)?.updatedAt).toBe(
        expected,
      );
    },
  );

  it('is the epoch for a generated record', async () => {
    const device = await createDevice();

    await device.dispatch(
      updateRecords(() => ({plans: [buildPlan()]}), {plans: 'generated'}),
    );

    expect(selectPlan(device.getState(), TEST_DATE)?.updatedAt).toBe(
      '1970-01-01T00:00:00.000Z',
    );
  });
});

it('does not replace an existing record with a generated one', async () => {
  const plan = buildPlan({status: 'active'});
  const device = await createDevice({records: {plans: [plan]}});

  await device.dispatch(
    updateRecords(() => ({plans: [{...plan, status: 'draft'}]}), {
      plans: 'generated',
    }),
  );

  expect(selectPlan(device.getState(), TEST_DATE)).toEqual(plan);
});

it('passes each concurrent update the result of the previous one', async () => {
  const device = await createDevice({
    records: {goals: [buildGoal({order: 0})]},
  });
  const incrementOrder = updateRecords(state => ({
    goals: selectGoals(state).map(goal => ({...goal, order: goal.order + 1})),
  }));

  await Promise.all([
    device.dispatch(incrementOrder),
    device.dispatch(incrementOrder),
  ]);

  expect(selectGoals(device.getState())).toMatchObject([{order: 2}]);
});

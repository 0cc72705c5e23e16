import times from 'lodash/times';

import {
  buildActivityEntry,
  buildCategory,
  buildGoal,
  buildPainEntry,
  buildPlan,
  buildPlanBlock,
  TEST_DATE,
} from '../../../test/factories';
import {
  createAccount,
  createAccountDevice,
  launchDevice,
  syncDevices,
  type Device,
} from '../../../test/store/devices';
import {buildLoggedDays} from '../../../test/store/loggedDays';
import {setUpServer} from '../../../test/store/setUpServer';
import {listDates} from '../../utils/dates';
import {createStarterCategories} from '../categories/thunks';
import {selectFullDiary} from '../entries/selectors';
import {completeBlock} from '../plans/editThunks';
import {selectPlanBlocks} from '../plans/selectors';
import {selectCategories, selectGoals, selectPlan} from '../records/selectors';
import {
  deleteRecord,
  saveRecord,
  saveRecords,
  updateRecords,
} from '../records/thunks';

const server = setUpServer();
let first: Device;
let second: Device;

beforeEach(async () => {
  const account = await createAccount(server);
  first = await createAccountDevice(server, account);
  second = await createAccountDevice(server, account);
});

it('delivers a late push whose updatedAt is older than the last pull', async () => {
  first = await launchDevice(first.adapters, () => new Date('2020-01-01'));
  await first.dispatch(saveRecord('goals', buildGoal()));
  await second.dispatch(saveRecord('goals', buildGoal()));

  await syncDevices(second, first, second);

  expect(selectGoals(second.getState())).toHaveLength(2);
});

it('applies a deletion of a record that a fast clock created', async () => {
  const goal = buildGoal();
  first = await launchDevice(first.adapters, () => new Date('2099-01-01'));
  await first.dispatch(saveRecord('goals', goal));
  await syncDevices(first, second);

  await second.dispatch(deleteRecord('goals', goal));
  await syncDevices(second, first);

  expect(selectGoals(first.getState())).toEqual([]);
});

it("takes the server's version when updatedAt is equal", async () => {
  const goal = buildGoal();
  await first.dispatch(saveRecord('goals', {...goal, text: 'Stored first'}));
  await second.dispatch(saveRecord('goals', {...goal, text: 'Pushed second'}));

  await syncDevices(first, second);

  expect(selectGoals(second.getState())).toMatchObject([
    {text: 'Stored first'},
  ]);
});

it('has one set of starter categories after both devices create them', async () => {
  await first.dispatch(createStarterCategories(key => key));
  await second.dispatch(createStarterCategories(key => key));

  await syncDevices(first, second);

  expect(selectCategories(second.getState())).toHaveLength(10);
});

it('keeps an edited plan when another device later generates and closes it', async () => {
  const plan = buildPlan();
  await first.dispatch(saveRecord('plans', {...plan, status: 'active'}));
  second = await launchDevice(second.adapters, () => new Date('2026-01-13'));
  await second.dispatch(
    updateRecords(() => ({plans: [plan]}), {plans: 'generated'}),
  );
  await second.dispatch(
    updateRecords(() => ({plans: [{...plan, status: 'closed'}]}), {
      plans: 'automatic',
    }),
  );

  await syncDevices(first, second);

  expect(selectPlan(second.getState(), TEST_DATE)?.status).toBe('active');
});

it('shows both blocks as done when two devices each complete one', async () => {
  const category = buildCategory();
  const blocks = ['09:00', '10:00'].map(start =>
    buildPlanBlock({categoryId: category.id, start}),
  );
  await first.dispatch(
    saveRecords({categories: [category], plans: [buildPlan({blocks})]}),
  );
  await syncDevices(first, second);
  await first.dispatch(
    completeBlock(TEST_DATE, {blockId: blocks[0].id, effort: 2}),
  );
  await second.dispatch(
    completeBlock(TEST_DATE, {blockId: blocks[1].id, effort: 2}),
  );

  await syncDevices(first, second, first);

  expect(selectPlanBlocks(first.getState(), TEST_DATE)).toMatchObject([
    {status: 'done'},
    {status: 'done'},
  ]);
});

it('restores a deleted category as archived when another device logged it', async () => {
  const category = buildCategory();
  await first.dispatch(saveRecord('categories', category));
  await syncDevices(first, second);
  await first.dispatch(deleteRecord('categories', category));
  await second.dispatch(
    saveRecord(
      'activityEntries',
      buildActivityEntry({categoryId: category.id}),
    ),
  );

  await syncDevices(first, second, first);

  expect(selectCategories(first.getState())).toMatchObject([
    {id: category.id, archived: true},
  ]);
});

it('keeps both goals, in the same order, when two devices each add a fifth', async () => {
  await first.dispatch(
    saveRecords({goals: times(5, order => buildGoal({order}))}),
  );
  await second.dispatch(saveRecord('goals', buildGoal({order: 4})));

  await syncDevices(first, second, first);

  expect(selectGoals(first.getState())).toHaveLength(6);
  expect(selectGoals(second.getState())).toEqual(selectGoals(first.getState()));
});

it('moves a pulled entry out of a month that launch did not load', async () => {
  const records = buildLoggedDays(listDates(TEST_DATE, 200));
  await first.dispatch(saveRecords(records));
  await syncDevices(first, second);
  await first.dispatch(
    saveRecord(
      'painEntries',
      buildPainEntry({id: records.painEntries[100].id}),
    ),
  );
  second = await launchDevice(second.adapters);

  await syncDevices(first, second);

  expect(selectFullDiary(second.getState()).diary.painEntries).toHaveLength(
    200,
  );
});

it('transfers more records than one push or one page holds', async () => {
  await first.dispatch(
    saveRecords({painEntries: times(1200, () => buildPainEntry())}),
  );

  await syncDevices(first, second);

  expect(selectFullDiary(second.getState()).diary.painEntries).toHaveLength(
    1200,
  );
});

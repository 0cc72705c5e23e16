import {TEST_DATE} from '../../../test/factories';
import {createPlanStore} from '../../../test/plans/createPlanStore';
import {
  buildLoggedDays,
  buildPlannedDay,
  gardening,
} from '../../../test/plans/planRecords';
import {GENERATED_UPDATED_AT} from '../../constants/sync';
import type {RecordSet} from '../../types/records';
import {clockTicked} from '../clock/clockSlice';
import {replicaChanged} from '../records/replicaSlice';
import {selectLoadedPlans, selectPlan} from '../records/selectors';
import {EMPTY_REPLICA} from '../../sync/replica';
import {reconcilePlans} from './lifecycleThunks';

async function getReconciledPlan(records: Partial<RecordSet>) {
  const store = await createPlanStore(records);
  await store.dispatch(reconcilePlans());
  return selectPlan(store.getState(), TEST_DATE);
}

test('generates no plan after 6 days', async () => {
  expect(await getReconciledPlan(buildLoggedDays(6))).toBeUndefined();
});

test('generates a draft after 7 days, with an updatedAt that any edit supersedes', async () => {
  expect(await getReconciledPlan(buildLoggedDays(7))).toMatchObject({
    status: 'draft',
    updatedAt: GENERATED_UPDATED_AT,
  });
});

test('trims a trigger in the generated plan', async () => {
  const plan = await getReconciledPlan(buildLoggedDays(7));

  expect(plan?.blocks).toContainEqual(
    expect.objectContaining({categoryId: gardening.id, durationMin: 54}),
  );
});

test('generates the same plan and block ids on two devices', async () => {
  const records = buildLoggedDays(7);
  const firstPlan = await getReconciledPlan(records);

  expect(firstPlan?.blocks).toHaveLength(3);
  expect(await getReconciledPlan(records)).toEqual(firstPlan);
});

test('keeps an existing plan', async () => {
  const records = buildPlannedDay({status: 'active'});

  expect(await getReconciledPlan(records)).toEqual(records.plans[0]);
});

test('generates no plan before the first pull has finished', async () => {
  const store = await createPlanStore(buildLoggedDays(7));
  store.dispatch(
    replicaChanged({...store.getState().replica, cursor: EMPTY_REPLICA.cursor}),
  );

  await store.dispatch(reconcilePlans());

  expect(selectLoadedPlans(store.getState())).toEqual([]);
});

test.each([
  ['the next morning', '2026-01-13'],
  ['ten days later', '2026-01-22'],
])('closes the old plan and generates one plan %s', async (_name, date) => {
  const store = await createPlanStore(buildPlannedDay({status: 'active'}));
  jest.setSystemTime(new Date(`${date}T07:00:00Z`));
  store.dispatch(clockTicked(Date.now()));

  await store.dispatch(reconcilePlans());

  expect(selectLoadedPlans(store.getState())).toMatchObject([
    {date: TEST_DATE, status: 'closed'},
    {date, status: 'draft', blocks: {length: 3}},
  ]);
});

test('closes a plan with an updatedAt that a later edit on another device supersedes', async () => {
  const date = '2026-01-11';
  const store = await createPlanStore(
    buildPlannedDay({date, updatedAt: `${date}T09:00:00.000Z`}),
  );

  await store.dispatch(reconcilePlans());

  expect(selectPlan(store.getState(), date)?.updatedAt).toBe(
    `${date}T09:00:00.001Z`,
  );
});

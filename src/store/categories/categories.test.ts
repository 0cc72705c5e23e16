import {
  buildActivityEntry,
  buildCategory,
  buildGoal,
  buildPlan,
  buildPlanBlock,
  TEST_DATE,
} from '../../../test/factories';
import {createDevice} from '../../../test/store/devices';
import {buildLoggedDays} from '../../../test/store/loggedDays';
import {TEST_USER} from '../../../test/store/seedDevice';
import {listDates} from '../../utils/dates';
import {getStarterCategoryId} from '../../utils/recordIds';
import {loadHistory} from '../app/loadThunks';
import {selectActiveCategories} from '../records/selectors';
import {selectSyncStatus} from '../sync/selectors';
import {selectIsCategoryInUse} from './selectors';
import {createStarterCategories, ensureStarterCategory} from './thunks';

const categoryId = getStarterCategoryId(TEST_USER.id, 'walking');

describe('selectIsCategoryInUse', () => {
  it.each([
    ['an entry', {activityEntries: [buildActivityEntry({categoryId})]}, true],
    ['a goal', {goals: [buildGoal({categoryId})]}, true],
    [
      "today's plan",
      {plans: [buildPlan({blocks: [buildPlanBlock({categoryId})]})]},
      true,
    ],
    [
      'a deleted entry',
      {activityEntries: [buildActivityEntry({categoryId, deleted: true})]},
      false,
    ],
  ])('with %s', async (_name, records, expected) => {
    const device = await createDevice({records});

    expect(selectIsCategoryInUse(device.getState(), categoryId)).toBe(expected);
  });

  it('is true for an unused category until the history is loaded', async () => {
    const device = await createDevice({
      records: buildLoggedDays(listDates(TEST_DATE, 200)),
    });
    expect(selectIsCategoryInUse(device.getState(), categoryId)).toBe(true);

    await device.dispatch(loadHistory());

    expect(selectIsCategoryInUse(device.getState(), categoryId)).toBe(false);
  });
});

describe('createStarterCategories', () => {
  it('creates them with deterministic ids and the epoch as updatedAt', async () => {
    const device = await createDevice();

    await device.dispatch(createStarterCategories(key => key));

    const categories = selectActiveCategories(device.getState());
    expect(categories).toHaveLength(10);
    expect(categories).toContainEqual(
      expect.objectContaining({
        id: categoryId,
        name: 'walking',
        updatedAt: '1970-01-01T00:00:00.000Z',
      }),
    );
  });

  it('does not count them as unsent changes', async () => {
    const device = await createDevice();

    await device.dispatch(createStarterCategories(key => key));

    expect(selectSyncStatus(device.getState()).unsentCount).toBe(0);
  });

  it('creates none after the user deleted all categories', async () => {
    const device = await createDevice({
      records: {categories: [buildCategory({deleted: true})]},
    });

    await device.dispatch(createStarterCategories(key => key));

    expect(selectActiveCategories(device.getState())).toEqual([]);
  });
});

describe('ensureStarterCategory', () => {
  it('creates a missing category', async () => {
    const device = await createDevice();

    const id = await device.dispatch(
      ensureStarterCategory('walking', 'Walking'),
    );

    expect(selectActiveCategories(device.getState())).toMatchObject([
      {id, name: 'Walking'},
    ]);
  });

  it.each(['deleted', 'archived'])(
    "restores a category that is %s, with the user's name for it",
    async flag => {
      const category = buildCategory({
        id: categoryId,
        name: 'Strolling',
        [flag]: true,
      });
      const device = await createDevice({records: {categories: [category]}});

      await device.dispatch(ensureStarterCategory('walking', 'Walking'));

      expect(selectActiveCategories(device.getState())).toMatchObject([
        {id: categoryId, name: 'Strolling'},
      ]);
    },
  );
});

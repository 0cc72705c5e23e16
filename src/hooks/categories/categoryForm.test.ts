import {buildCategory} from '../../../test/factories';
import {findNameConflict} from './categoryForm';

const existingCategory = buildCategory({name: 'Café visit'});

test.each(['Café visit', ' CAFÉ  VISIT ', 'Cafe\u0301\u00a0visit'])(
  '%j conflicts with "Café visit"',
  name => {
    expect(findNameConflict([existingCategory], {id: 'new', name})).toBe(
      existingCategory,
    );
  },
);

test('a different name has no conflict', () => {
  expect(
    findNameConflict([existingCategory], {id: 'new', name: 'Café'}),
  ).toBeUndefined();
});

test('a category can keep a name that another device also created', () => {
  const syncedDuplicate = {...existingCategory, id: 'synced'};

  expect(
    findNameConflict([syncedDuplicate, existingCategory], existingCategory),
  ).toBeUndefined();
});

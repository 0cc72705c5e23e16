import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type {Category, Diary} from '../types/records';

/** An activity entry or a plan block. */
interface CategoryDuration {
  categoryId: string;
  durationMin: number;
}

export function omitTombstones<T extends {deleted: boolean}>(
  records: readonly T[],
): T[] {
  return records.filter(record => !record.deleted);
}

/** Sorted by id, so that no result depends on the order of `diary.categories`. */
export function listCategories(diary: Diary): Category[] {
  return sortBy(omitTombstones(diary.categories), 'id');
}

export function sumCategoryMinutes(
  items: readonly CategoryDuration[],
  categoryId: string,
): number {
  return sumBy(items, item =>
    item.categoryId === categoryId ? item.durationMin : 0,
  );
}

/** Sums the minutes of `items` in categories whose type is not `rest`. */
export function sumActiveMinutes(
  items: readonly CategoryDuration[],
  categories: readonly Category[],
): number {
  return sumBy(items, item => {
    const category = categories.find(({id}) => id === item.categoryId);
    const isActive = category && !category.deleted && category.type !== 'rest';
    return isActive ? item.durationMin : 0;
  });
}

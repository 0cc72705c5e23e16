import type {Category} from '../../types/records';
import {collapseWhitespace} from '../../utils/collapseWhitespace';

export type CategoryFormValues = Pick<
  Category,
  'id' | 'name' | 'type' | 'colour' | 'icon' | 'archived'
>;

export function normalizeFormValues(
  values: CategoryFormValues,
): CategoryFormValues {
  return {...values, name: collapseWhitespace(values.name)};
}

function getComparisonKey(name: string): string {
  return collapseWhitespace(name).normalize('NFKC').toLowerCase();
}

/**
 * Returns another category that has `name`, ignoring case, spacing and Unicode form.
 * A category may keep its saved name, because sync can merge equal names from two devices.
 */
export function findNameConflict(
  categories: readonly Category[],
  {id, name}: Pick<Category, 'id' | 'name'>,
): Category | undefined {
  const key = getComparisonKey(name);
  const matches = categories.filter(
    category => getComparisonKey(category.name) === key,
  );
  return matches.some(category => category.id === id) ? undefined : matches[0];
}

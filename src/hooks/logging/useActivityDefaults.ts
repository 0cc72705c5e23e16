import maxBy from 'lodash/maxBy';

import {DEFAULT_EFFORT_BY_TYPE} from '../../constants/categories';
import type {ActivityEntry, Category} from '../../types/records';
import {useGuidanceDiary} from '../entries/useGuidanceDiary';

export const DEFAULT_DURATION_MINUTES = 30;

/** Returns a function that gives the duration and effort last logged for a category. */
export function useActivityDefaults(): (
  category: Category,
) => Pick<ActivityEntry, 'durationMin' | 'effort'> {
  const {activityEntries} = useGuidanceDiary();
  return category =>
    maxBy(
      activityEntries.filter(entry => entry.categoryId === category.id),
      entry => entry.start,
    ) ?? {
      durationMin: DEFAULT_DURATION_MINUTES,
      effort: DEFAULT_EFFORT_BY_TYPE[category.type],
    };
}

import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import {useMemo, useState} from 'react';

import {STARTER_CATEGORY_KEYS} from '../../constants/categories';
import type {Category} from '../../types/records';
import {getStarterCategoryId} from '../../utils/recordIds';
import {useUser} from '../account/useUser';
import {useActiveCategories} from '../categories/useCategories';
import {useGuidanceDiary} from '../entries/useGuidanceDiary';

/** Active categories, most used first; ties put the user's own before the starter set. */
export function useCategoriesByUsage(): Category[] {
  const userId = useUser()?.id;
  const categories = useActiveCategories();
  const {activityEntries} = useGuidanceDiary();
  // Counted once per mount, so that a sync cannot reorder an open picker.
  const [entryCounts] = useState(() =>
    countBy(activityEntries, entry => entry.categoryId),
  );

  return useMemo(() => {
    const starterIds = userId
      ? STARTER_CATEGORY_KEYS.map(key => getStarterCategoryId(userId, key))
      : [];
    return sortBy(
      categories,
      category => -(entryCounts[category.id] ?? 0),
      category => starterIds.indexOf(category.id),
    );
  }, [categories, entryCounts, userId]);
}

import {useTranslation} from 'react-i18next';

import {useUser} from '../../hooks/account/useUser';
import {useActiveCategories} from '../../hooks/categories/useCategories';
import type {GoalContent} from '../../hooks/goals/goalForm';
import {useGoals} from '../../hooks/goals/useGoals';
import {getStarterCategoryId} from '../../utils/recordIds';

const SUGGESTIONS = [
  {categoryKey: 'walking', targetMinutesPerDay: 15},
  {categoryKey: 'gentleExercise', targetMinutesPerDay: 10},
  {categoryKey: 'relaxation', targetMinutesPerDay: 10},
  {categoryKey: 'socialising', targetMinutesPerDay: null},
] as const;

const MAX_SUGGESTION_COUNT = 3;

/** Returns the suggestions whose starter category is active and has no goal. */
export function useGoalSuggestions(): GoalContent[] {
  const {t} = useTranslation('goals');
  const user = useUser();
  const goals = useGoals();
  const activeCategories = useActiveCategories();
  if (user === null) {
    return [];
  }

  return SUGGESTIONS.map(({categoryKey, targetMinutesPerDay}) => ({
    text: t(`suggestions.${categoryKey}`),
    categoryId: getStarterCategoryId(user.id, categoryKey),
    targetMinutesPerDay,
  }))
    .filter(
      ({categoryId}) =>
        activeCategories.some(category => category.id === categoryId) &&
        !goals.some(goal => goal.categoryId === categoryId),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}

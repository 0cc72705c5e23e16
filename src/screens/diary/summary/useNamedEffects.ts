import {type Effect, getInsights} from '../../../guidance';
import {useCategoriesById} from '../../../hooks/categories/useCategories';
import {useBaselineProgress} from '../../../hooks/guidance/useBaselineProgress';
import {useEffects} from '../../../hooks/guidance/useEffects';
import type {NamedEffect} from './describeSummary';

/** Returns the listed triggers and relievers; none before the baseline is complete. */
export function useNamedEffects(): NamedEffect[] {
  const {triggers, relievers} = getInsights(useEffects());
  const categoriesById = useCategoriesById();
  const {isComplete} = useBaselineProgress();

  function addNames(
    effects: readonly Effect[],
    classification: NamedEffect['classification'],
  ): NamedEffect[] {
    return effects.flatMap(({categoryId}) => {
      const category = categoriesById[categoryId];
      return category ? {categoryId, name: category.name, classification} : [];
    });
  }

  return isComplete
    ? [...addNames(triggers, 'trigger'), ...addNames(relievers, 'reliever')]
    : [];
}

import {
  selectActiveCategories,
  selectCategories,
  selectCategoriesById,
} from '../../store/records/selectors';
import type {Category} from '../../types/records';
import {useAppSelector} from '../useStore';

/** Sorted by name, archived ones included. */
export function useCategories(): Category[] {
  return useAppSelector(selectCategories);
}

export function useActiveCategories(): Category[] {
  return useAppSelector(selectActiveCategories);
}

/** Includes deleted categories. */
export function useCategoriesById(): Partial<Record<string, Category>> {
  return useAppSelector(selectCategoriesById);
}

/** Also returns a deleted category. */
export function useCategory(id: string | null): Category | undefined {
  return useAppSelector(state =>
    id === null ? undefined : selectCategoriesById(state)[id],
  );
}

import {STARTER_CATEGORIES} from '../../src/constants/categories';
import type {Effect, EffectClassification} from '../../src/guidance';
import type {Category, Diary} from '../../src/types/records';
import {buildCategory, buildDiary} from '../factories';

export const walking = buildCategory();
export const deskWork = buildCategory({
  ...STARTER_CATEGORIES.deskWork,
  name: 'Desk work',
});
export const housework = buildCategory({
  ...STARTER_CATEGORIES.housework,
  name: 'Housework',
});
export const gardening = buildCategory({
  ...STARTER_CATEGORIES.gardening,
  name: 'Gardening',
});
export const rest = buildCategory({...STARTER_CATEGORIES.rest, name: 'Rest'});

/** Two light categories, then a moderate, a demanding and a rest one. */
export const categories = [walking, deskWork, housework, gardening, rest];

export function buildDiaryWithCategories(
  overrides: Partial<Diary> = {},
): Diary {
  return buildDiary({categories, ...overrides});
}

export function buildEffect(
  category: Category,
  classification: EffectClassification,
  effectPerHour: number | null,
): Effect {
  return {
    categoryId: category.id,
    classification,
    effectPerHour,
    sampleCount: 5,
  };
}

import isEmpty from 'lodash/isEmpty';

import {
  STARTER_CATEGORIES,
  STARTER_CATEGORY_KEYS,
  type StarterCategoryKey,
} from '../../constants/categories';
import type {Category, RecordDraft} from '../../types/records';
import {getStarterCategoryId} from '../../utils/recordIds';
import {selectUserId} from '../account/selectors';
import {loadStatusChanged} from '../app/appSlice';
import {selectCategoriesById} from '../records/selectors';
import {saveRecord, updateRecords} from '../records/thunks';
import type {AppThunk} from '../types';

function createStarterDraft(
  userId: string,
  key: StarterCategoryKey,
  name: string,
): RecordDraft<Category> {
  return {
    ...STARTER_CATEGORIES[key],
    id: getStarterCategoryId(userId, key),
    name,
    archived: false,
  };
}

/** Does nothing for an account that has ever had a category. Never rejects. */
export function createStarterCategories(
  getName: (key: StarterCategoryKey) => string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!isEmpty(selectCategoriesById(getState()))) {
      return;
    }
    const userId = selectUserId(getState());
    const categories = STARTER_CATEGORY_KEYS.map(key =>
      createStarterDraft(userId, key, getName(key)),
    );
    try {
      await dispatch(
        updateRecords(() => ({categories}), {categories: 'generated'}),
      );
    } catch {
      dispatch(loadStatusChanged('failed'));
    }
  };
}

/** Creates, undeletes or unarchives a starter category, and returns its id. */
export function ensureStarterCategory(
  key: StarterCategoryKey,
  name: string,
): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const draft = createStarterDraft(selectUserId(getState()), key, name);
    const category = selectCategoriesById(getState())[draft.id];
    if (!category) {
      await dispatch(
        updateRecords(() => ({categories: [draft]}), {categories: 'generated'}),
      );
    } else if (category.deleted || category.archived) {
      await dispatch(
        saveRecord('categories', {
          ...category,
          deleted: false,
          archived: false,
        }),
      );
    }
    return draft.id;
  };
}

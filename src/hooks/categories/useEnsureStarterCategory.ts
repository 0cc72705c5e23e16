import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import type {StarterCategoryKey} from '../../constants/categories';
import {ensureStarterCategory} from '../../store/categories/thunks';
import {useAppDispatch} from '../useStore';

/** The returned function creates, undeletes or unarchives a starter category and resolves to its id. */
export function useEnsureStarterCategory(): (
  key: StarterCategoryKey,
) => Promise<string> {
  const dispatch = useAppDispatch();
  const {t} = useTranslation('common');
  return useCallback(
    key => dispatch(ensureStarterCategory(key, t(`starterCategories.${key}`))),
    [dispatch, t],
  );
}

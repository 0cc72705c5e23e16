import type {Validate} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useTextValidator} from '../../components/form/useTextValidator';
import {MAX_CATEGORY_NAME_LENGTH} from '../../constants/limits';
import {type CategoryFormValues, findNameConflict} from './categoryForm';
import {useCategories} from './useCategories';

export function useCategoryNameRules(): {
  validate: Record<
    'length' | 'uniqueness',
    Validate<string, CategoryFormValues>
  >;
} {
  const {t} = useTranslation('categories');
  const categories = useCategories();
  const validateLength = useTextValidator(
    MAX_CATEGORY_NAME_LENGTH,
    t('form.nameRequired'),
  );

  function validateUniqueness(
    name: string,
    {id}: CategoryFormValues,
  ): true | string {
    const conflict = findNameConflict(categories, {id, name});
    return (
      conflict === undefined ||
      t(
        conflict.archived ? 'form.nameDuplicateArchived' : 'form.nameDuplicate',
        {name: conflict.name},
      )
    );
  }

  return {validate: {length: validateLength, uniqueness: validateUniqueness}};
}

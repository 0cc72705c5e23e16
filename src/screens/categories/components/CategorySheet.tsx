import Archive from 'lucide-react-native/icons/archive';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ErrorNotice} from '../../../components/ErrorNotice';
import {Notice} from '../../../components/Notice';
import {FormSheet} from '../../../components/sheet/FormSheet';
import type {SheetControl} from '../../../components/sheet/useSheet';
import {useSheetSubmission} from '../../../components/sheet/useSheetSubmission';
import {CATEGORY_COLOURS} from '../../../constants/categories';
import {
  type CategoryFormValues,
  normalizeFormValues,
} from '../../../hooks/categories/categoryForm';
import {useIsCategoryInUse} from '../../../hooks/categories/useIsCategoryInUse';
import type {Category} from '../../../types/records';
import {createRecordId} from '../../../utils/recordIds';
import {useCategoryActions} from '../useCategoryActions';
import {CategoryFields} from './CategoryFields';

export interface CategorySheetParams {
  /** The category to edit; omit it to create one. */
  category?: Category;
}

function createDefaultValues(): CategoryFormValues {
  return {
    id: createRecordId(),
    name: '',
    type: 'light',
    colour: CATEGORY_COLOURS.blue,
    icon: 'activity',
    archived: false,
  };
}

export function CategorySheet({
  sheet,
  category,
}: CategorySheetParams & {sheet: SheetControl}): ReactElement {
  const {t} = useTranslation('categories');
  const {saveCategory, archiveCategory, restoreCategory, deleteCategory} =
    useCategoryActions();
  const [defaultValues] = useState(() => category ?? createDefaultValues());
  const isInUse = useIsCategoryInUse(defaultValues.id);
  const {control, handleSubmit, formState} = useForm({defaultValues});

  const archiveToggle = useSheetSubmission(sheet);
  const toggleArchived = category?.archived ? restoreCategory : archiveCategory;

  return (
    <FormSheet
      control={sheet}
      title={t(category ? 'form.editTitle' : 'create')}
      hasUnsavedInput={formState.isDirty}
      handleSubmit={handleSubmit}
      onSave={values => saveCategory(normalizeFormValues(values))}
      onDelete={
        category && !isInUse ? () => deleteCategory(category) : undefined
      }>
      {category && isInUse && (
        <Notice
          icon={Archive}
          message={t('form.inUse')}
          action={{
            label: t(category.archived ? 'form.restore' : 'form.archive'),
            // Submits the form, so that unsaved edits are kept.
            onPress: handleSubmit(values =>
              archiveToggle.submit(() =>
                toggleArchived(normalizeFormValues(values)),
              ),
            ),
          }}
        />
      )}
      <ErrorNotice message={archiveToggle.errorMessage} />
      <CategoryFields control={control} />
    </FormSheet>
  );
}

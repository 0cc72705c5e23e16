import Archive from 'lucide-react-native/icons/archive';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ErrorNotice} from '../../../components/ErrorNotice';
import {Notice} from '../../../components/Notice';
import type {SheetControl} from '../../../components/sheet/useSheet';
import {CATEGORY_COLOURS} from '../../../constants/categories';
import {useIsCategoryInUse} from '../../../hooks/categories/useIsCategoryInUse';
import {useSubmission} from '../../../hooks/forms/useSubmission';
import type {Category} from '../../../types/records';
import {collapseWhitespace} from '../../../utils/collapseWhitespace';
import {createRecordId} from '../../../utils/recordIds';
import {EntrySheet} from '../../logging/components/EntrySheet';
import type {CategoryFormValues} from '../categoryForm';
import {useCategoryActions} from '../useCategoryActions';
import type {CategoryWrite} from '../useCategoryActions';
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

  function createSubmitHandler(
    writeCategory: CategoryWrite,
  ): () => Promise<void> {
    return handleSubmit(async values => {
      await writeCategory({...values, name: collapseWhitespace(values.name)});
      sheet.close();
    });
  }

  async function handleDelete(savedCategory: Category): Promise<void> {
    await deleteCategory(savedCategory);
    sheet.close();
  }

  // Archive and Restore also submit the form, so that they keep unsaved edits.
  const archiveToggle = useSubmission(
    createSubmitHandler(category?.archived ? restoreCategory : archiveCategory),
  );

  return (
    <EntrySheet
      control={sheet}
      title={t(category ? 'form.editTitle' : 'create')}
      hasUnsavedInput={formState.isDirty}
      onSave={createSubmitHandler(saveCategory)}
      onDelete={
        category && !isInUse ? () => handleDelete(category) : undefined
      }>
      {category && isInUse && (
        <Notice
          icon={Archive}
          message={t('form.inUse')}
          action={{
            label: t(category.archived ? 'form.restore' : 'form.archive'),
            onPress: archiveToggle.submit,
          }}
        />
      )}
      <ErrorNotice message={archiveToggle.errorMessage} />
      <CategoryFields control={control} />
    </EntrySheet>
  );
}

import Archive from 'lucide-react-native/icons/archive';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {CategoryTile} from '../../../components/CategoryTile';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/sheet/Sheet';
import type {SheetControl} from '../../../components/sheet/useSheet';
import {CATEGORY_COLOURS} from '../../../constants/categories';
import {useIsCategoryInUse} from '../../../hooks/categories/useIsCategoryInUse';
import {useSubmission} from '../../../hooks/forms/useSubmission';
import type {Category} from '../../../types/records';
import {collapseWhitespace} from '../../../utils/collapseWhitespace';
import {createRecordId} from '../../../utils/recordIds';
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
  const {t} = useTranslation(['categories', 'common']);
  const {saveCategory, archiveCategory, restoreCategory, deleteCategory} =
    useCategoryActions();
  const [defaultValues] = useState(() => category ?? createDefaultValues());
  const isInUse = useIsCategoryInUse(defaultValues.id);
  const {control, handleSubmit, formState} = useForm({defaultValues});
  const [icon, colour] = useWatch({control, name: ['icon', 'colour']});

  // Archive and Restore also submit the form, so that they keep unsaved edits.
  const save = useSubmission((writeCategory: CategoryWrite) =>
    handleSubmit(async values => {
      await writeCategory({...values, name: collapseWhitespace(values.name)});
      sheet.close();
    })(),
  );
  const deletion = useSubmission(async (savedCategory: Category) => {
    await deleteCategory(savedCategory);
    sheet.close();
  });

  return (
    <Sheet
      control={sheet}
      title={t(category ? 'form.editTitle' : 'create')}
      leading={<CategoryTile category={{icon, colour}} />}
      hasUnsavedInput={formState.isDirty}
      footer={
        <>
          <ErrorNotice message={save.errorMessage ?? deletion.errorMessage} />
          <ButtonRow>
            {category && !isInUse && (
              <Button
                variant="dangerTonal"
                label={t('common:actions.delete')}
                isBusy={deletion.isSubmitting}
                onPress={() => deletion.submit(category)}
              />
            )}
            {category && isInUse && (
              <Button
                variant="tonal"
                label={t(category.archived ? 'form.restore' : 'form.archive')}
                onPress={() =>
                  save.submit(
                    category.archived ? restoreCategory : archiveCategory,
                  )
                }
              />
            )}
            <Button
              label={t('common:actions.save')}
              isBusy={save.isSubmitting}
              onPress={() => save.submit(saveCategory)}
            />
          </ButtonRow>
        </>
      }>
      {category && isInUse && (
        <Notice icon={Archive} tone="primary" message={t('form.inUse')} />
      )}
      <CategoryFields control={control} />
    </Sheet>
  );
}

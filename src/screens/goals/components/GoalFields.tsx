import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {FormTextField} from '../../../components/FormTextField';
import {TextButton} from '../../../components/TextButton';
import {useCategory} from '../../../hooks/categories/useCategories';
import type {GoalFormValues} from '../../../hooks/goals/goalForm';
import {useGoalFormRules} from '../../../hooks/goals/useGoalFormRules';
import {CategoryPicker} from '../../logging/components/CategoryPicker';

export function GoalFields({
  control,
  setValue,
}: Pick<UseFormReturn<GoalFormValues>, 'control' | 'setValue'>): ReactElement {
  const {t} = useTranslation('goals');
  const rules = useGoalFormRules();
  const {field: categoryField} = useController({
    control,
    name: 'categoryId',
    rules: {deps: 'minutes'},
  });
  const isArchived = useCategory(categoryField.value)?.archived;

  function clearCategory(): void {
    setValue('minutes', '');
    categoryField.onChange(null);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="text"
        rules={rules.text}
        label={t('form.text')}
        placeholder={t('form.textPlaceholder')}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      <View className="z-10 -mb-3 -mt-2 min-h-target flex-row flex-wrap items-center justify-between">
        <AppText variant="secondary" color="textSecondary" className="py-3.5">
          {t('form.category')}
        </AppText>
        {categoryField.value !== null && (
          <TextButton
            label={t('form.clearCategory')}
            className="-mr-2"
            onPress={clearCategory}
          />
        )}
      </View>
      <CategoryPicker
        value={categoryField.value}
        onChange={categoryField.onChange}
      />
      <FormTextField
        control={control}
        name="minutes"
        rules={rules.minutes}
        label={t('form.minutes')}
        hint={t(isArchived ? 'form.minutesArchivedHint' : 'form.minutesHint')}
        icon={Clock}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
      />
    </>
  );
}

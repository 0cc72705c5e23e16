import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {FormTextField} from '../../../components/FormTextField';
import {TextButton} from '../../../components/TextButton';
import {
  MAX_DURATION_MINUTES,
  MAX_GOAL_TEXT_LENGTH,
  MIN_DURATION_MINUTES,
} from '../../../constants/limits';
import {collapseWhitespace} from '../../../utils/collapseWhitespace';
import {countCodePoints} from '../../../utils/textInput';
import {CategoryPicker} from '../../logging/components/CategoryPicker';
import {parseTargetMinutes} from '../goalForm';
import type {GoalFormValues} from '../goalForm';

export function GoalFields({
  control,
  setValue,
}: Pick<UseFormReturn<GoalFormValues>, 'control' | 'setValue'>): ReactElement {
  const {t} = useTranslation('goals');
  const {field: categoryField} = useController({
    control,
    name: 'categoryId',
    rules: {deps: 'minutes'},
  });

  function clearCategory(): void {
    setValue('minutes', '');
    categoryField.onChange(null);
  }

  function validateText(text: string): string | true {
    const length = countCodePoints(collapseWhitespace(text));
    if (length === 0) {
      return t('form.textRequired');
    }
    return (
      length <= MAX_GOAL_TEXT_LENGTH ||
      t('form.textTooLong', {limit: MAX_GOAL_TEXT_LENGTH, length})
    );
  }

  function validateMinutes(
    minutes: string,
    {categoryId}: GoalFormValues,
  ): string | true {
    if (minutes.trim() === '') {
      return true;
    }
    if (parseTargetMinutes(minutes) === null) {
      return t('form.minutesInvalid', {
        min: MIN_DURATION_MINUTES,
        max: MAX_DURATION_MINUTES,
      });
    }
    return categoryId !== null || t('form.minutesNeedCategory');
  }

  return (
    <>
      <FormTextField
        control={control}
        name="text"
        rules={{validate: validateText}}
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
        rules={{validate: validateMinutes}}
        label={t('form.minutes')}
        hint={t('form.minutesHint')}
        icon={Clock}
        inputMode="numeric"
        selectTextOnFocus
      />
    </>
  );
}

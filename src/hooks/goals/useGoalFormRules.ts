import type {Validate} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {parseDuration} from '../../components/form/durationRules';
import {useTextValidator} from '../../components/form/useTextValidator';
import {
  MAX_DURATION_MINUTES,
  MAX_GOAL_TEXT_LENGTH,
  MIN_DURATION_MINUTES,
} from '../../constants/limits';
import type {GoalFormValues} from './goalForm';

type GoalFormRules = Record<
  'text' | 'minutes',
  {validate: Validate<string, GoalFormValues>}
>;

export function useGoalFormRules(): GoalFormRules {
  const {t} = useTranslation('goals');
  const validateText = useTextValidator(
    MAX_GOAL_TEXT_LENGTH,
    t('form.textRequired'),
  );

  function validateMinutes(
    minutes: string,
    {categoryId}: GoalFormValues,
  ): string | true {
    if (minutes.trim() === '') {
      return true;
    }
    if (parseDuration(minutes) === null) {
      return t('form.minutesInvalid', {
        min: MIN_DURATION_MINUTES,
        max: MAX_DURATION_MINUTES,
      });
    }
    return categoryId !== null || t('form.minutesNeedCategory');
  }

  return {text: {validate: validateText}, minutes: {validate: validateMinutes}};
}

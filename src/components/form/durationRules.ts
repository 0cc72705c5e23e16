import {useTranslation} from 'react-i18next';

import {
  MAX_DURATION_MINUTES,
  MIN_DURATION_MINUTES,
} from '../../constants/limits';
import {parseWholeNumber} from '../../utils/textInput';

export function parseDuration(text: string): number | null {
  return parseWholeNumber(text, MIN_DURATION_MINUTES, MAX_DURATION_MINUTES);
}

export function useDurationRules(): {
  validate: (text: string) => true | string;
} {
  const {t} = useTranslation('logging');
  return {
    validate: text =>
      parseDuration(text) !== null ||
      t('duration.invalid', {
        min: MIN_DURATION_MINUTES,
        max: MAX_DURATION_MINUTES,
      }),
  };
}

import {useTranslation} from 'react-i18next';

import type {Exercise} from '../../types/exercises';
import {joinDetails} from '../../utils/formatting';

export function useExerciseSubtitle({durationMin, position}: Exercise): string {
  const {t} = useTranslation();
  return joinDetails([t('minutesShort', {count: durationMin}), position]);
}

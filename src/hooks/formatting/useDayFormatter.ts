import {useTranslation} from 'react-i18next';

import {addDays} from '../../utils/dates';
import {formatDate} from '../../utils/formatting';
import {useToday} from '../clock/useToday';

/** Returns a function that formats a date as "Today", "Yesterday" or "Mon 4 Jan". */
export function useDayFormatter(): (date: string) => string {
  const {t} = useTranslation();
  const today = useToday();
  return date => {
    if (date === today) {
      return t('dates.today');
    }
    return date === addDays(today, -1)
      ? t('dates.yesterday')
      : formatDate(date, 'medium');
  };
}

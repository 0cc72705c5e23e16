import isEqual from 'lodash/isEqual';

import {
  MAX_DATE,
  selectLoggedDates,
  type LoggedDates,
} from '../../store/entries/selectors';
import {useAppSelector} from '../useStore';

/** The dates up to `endDate` that have an entry. Raise `minimumCount` for the next page. */
export function useLoggedDates(
  minimumCount: number,
  endDate = MAX_DATE,
): LoggedDates {
  return useAppSelector(
    state => selectLoggedDates(state, minimumCount, endDate),
    isEqual,
  );
}

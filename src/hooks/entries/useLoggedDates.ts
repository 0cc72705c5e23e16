import isEqual from 'lodash/isEqual';

import {
  selectLoggedDates,
  type LoggedDates,
} from '../../store/entries/selectors';
import {useAppSelector} from '../useStore';

/** The most recent dates that have an entry. Raise `minimumCount` for the next page. */
export function useLoggedDates(minimumCount: number): LoggedDates {
  return useAppSelector(
    state => selectLoggedDates(state, minimumCount),
    isEqual,
  );
}

import {selectDayEntries, type DayEntries} from '../../store/entries/selectors';
import {useAppSelector} from '../useStore';

/** The entries of a local date, each kind sorted by time. */
export function useDayEntries(date: string): DayEntries {
  return useAppSelector(state => selectDayEntries(state, date));
}

import {selectReminders} from '../../store/records/selectors';
import type {Reminder} from '../../types/records';
import {useAppSelector} from '../useStore';

/** Sorted by time of day. */
export function useReminders(): Reminder[] {
  return useAppSelector(selectReminders);
}

import {selectNow} from '../../store/clock/clockSlice';
import {useAppSelector} from '../useStore';

/** Updates each minute and on foreground. Forms use `new Date()`, which is never stale. */
export function useNow(): Date {
  return useAppSelector(selectNow);
}

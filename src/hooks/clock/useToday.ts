import {selectToday} from '../../store/clock/clockSlice';
import {useAppSelector} from '../useStore';

/** The device's date. Rerenders only when it changes. */
export function useToday(): string {
  return useAppSelector(selectToday);
}

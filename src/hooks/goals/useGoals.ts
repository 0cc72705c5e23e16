import {selectGoals} from '../../store/records/selectors';
import type {Goal} from '../../types/records';
import {useAppSelector} from '../useStore';

/** In the user's order. */
export function useGoals(): Goal[] {
  return useAppSelector(selectGoals);
}

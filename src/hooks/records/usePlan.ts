import {selectPlan} from '../../store/records/selectors';
import type {Plan} from '../../types/records';
import {useAppSelector} from '../useStore';

export function usePlan(date: string): Plan | undefined {
  return useAppSelector(state => selectPlan(state, date));
}

import type {BaselineProgress} from '../../guidance';
import {selectBaselineProgress} from '../../store/guidance/guidanceSlice';
import {useAppSelector} from '../useStore';

export function useBaselineProgress(): BaselineProgress {
  return useAppSelector(selectBaselineProgress);
}

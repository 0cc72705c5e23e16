import type {Effect} from '../../guidance';
import {selectEffects} from '../../store/guidance/guidanceSlice';
import {useAppSelector} from '../useStore';

export function useEffects(): Effect[] {
  return useAppSelector(selectEffects);
}

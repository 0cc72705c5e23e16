import {selectBlockEntry} from '../../store/plans/selectors';
import type {ActivityEntry} from '../../types/records';
import {useAppSelector} from '../useStore';

export function useBlockEntry(blockId: string): ActivityEntry | undefined {
  return useAppSelector(state => selectBlockEntry(state, blockId));
}

import {selectIsCategoryInUse} from '../../store/categories/selectors';
import {useAppSelector} from '../useStore';

/** Whether an entry, a goal or today's plan refers to the category. True while older months load. */
export function useIsCategoryInUse(categoryId: string): boolean {
  return useAppSelector(state => selectIsCategoryInUse(state, categoryId));
}

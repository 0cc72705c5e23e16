import {selectDiaryRange, type DiaryRange} from '../../store/entries/selectors';
import {useAppSelector} from '../useStore';

/** Both dates are inclusive. */
export function useDiaryRange(startDate: string, endDate: string): DiaryRange {
  return useAppSelector(state => selectDiaryRange(state, startDate, endDate));
}

import {selectFullDiary, type DiaryRange} from '../../store/entries/selectors';
import {useAppSelector} from '../useStore';

/** The whole history. While this is mounted, each save costs time linear in its length. */
export function useFullDiary(): DiaryRange {
  return useAppSelector(selectFullDiary);
}

import {selectGuidanceDiary} from '../../store/entries/selectors';
import type {Diary} from '../../types/records';
import {useAppSelector} from '../useStore';

/** The months of the baseline, the last 28 days and the last 7 logged days of each kind. */
export function useGuidanceDiary(): Diary {
  return useAppSelector(selectGuidanceDiary);
}

import {useMemo} from 'react';

import {buildCarerSummary, type CarerSummary} from '../../guidance';
import {addDays} from '../../utils/dates';
import {useToday} from '../clock/useToday';
import {useDiaryRange} from '../entries/useDiaryRange';

/** Returns null while the period or the one before is still being read from storage. */
export function useCarerSummary(dayCount: number): CarerSummary | null {
  const today = useToday();
  const {diary, isLoaded} = useDiaryRange(
    addDays(today, 1 - 2 * dayCount),
    today,
  );
  return useMemo(
    () => (isLoaded ? buildCarerSummary(diary, today, dayCount) : null),
    [diary, isLoaded, today, dayCount],
  );
}

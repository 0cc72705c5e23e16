import {useMemo} from 'react';

import {type DaySummary, summarizeDays} from '../../guidance';
import {addDays} from '../../utils/dates';
import {useDiaryRange} from '../entries/useDiaryRange';

/** Returns null while any of the days is still being read from storage. */
export function useDaySummaries(
  endDate: string,
  dayCount: number,
): DaySummary[] | null {
  const {diary, isLoaded} = useDiaryRange(
    addDays(endDate, 1 - dayCount),
    endDate,
  );
  return useMemo(
    () => (isLoaded ? summarizeDays(diary, endDate, dayCount) : null),
    [diary, isLoaded, endDate, dayCount],
  );
}

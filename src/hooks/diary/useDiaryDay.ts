import {useMemo} from 'react';

import {type DiaryDay, listCalendarDays} from '../../guidance';
import {useDiaryRange} from '../entries/useDiaryRange';

/** Returns null while the day is still being read from storage. */
export function useDiaryDay(date: string): DiaryDay | null {
  const {diary, isLoaded} = useDiaryRange(date, date);
  return useMemo(
    () => (isLoaded ? listCalendarDays(diary, date, 1)[0] : null),
    [diary, isLoaded, date],
  );
}

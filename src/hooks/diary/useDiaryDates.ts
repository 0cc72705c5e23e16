import {useCallback, useState} from 'react';

import {useToday} from '../clock/useToday';
import {useLoggedDates} from '../entries/useLoggedDates';

const PAGE_DAY_COUNT = 14;

interface DiaryDates {
  today: string;
  selectedDate: string;
  selectDate: (date: string) => void;
  /** Logged dates other than `selectedDate`, newest first. */
  listedDates: string[];
  isLoading: boolean;
  loadNextPage: () => void;
}

/** Pages backwards through the logged dates from the selected one. */
export function useDiaryDates(): DiaryDates {
  const today = useToday();
  // Without a past date the selection follows `today` over midnight, and the
  // list includes days that were logged in a time zone further east.
  const [pastDate, setPastDate] = useState<string>();
  const [minimumCount, setMinimumCount] = useState(PAGE_DAY_COUNT);
  const {dates, isLoading} = useLoggedDates(minimumCount, pastDate);
  const selectedDate = pastDate ?? today;

  const selectDate = useCallback(
    (date: string) => {
      setPastDate(date < today ? date : undefined);
      setMinimumCount(PAGE_DAY_COUNT);
    },
    [today],
  );

  return {
    today,
    selectedDate,
    selectDate,
    listedDates: dates.filter(date => date !== selectedDate),
    isLoading,
    loadNextPage: () => setMinimumCount(dates.length + PAGE_DAY_COUNT),
  };
}

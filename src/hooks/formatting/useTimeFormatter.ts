import {useCallback} from 'react';

import {useAdapters} from '../../contexts/AdaptersContext';
import {formatMinuteOfDay} from '../../utils/formatting';

/** Returns a function that formats a minute of the day in the device's 12- or 24-hour clock. */
export function useTimeFormatter(): (minuteOfDay: number) => string {
  const uses24HourClock = useAdapters().deviceLocale.uses24HourClock();
  return useCallback(
    (minuteOfDay: number) => formatMinuteOfDay(minuteOfDay, uses24HourClock),
    [uses24HourClock],
  );
}

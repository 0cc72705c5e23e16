import {getLocalDate, getLocalMinuteOfDay} from '../../utils/dates';
import {useDayFormatter} from './useDayFormatter';
import {useTimeFormatter} from './useTimeFormatter';

/** Returns a function that formats the day and time of `timestamp` at `utcOffsetMin`. */
export function useTimestampFormatter(): (
  timestamp: string,
  utcOffsetMin: number,
) => string {
  const formatDay = useDayFormatter();
  const formatTime = useTimeFormatter();
  return (timestamp, utcOffsetMin) =>
    [
      formatDay(getLocalDate(timestamp, utcOffsetMin)),
      formatTime(getLocalMinuteOfDay(timestamp, utcOffsetMin)),
    ].join(', ');
}

import type {ActivityEntry} from '../../types/records';
import {getLocalMinuteOfDay, MINUTES_PER_HOUR} from '../../utils/dates';
import type {DiaryDay} from '../days';
import {getMedian} from '../statistics';
import {GRID_MINUTES} from './block';

const NIGHT_END_MINUTE = 5 * MINUTES_PER_HOUR;
const DEFAULT_START_MINUTE = 14 * MINUTES_PER_HOUR;

/**
 * Returns the median of the category's first start on each of `days`, on the
 * grid. Starts before 05:00 count only when most of `days` have one, so one
 * sleepless night puts no block at 03:00.
 */
export function getUsualStartMinute(
  days: readonly DiaryDay[],
  categoryId: string,
  excludedEntries: readonly ActivityEntry[],
): number {
  const startsByDay = days.map(day =>
    day.activityEntries
      .filter(entry => entry.categoryId === categoryId)
      .filter(entry => !excludedEntries.includes(entry))
      .map(entry => getLocalMinuteOfDay(entry.start, entry.utcOffsetMin)),
  );
  const nightCount = startsByDay.filter(starts =>
    starts.some(start => start < NIGHT_END_MINUTE),
  ).length;
  const earliestMinute = nightCount > days.length / 2 ? 0 : NIGHT_END_MINUTE;
  const firstStarts = startsByDay
    .map(starts => starts.filter(start => start >= earliestMinute))
    .filter(starts => starts.length > 0)
    .map(starts => Math.min(...starts));
  const medianStart = getMedian(firstStarts) ?? DEFAULT_START_MINUTE;
  return Math.round(medianStart / GRID_MINUTES) * GRID_MINUTES;
}

import difference from 'lodash/difference';

import type {ActivityEntry} from '../../types/records';
import {getLocalMinuteOfDay, MINUTES_PER_HOUR} from '../../utils/dates';
import type {DiaryDay} from '../days';
import {getMedian} from '../statistics';
import {GRID_MINUTES} from './block';

const NIGHT_END_MINUTE = 4 * MINUTES_PER_HOUR;
const MIN_NIGHT_COUNT = 3;
const DEFAULT_START_MINUTE = 14 * MINUTES_PER_HOUR;

function getStartMinute(entry: ActivityEntry): number {
  return getLocalMinuteOfDay(entry.start, entry.utcOffsetMin);
}

/** Starts before 04:00 need 3 days, so a sleepless night puts no block at 03:00. */
function omitRareNightEntries(
  entriesByDay: readonly ActivityEntry[][],
): ActivityEntry[][] {
  const nightCount = entriesByDay.filter(entries =>
    entries.some(entry => getStartMinute(entry) < NIGHT_END_MINUTE),
  ).length;
  const earliestMinute = nightCount >= MIN_NIGHT_COUNT ? 0 : NIGHT_END_MINUTE;
  return entriesByDay.map(entries =>
    entries.filter(entry => getStartMinute(entry) >= earliestMinute),
  );
}

/**
 * Returns the median of the category's first start on each of `days`, on the
 * grid. `fallbackEntries` count only on a day when the category has no other.
 */
export function getUsualStartMinute(
  days: readonly DiaryDay[],
  categoryId: string,
  fallbackEntries: readonly ActivityEntry[],
): number {
  const entriesByDay = days.map(day =>
    day.activityEntries.filter(entry => entry.categoryId === categoryId),
  );
  const firstStarts = omitRareNightEntries(entriesByDay)
    .filter(entries => entries.length > 0)
    .map(entries => {
      const preferred = difference(entries, fallbackEntries);
      const candidates = preferred.length > 0 ? preferred : entries;
      return Math.min(...candidates.map(getStartMinute));
    });
  const medianStart = getMedian(firstStarts) ?? DEFAULT_START_MINUTE;
  return Math.round(medianStart / GRID_MINUTES) * GRID_MINUTES;
}

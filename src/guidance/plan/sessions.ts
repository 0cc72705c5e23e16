/** Spreads a split category over the times of day at which the user does it. */
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type {ActivityEntry, Category} from '../../types/records';
import {getLocalMinuteOfDay, MINUTES_PER_HOUR} from '../../utils/dates';
import type {DiaryDay} from '../days';
import {getMedian} from '../statistics';
import {roundUpToGrid} from './block';
import type {Slot} from './slots';

/** A longer gap between two entries of a category starts a new session. */
const MAX_SESSION_GAP_MINUTES = 3 * MINUTES_PER_HOUR;

/**
 * Returns the start of the session in which one day's `entries` reach `fraction`
 * of their minutes, or null if that is the first session.
 */
function findLaterSessionStart(
  entries: readonly ActivityEntry[],
  fraction: number,
): number | null {
  let remainingMinutes = fraction * sumBy(entries, 'durationMin');
  let sessionStart: number | null = null;
  let previousEnd = Infinity;
  for (const entry of sortBy(entries, ({start}) => Date.parse(start))) {
    const startMinute = getLocalMinuteOfDay(entry.start, entry.utcOffsetMin);
    if (
      remainingMinutes > 0 &&
      startMinute - previousEnd > MAX_SESSION_GAP_MINUTES
    ) {
      sessionStart = startMinute;
    }
    previousEnd = startMinute + entry.durationMin;
    remainingMinutes -= entry.durationMin;
  }
  return sessionStart;
}

/** Sets `sessionStartMinute` on each slot after the first that falls in a later session on most days. */
export function assignSessions(
  slots: Slot[],
  days: readonly DiaryDay[],
  category: Category,
): Slot[] {
  // A later session of rest is often a night's sleep, which would not fit before midnight.
  if (category.type === 'rest') {
    return slots;
  }
  const entriesByDay = days
    .map(day =>
      day.activityEntries.filter(entry => entry.categoryId === category.id),
    )
    .filter(entries => entries.length > 0);

  return slots.map((slot, index) => {
    const midpointFraction = (index + 0.5) / slots.length;
    const starts = entriesByDay.flatMap(
      entries => findLaterSessionStart(entries, midpointFraction) ?? [],
    );
    return index > 0 && starts.length > entriesByDay.length / 2
      ? {...slot, sessionStartMinute: roundUpToGrid(getMedian(starts) ?? 0)}
      : slot;
  });
}

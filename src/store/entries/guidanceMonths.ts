/** Finds the few months that guidance reads, however long the history is. */
import {createSelector} from '@reduxjs/toolkit';
import intersection from 'lodash/intersection';
import takeWhile from 'lodash/takeWhile';
import union from 'lodash/union';

import {BASELINE_DAY_COUNT} from '../../constants/limits';
import {EFFECT_HISTORY_DAY_COUNT} from '../../guidance';
import {getMonth} from '../../sync/partitions';
import type {Partitions} from '../../sync/replica';
import type {ActivityEntry, PainEntry} from '../../types/records';
import {addDays} from '../../utils/dates';
import {selectToday} from '../clock/clockSlice';
import {
  selectActivityPartitions,
  selectPainPartitions,
} from '../records/selectors';
import {listLoggedDates} from './groupEntriesByDate';

/** The margin covers entries that were logged at another UTC offset. */
const RECENT_DAY_COUNT = EFFECT_HISTORY_DAY_COUNT + 2;
const RECENT_LOGGED_DAY_COUNT = 7;

/** Takes months until they hold `dayCount` days. `countDays` returns null for an unloaded month, which ends the search. */
function takeMonths(
  months: string[],
  dayCount: number,
  countDays: (month: string) => number | null,
): string[] {
  const takenMonths: string[] = [];
  let remainingDayCount = dayCount;
  for (const month of months) {
    takenMonths.push(month);
    remainingDayCount -= countDays(month) ?? remainingDayCount;
    if (remainingDayCount <= 0) {
      break;
    }
  }
  return takenMonths;
}

function listBaselineMonths(
  activities: Partitions<ActivityEntry>,
  pain: Partitions<PainEntry>,
): string[] {
  const months = Object.keys(activities)
    .filter(month => month in pain)
    .sort();
  return takeMonths(
    months,
    BASELINE_DAY_COUNT,
    month =>
      activities[month] &&
      pain[month] &&
      intersection(
        listLoggedDates(activities[month]),
        listLoggedDates(pain[month]),
      ).length,
  );
}

function listRecentMonths(
  partitions: Partitions<ActivityEntry | PainEntry>,
  today: string,
): string[] {
  const months = Object.keys(partitions).sort().reverse();
  const firstMonth = getMonth(addDays(today, -RECENT_DAY_COUNT));
  return union(
    takeWhile(months, month => month >= firstMonth),
    takeMonths(
      months,
      RECENT_LOGGED_DAY_COUNT,
      month =>
        partitions[month] &&
        listLoggedDates(partitions[month]).filter(date => date < today).length,
    ),
  );
}

export const selectGuidanceMonths = createSelector(
  [selectActivityPartitions, selectPainPartitions, selectToday],
  (activities, pain, today) => {
    const baselineMonths = listBaselineMonths(activities, pain);
    return {
      activityEntries: union(
        baselineMonths,
        listRecentMonths(activities, today),
      ),
      painEntries: union(baselineMonths, listRecentMonths(pain, today)),
    };
  },
);

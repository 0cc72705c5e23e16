import {listDates} from '../../src/utils/dates';
import {TEST_DATE} from '../factories';
import {categories, walking} from './categories';
import {repeatActivity, repeatPain} from './entries';

export interface WeekValues {
  level?: number;
  minutes?: number;
  dayCount?: number;
}

/** Returns the 14 days that end at `TEST_DATE`. Each week defaults to pain 5 and a 100-minute walk a day. */
export function buildTwoWeekDiary(previous: WeekValues, current: WeekValues) {
  const dates = listDates(TEST_DATE, 14);
  const weeks = [previous, current].map(
    ({level = 5, minutes = 100, dayCount = 7}, index) => {
      const weekDates = dates.slice(7 * index, 7 * index + dayCount);
      return {
        activityEntries: repeatActivity(weekDates, walking, '08:00', minutes),
        painEntries: repeatPain(weekDates, '07:00', level),
      };
    },
  );
  return {
    categories,
    goals: [],
    activityEntries: weeks.flatMap(week => week.activityEntries),
    painEntries: weeks.flatMap(week => week.painEntries),
  };
}

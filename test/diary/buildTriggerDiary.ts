import {addDays, listDates} from '../../src/utils/dates';
import {TEST_DATE} from '../factories';
import {deskWork, gardening} from './categories';
import {repeatActivity, repeatPain} from './entries';

/**
 * Returns the 7 days before `TEST_DATE`. Three have an hour of a demanding
 * category followed by pain 7, which is 3 above the mean of 4.
 */
export function buildTriggerDiary(categoryName = gardening.name) {
  const dates = listDates(addDays(TEST_DATE, -1), 7);
  const triggerDates = dates.filter((_, index) => index % 2 === 1);
  return {
    categories: [{...gardening, name: categoryName}, deskWork],
    activityEntries: [
      ...repeatActivity(triggerDates, gardening, '10:00', 60),
      ...repeatActivity(dates, deskWork, '18:00', 30),
    ],
    painEntries: [
      ...repeatPain(triggerDates, '12:00', 7),
      ...repeatPain(dates.slice(0, 5), '08:00', 3),
      ...repeatPain(dates.slice(5), '08:00', 2),
    ],
  };
}

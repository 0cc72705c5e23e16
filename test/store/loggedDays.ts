import type {RecordSet} from '../../src/types/records';
import {buildActivityEntry, buildCategory, buildPainEntry} from '../factories';

/** Returns one activity entry and one pain entry for each of `dates`. */
export function buildLoggedDays(
  dates: string[],
): Pick<RecordSet, 'categories' | 'activityEntries' | 'painEntries'> {
  const category = buildCategory();
  return {
    categories: [category],
    activityEntries: dates.map((date, index) =>
      buildActivityEntry({
        categoryId: category.id,
        start: `${date}T09:00:00.000Z`,
        durationMin: 20 + (index % 13),
      }),
    ),
    painEntries: dates.map((date, index) =>
      buildPainEntry({at: `${date}T10:00:00.000Z`, level: index % 11}),
    ),
  };
}

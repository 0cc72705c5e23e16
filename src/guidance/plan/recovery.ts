/** The rest or reliever block that follows each demanding block. */
import inRange from 'lodash/inRange';
import sortBy from 'lodash/sortBy';

import type {ActivityEntry, Category} from '../../types/records';
import {MS_PER_MINUTE} from '../../utils/dates';
import type {DiaryDay} from '../days';
import {sumCategoryMinutes} from '../records';
import type {Allocation} from './allocation';

export const RECOVERY_MINUTES = 15;
const MAX_RECOVERY_DELAY_MINUTES = 30;

function startsSoonAfter(
  entry: ActivityEntry,
  earlier: ActivityEntry,
): boolean {
  const delayMinutes =
    (Date.parse(entry.start) - Date.parse(earlier.start)) / MS_PER_MINUTE -
    earlier.durationMin;
  return inRange(delayMinutes, 0, MAX_RECOVERY_DELAY_MINUTES);
}

/** Returns the entries that start within 30 minutes of the end of a demanding one. */
export function listEntriesAfterDemanding(
  days: readonly DiaryDay[],
  categories: readonly Category[],
): ActivityEntry[] {
  const demandingIds = categories
    .filter(category => category.type === 'demanding')
    .map(category => category.id);
  const entries = days.flatMap(day => day.activityEntries);
  const demandingEntries = entries.filter(entry =>
    demandingIds.includes(entry.categoryId),
  );
  return entries.filter(entry =>
    demandingEntries.some(earlier => startsSoonAfter(entry, earlier)),
  );
}

/**
 * Prefers the rest category that the user already takes after demanding work,
 * which also keeps the choice stable while the plan is followed.
 */
export function chooseRecoveryCategoryId(
  allocations: readonly Allocation[],
  entriesAfterDemanding: readonly ActivityEntry[],
): string | undefined {
  const candidates = allocations.filter(
    ({category, isReliever}) =>
      category.type === 'rest' || (isReliever && category.type !== 'demanding'),
  );
  return sortBy(
    candidates,
    ({isTrigger}) => isTrigger,
    ({category}) => category.type !== 'rest',
    ({category}) => -sumCategoryMinutes(entriesAfterDemanding, category.id),
    ({minutes}) => -minutes,
  )[0]?.category.id;
}

import sumBy from 'lodash/sumBy';

import type {Diary} from '../../types/records';
import {DAYS_PER_WEEK, MINUTES_PER_DAY} from '../../utils/dates';
import {listLoggedDays} from '../days';
import type {Effect} from '../effects/effect';
import {listCategories} from '../records';
import {allocateMinutes, type Allocation} from './allocation';
import {type GeneratedBlock, GRID_MINUTES, MIN_BLOCK_MINUTES} from './block';
import {chooseRecoveryCategoryId, listEntriesAfterDemanding} from './recovery';
import {scheduleSlots} from './schedule';
import {assignSessions} from './sessions';
import {buildSlots, countDemandingBlocks} from './slots';
import {getUsualStartMinute} from './usualStart';

/** Overlapping entries or large goals can add up to more than 24 hours. */
function shortenToFitDay(
  allocations: readonly Allocation[],
  recoveryCategoryId: string | undefined,
): Allocation[] {
  const shortened = allocations.map(allocation => ({...allocation}));
  const getTotalLength = (): number =>
    sumBy(buildSlots(shortened, recoveryCategoryId).flat(), 'lengthMin');
  while (getTotalLength() > MINUTES_PER_DAY) {
    const longest = shortened.reduce((a, b) => (b.minutes > a.minutes ? b : a));
    const minutes = longest.minutes - GRID_MINUTES;
    longest.minutes = minutes < MIN_BLOCK_MINUTES ? 0 : minutes;
  }
  return shortened;
}

/** Returns non-overlapping blocks within `planDate`, ordered by `start`. */
export function generatePlanBlocks(
  diary: Diary,
  effects: readonly Effect[],
  planDate: string,
): GeneratedBlock[] {
  const recentDays = listLoggedDays(diary)
    .filter(day => day.date < planDate && day.activityEntries.length > 0)
    .slice(-DAYS_PER_WEEK);
  const allocations = allocateMinutes(diary, effects, recentDays);

  const entriesAfterDemanding = listEntriesAfterDemanding(
    recentDays,
    listCategories(diary),
  );
  const recoveryCategoryId =
    countDemandingBlocks(allocations) > 0
      ? chooseRecoveryCategoryId(allocations, entriesAfterDemanding)
      : undefined;
  const slotsByAllocation = buildSlots(
    shortenToFitDay(allocations, recoveryCategoryId),
    recoveryCategoryId,
  );

  return scheduleSlots(
    allocations.map(({category}, index) => ({
      slots: assignSessions(slotsByAllocation[index], recentDays, category),
      usualStartMinute: getUsualStartMinute(
        recentDays,
        category.id,
        // Recovery blocks replace these entries; the remainder keeps its own time.
        category.id === recoveryCategoryId ? entriesAfterDemanding : [],
      ),
    })),
  );
}

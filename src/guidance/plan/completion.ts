import maxBy from 'lodash/maxBy';

import type {ActivityEntry, PlanBlock} from '../../types/records';
import {createDeviceInstant, MS_PER_MINUTE, parseTime} from '../../utils/dates';
import {getEntryDate} from '../../utils/entryTime';
import {getEndMinute} from './block';

interface LoggedInterval {
  categoryId: string;
  /** Negative for an entry that started on the previous day. */
  startMinute: number;
  durationMin: number;
}

/**
 * Returns the planned block of the entry's category that it overlaps most, or
 * else the nearest one less than `toleranceMinutes` away.
 */
export function findOverlappingBlock(
  blocks: readonly PlanBlock[],
  {categoryId, startMinute, durationMin}: LoggedInterval,
  toleranceMinutes = 0,
): PlanBlock | undefined {
  const getOverlapMinutes = (block: PlanBlock): number =>
    Math.min(getEndMinute(block), startMinute + durationMin) -
    Math.max(parseTime(block.start), startMinute);
  const overlappingBlocks = blocks.filter(
    block =>
      block.status === 'planned' &&
      block.categoryId === categoryId &&
      getOverlapMinutes(block) > -toleranceMinutes,
  );
  return maxBy(overlappingBlocks, getOverlapMinutes);
}

/** Returns the start of the entry that completing `block` creates; never after `now`. */
export function getCompletionStart(
  block: PlanBlock,
  planDate: string,
  now: Date,
): Date {
  const blockStart = createDeviceInstant(planDate, parseTime(block.start));
  return blockStart <= now
    ? blockStart
    : new Date(now.getTime() - block.durationMin * MS_PER_MINUTE);
}

/** True if `edit` moves the entry of a done block to another category or date. */
export function isLeavingBlock(
  entry: ActivityEntry,
  edit: Pick<ActivityEntry, 'categoryId' | 'start' | 'utcOffsetMin'>,
): boolean {
  const isSameDate = getEntryDate(entry) === getEntryDate(edit);
  return (
    entry.source === 'plan' &&
    !(isSameDate && entry.categoryId === edit.categoryId)
  );
}

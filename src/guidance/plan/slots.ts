/** Splits each category's minutes into blocks, each with its break or recovery block. */
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import {apportionTotal} from '../statistics';
import {type Allocation, getAllocationReason} from './allocation';
import {
  createReason,
  type GeneratedBlock,
  MIN_BLOCK_MINUTES,
  roundUpToGrid,
} from './block';
import {RECOVERY_MINUTES} from './recovery';

const MAX_BLOCK_MINUTES = 60;
const BREAK_MINUTES = 10;

type UnscheduledBlock = Omit<GeneratedBlock, 'start' | 'status'>;

/** Blocks that are scheduled together, with nothing between them. */
export interface Slot {
  blocks: UnscheduledBlock[];
  /** A multiple of the grid that includes any trailing break. */
  lengthMin: number;
  /** Set when the slot belongs to a later session than its category's first. */
  sessionStartMinute?: number;
}

function splitEvenly(minutes: number, blockCount: number): number[] {
  return apportionTotal(
    minutes,
    times(blockCount, () => 1),
  );
}

function countBlocks(minutes: number): number {
  return Math.ceil(minutes / MAX_BLOCK_MINUTES);
}

export function countDemandingBlocks(
  allocations: readonly Allocation[],
): number {
  return sumBy(allocations, ({category, minutes}) =>
    category.type === 'demanding' ? countBlocks(minutes) : 0,
  );
}

/** Also absorbs a remainder of `allocatedMinutes` that is too short to be a block. */
function getRecoveryTotal(
  allocatedMinutes: number,
  blockCount: number,
): number {
  const requiredMinutes = blockCount * RECOVERY_MINUTES;
  return allocatedMinutes - requiredMinutes < MIN_BLOCK_MINUTES
    ? Math.max(allocatedMinutes, requiredMinutes)
    : requiredMinutes;
}

function splitIntoBlocks(
  allocation: Allocation,
  minutes: number,
): UnscheduledBlock[] {
  const durations = splitEvenly(minutes, countBlocks(minutes));
  const splitReason =
    durations.length > 1 ? createReason('split', {minutes}) : null;
  const firstReason = getAllocationReason(allocation) ?? splitReason;
  return durations.map((durationMin, index) => ({
    categoryId: allocation.category.id,
    durationMin,
    reason: index === 0 ? firstReason : splitReason,
  }));
}

function createSlot(blocks: UnscheduledBlock[], breakMinutes: number): Slot {
  const blockMinutes = sumBy(blocks, block => roundUpToGrid(block.durationMin));
  return {blocks, lengthMin: blockMinutes + breakMinutes};
}

/**
 * Returns the slots of each of `allocations`. Recovery blocks take their
 * minutes from their own category first. Without `recoveryCategoryId`, a
 * demanding block is followed by a break.
 */
export function buildSlots(
  allocations: readonly Allocation[],
  recoveryCategoryId: string | undefined,
): Slot[][] {
  const recovery = allocations.find(
    ({category}) => category.id === recoveryCategoryId,
  );
  const recoveryCount = countDemandingBlocks(allocations);
  const recoveryTotal = getRecoveryTotal(recovery?.minutes ?? 0, recoveryCount);
  const recoveryDurations = splitEvenly(recoveryTotal, recoveryCount);
  let recoveryIndex = 0;

  function createDemandingSlot(block: UnscheduledBlock): Slot {
    if (!recovery) {
      return createSlot([block], RECOVERY_MINUTES);
    }
    const recoveryBlock = {
      categoryId: recovery.category.id,
      durationMin: recoveryDurations[recoveryIndex++],
      reason: createReason('recovery', {categoryId: block.categoryId}),
    };
    return createSlot([block, recoveryBlock], 0);
  }

  return allocations.map(allocation => {
    const minutes =
      allocation === recovery
        ? Math.max(0, allocation.minutes - recoveryTotal)
        : allocation.minutes;
    return splitIntoBlocks(allocation, minutes).map((block, index, blocks) =>
      allocation.category.type === 'demanding'
        ? createDemandingSlot(block)
        : createSlot([block], index < blocks.length - 1 ? BREAK_MINUTES : 0),
    );
  });
}

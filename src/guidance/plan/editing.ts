/** The user's edits to a plan. Every function returns blocks ordered by `start`. */
import sortBy from 'lodash/sortBy';

import type {BlockReason, Category, PlanBlock} from '../../types/records';
import {MINUTES_PER_DAY, parseTime, serializeTime} from '../../utils/dates';
import {
  createReason,
  getEndMinute,
  isModerateOrDemanding,
  MIN_BLOCK_MINUTES,
  roundUpToGrid,
} from './block';

export type BlockChange = Partial<Pick<PlanBlock, 'start' | 'durationMin'>>;

function moveAfter(block: PlanBlock, earlier: PlanBlock): PlanBlock {
  return {...block, start: serializeTime(roundUpToGrid(getEndMinute(earlier)))};
}

/** Moves `block` later until it overlaps none of `fixedBlocks`. */
function moveToFreeTime(
  block: PlanBlock,
  fixedBlocks: readonly PlanBlock[],
): PlanBlock {
  return sortBy(fixedBlocks, 'start').reduce(
    (moved, fixed) =>
      parseTime(moved.start) < getEndMinute(fixed) &&
      parseTime(fixed.start) < getEndMinute(moved)
        ? moveAfter(moved, fixed)
        : moved,
    block,
  );
}

/** Returns the planned recovery block that directly follows `block`. */
function findRecoveryBlock(
  sortedBlocks: readonly PlanBlock[],
  block: PlanBlock,
): PlanBlock | undefined {
  return sortedBlocks.find(
    ({status, reason}, index) =>
      sortedBlocks[index - 1]?.id === block.id &&
      status === 'planned' &&
      reason?.kind === 'recovery' &&
      reason.categoryId === block.categoryId,
  );
}

/**
 * Done blocks keep their time, `edited` comes next in priority, and the other
 * planned blocks move later as needed. Skipped blocks occupy no time.
 */
function resolveOverlaps(
  savedBlocks: readonly PlanBlock[],
  edited: PlanBlock,
): PlanBlock[] | null {
  const sortedBlocks = sortBy(savedBlocks, 'start');
  const listOthers = (status: PlanBlock['status']): PlanBlock[] =>
    sortedBlocks.filter(
      block => block.id !== edited.id && block.status === status,
    );

  const fixedBlocks = listOthers('done');
  for (const block of [edited, ...listOthers('planned')]) {
    if (fixedBlocks.some(fixed => fixed.id === block.id)) {
      continue;
    }
    const moved = moveToFreeTime(block, fixedBlocks);
    fixedBlocks.push(moved);
    const recoveryBlock = findRecoveryBlock(sortedBlocks, block);
    const hasChanged = !sortedBlocks.includes(moved);
    if (hasChanged && recoveryBlock && recoveryBlock.id !== edited.id) {
      fixedBlocks.push(
        moveToFreeTime(moveAfter(recoveryBlock, moved), fixedBlocks),
      );
    }
  }

  return fixedBlocks.every(block => parseTime(block.start) < MINUTES_PER_DAY)
    ? sortBy([...fixedBlocks, ...listOthers('skipped')], 'start')
    : null;
}

/** Stated minutes describe the previous duration. A flare keeps its kind, so it is not halved again. */
function getReasonAfterResize(reason: BlockReason | null): BlockReason | null {
  if (reason?.kind === 'flare') {
    return createReason('flare');
  }
  return reason?.minutes === null ? reason : null;
}

/** Returns null when a block would have to start after midnight. */
export function changeBlock(
  blocks: readonly PlanBlock[],
  blockId: string,
  change: BlockChange,
): PlanBlock[] | null {
  const block = blocks.find(({id}) => id === blockId);
  if (!block) {
    throw new Error(`blockId ${blockId} is not in blocks`);
  }
  const {start = block.start, durationMin = block.durationMin} = change;
  const reason =
    durationMin === block.durationMin
      ? block.reason
      : getReasonAfterResize(block.reason);
  return resolveOverlaps(blocks, {...block, start, durationMin, reason});
}

/** Returns null when a block would have to start after midnight. */
export function addBlock(
  blocks: readonly PlanBlock[],
  block: Omit<PlanBlock, 'status' | 'reason'>,
): PlanBlock[] | null {
  const reason = createReason('added');
  return resolveOverlaps(blocks, {...block, status: 'planned', reason});
}

/**
 * Halves the planned demanding and moderate blocks that end after
 * `nowMinuteOfDay`, once. Other blocks are returned by reference.
 */
export function applyFlareDay(
  blocks: readonly PlanBlock[],
  categories: readonly Category[],
  nowMinuteOfDay: number,
): PlanBlock[] {
  const halvedCategoryIds = categories
    .filter(isModerateOrDemanding)
    .map(category => category.id);
  return sortBy(blocks, 'start').map(block => {
    const durationMin = Math.max(
      MIN_BLOCK_MINUTES,
      Math.round(block.durationMin / 2),
    );
    const minutes = block.durationMin - durationMin;
    const shouldHalve =
      minutes > 0 &&
      block.status === 'planned' &&
      block.reason?.kind !== 'flare' &&
      halvedCategoryIds.includes(block.categoryId) &&
      getEndMinute(block) > nowMinuteOfDay;
    return shouldHalve
      ? {...block, durationMin, reason: createReason('flare', {minutes})}
      : block;
  });
}

/** Moves no block. */
export function setBlockStatus(
  blocks: readonly PlanBlock[],
  blockId: string,
  status: PlanBlock['status'],
): PlanBlock[] {
  return sortBy(blocks, 'start').map(block =>
    block.id === blockId ? {...block, status} : block,
  );
}

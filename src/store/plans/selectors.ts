import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';

import type {ActivityEntry, Plan, PlanBlock} from '../../types/records';
import {getBlockEntryId} from '../../utils/recordIds';
import {selectUser} from '../account/selectors';
import {selectToday} from '../clock/clockSlice';
import {selectBaselineProgress} from '../guidance/guidanceSlice';
import {
  selectLoadedPlans,
  selectPlan,
  selectRecord,
} from '../records/selectors';
import {selectIsFirstPullComplete} from '../sync/selectors';
import type {RootState} from '../types';

// Selectors run on every state change, and each id costs a SHA-1 hash.
const getCachedBlockEntryId = weakMapMemoize(getBlockEntryId);

/** Returns the entry that completes the block, unless it has been deleted. */
export function selectBlockEntry(
  state: RootState,
  blockId: string,
): ActivityEntry | undefined {
  const user = selectUser(state);
  const entry =
    user &&
    selectRecord(
      state,
      'activityEntries',
      getCachedBlockEntryId(user.id, blockId),
    );
  return entry && !entry.deleted ? entry : undefined;
}

function applyEntry(
  block: PlanBlock,
  entry: ActivityEntry | undefined,
): PlanBlock {
  if (entry) {
    return {...block, status: 'done', durationMin: entry.durationMin};
  }
  return block.status === 'done' ? {...block, status: 'planned'} : block;
}

const applyEntries = weakMapMemoize(
  (blocks: PlanBlock[] = [], ...entries: (ActivityEntry | undefined)[]) =>
    blocks.map((block, index) => applyEntry(block, entries[index])),
);

/**
 * A block is done exactly while its entry exists, and takes that entry's
 * duration. The stored status can be stale, because entries sync separately.
 */
export function selectPlanBlocks(state: RootState, date: string): PlanBlock[] {
  const blocks = selectPlan(state, date)?.blocks;
  const entries = blocks?.map(block => selectBlockEntry(state, block.id)) ?? [];
  return applyEntries(blocks, ...entries);
}

/** Plans of earlier days that are not closed yet. */
export const selectExpiredPlans = createSelector(
  [selectLoadedPlans, selectToday],
  (plans, today): Plan[] =>
    plans.filter(plan => plan.date < today && plan.status !== 'closed'),
);

/** False until the first pull, which can bring today's plan from another device. */
export function selectNeedsPlan(state: RootState): boolean {
  return (
    selectIsFirstPullComplete(state) &&
    selectBaselineProgress(state).isComplete &&
    selectPlan(state, selectToday(state)) === undefined
  );
}

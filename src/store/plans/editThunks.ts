import {
  findOverlappingBlock,
  getCompletionStart,
  setBlockStatus,
} from '../../guidance';
import type {ChangeOrigin} from '../../sync/queue';
import type {ActivityEntry, PlanBlock, RecordDraft} from '../../types/records';
import {getDeviceUtcOffsetMin, getLocalMinuteOfDay} from '../../utils/dates';
import {getBlockEntryId} from '../../utils/recordIds';
import {selectUserId} from '../account/selectors';
import {selectToday} from '../clock/clockSlice';
import {selectDayEntries} from '../entries/selectors';
import {selectPlan, selectRecord} from '../records/selectors';
import {updateRecords} from '../records/thunks';
import type {AppThunk, RootState} from '../types';
import {selectBlockEntry, selectPlanBlocks} from './selectors';

/** Returns null when the edited blocks do not fit in the day. */
export type PlanEdit = (blocks: PlanBlock[]) => PlanBlock[] | null;

/** Reverts a saved change. Null when nothing was saved. */
export type PlanUndo = (() => Promise<unknown>) | null;

export interface BlockCompletion {
  blockId: string;
  effort: number;
  /** Applied first, in the same write. */
  edit?: PlanEdit;
}

interface PlanChanges {
  blocks: PlanBlock[];
  entries: RecordDraft<ActivityEntry>[];
}

function savePlanChanges(
  date: string,
  getChanges: (blocks: PlanBlock[], state: RootState) => PlanChanges | null,
  planOrigin: ChangeOrigin = 'user',
): AppThunk<Promise<PlanUndo>> {
  return async dispatch => {
    let undo: PlanUndo = null;
    await dispatch(
      updateRecords(
        state => {
          const plan = selectPlan(state, date);
          if (!plan) {
            throw new Error(`No plan exists for date ${date}`);
          }
          const blocks = selectPlanBlocks(state, date);
          const changes = getChanges(blocks, state);
          if (!changes) {
            return {};
          }
          const entries = changes.entries.map(
            entry =>
              selectRecord(state, 'activityEntries', entry.id) ?? {
                ...entry,
                deleted: true,
              },
          );
          undo = () =>
            dispatch(
              savePlanChanges(date, () => ({blocks, entries}), planOrigin),
            );

          const status = date < selectToday(state) ? 'closed' : 'active';
          return {
            plans: [{...plan, status, blocks: changes.blocks}],
            activityEntries: changes.entries,
          };
        },
        {plans: planOrigin},
      ),
    );
    return undo;
  };
}

function applyEdit(blocks: PlanBlock[], edit: PlanEdit): PlanBlock[] {
  const editedBlocks = edit(blocks);
  if (!editedBlocks) {
    throw new Error('edit returned null: a block would start after midnight');
  }
  return editedBlocks;
}

export function editPlan(
  date: string,
  edit: PlanEdit,
): AppThunk<Promise<PlanUndo>> {
  return savePlanChanges(date, blocks => ({
    blocks: applyEdit(blocks, edit),
    entries: [],
  }));
}

function findManualEntry(
  state: RootState,
  date: string,
  block: PlanBlock,
): ActivityEntry | undefined {
  return selectDayEntries(state, date).activityEntries.find(
    entry =>
      entry.source === 'manual' &&
      findOverlappingBlock([block], {
        ...entry,
        startMinute: getLocalMinuteOfDay(entry.start, entry.utcOffsetMin),
      }),
  );
}

/**
 * Creates the block's entry, unless the block is done already. A manual entry
 * that overlaps the block becomes that entry, so its minutes count once.
 */
export function completeBlock(
  date: string,
  {blockId, effort, edit}: BlockCompletion,
): AppThunk<Promise<PlanUndo>> {
  return (dispatch, _getState, {getNow}) =>
    dispatch(
      savePlanChanges(
        date,
        (savedBlocks, state) => {
          if (selectBlockEntry(state, blockId)) {
            return null;
          }
          const blocks = edit ? applyEdit(savedBlocks, edit) : savedBlocks;
          const block = blocks.find(({id}) => id === blockId);
          if (!block) {
            throw new Error(`blockId ${blockId} is not in the plan of ${date}`);
          }
          const start = getCompletionStart(block, date, getNow());
          const manualEntry = findManualEntry(state, date, block);
          const entry: RecordDraft<ActivityEntry> = {
            categoryId: block.categoryId,
            start: start.toISOString(),
            utcOffsetMin: getDeviceUtcOffsetMin(start),
            durationMin: block.durationMin,
            effort,
            note: null,
            exerciseId: null,
            ...manualEntry,
            id: getBlockEntryId(selectUserId(state), blockId),
            source: 'plan',
          };
          return {
            blocks: setBlockStatus(blocks, blockId, 'done'),
            entries: manualEntry
              ? [entry, {...manualEntry, deleted: true}]
              : [entry],
          };
        },
        // The entry records the completion, so another device's plan edit may win.
        edit ? 'user' : 'automatic',
      ),
    );
}

/** Deletes the entry of a done block, which returns the block to planned. */
export function reopenBlock(
  date: string,
  blockId: string,
): AppThunk<Promise<PlanUndo>> {
  return savePlanChanges(date, (blocks, state) => {
    const entry = selectBlockEntry(state, blockId);
    return entry
      ? {
          blocks: setBlockStatus(blocks, blockId, 'planned'),
          entries: [{...entry, deleted: true}],
        }
      : null;
  });
}

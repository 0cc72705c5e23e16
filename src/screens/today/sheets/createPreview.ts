import {predictPain} from '../../../guidance';
import type {DayPlan} from '../../../hooks/plans/useDayPlan';
import type {PlanBlock} from '../../../types/records';

/** Recomputes only the curve. Returns `saved` when there are no valid `blocks` to preview. */
export function createPreview(
  saved: DayPlan,
  blocks: PlanBlock[] | null,
): DayPlan {
  return blocks
    ? {
        ...saved,
        blocks,
        curve: predictPain(saved.startLevel, blocks, saved.effects),
      }
    : saved;
}

import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import {getCurvePeak} from '../../../guidance';
import type {DayPlan} from '../../../hooks/plans/useDayPlan';

interface EditImpact {
  /** Minutes that the block gains; negative when it is shortened. */
  addedMinutes: number;
  /** Of the day's final level, or of its peak when the block only moves. To one decimal. */
  levelChange: number;
  /** Other blocks whose start changes. */
  shiftedCount: number;
}

export function measureImpact(
  saved: DayPlan,
  preview: DayPlan,
  blockId: string,
): EditImpact {
  const getMinutes = ({blocks}: DayPlan): number =>
    sumBy(blocks, block =>
      block.id === blockId && block.status !== 'skipped'
        ? block.durationMin
        : 0,
    );
  const addedMinutes = getMinutes(preview) - getMinutes(saved);
  const getLevel = ({curve}: DayPlan): number =>
    (addedMinutes === 0 ? getCurvePeak(curve) : curve[curve.length - 1]).level;
  const shiftedBlocks = preview.blocks.filter(
    ({id, start}) =>
      id !== blockId &&
      saved.blocks.some(block => block.id === id && block.start !== start),
  );
  return {
    addedMinutes,
    levelChange: round(getLevel(preview) - getLevel(saved), 1),
    shiftedCount: shiftedBlocks.length,
  };
}

import {useMemo} from 'react';

import {MIN_PAIN_LEVEL} from '../../constants/limits';
import {
  type Effect,
  getMorningPainMean,
  type PainPoint,
  predictPain,
} from '../../guidance';
import {selectPlanBlocks} from '../../store/plans/selectors';
import type {Plan} from '../../types/records';
import {useGuidanceDiary} from '../entries/useGuidanceDiary';
import {useEffects} from '../guidance/useEffects';
import {usePlan} from '../records/usePlan';
import {useAppSelector} from '../useStore';

/** A plan with the inputs of its curve, so that a preview reads no diary entry. */
export interface DayPlan extends Pick<Plan, 'date' | 'status' | 'blocks'> {
  startLevel: number;
  effects: readonly Effect[];
  curve: PainPoint[];
}

export function useDayPlan(date: string): DayPlan | undefined {
  const status = usePlan(date)?.status;
  const blocks = useAppSelector(state => selectPlanBlocks(state, date));
  const effects = useEffects();
  const diary = useGuidanceDiary();
  // After the baseline, the mean is null only if the clock precedes every entry.
  const startLevel = useMemo(
    () => getMorningPainMean(diary, date) ?? MIN_PAIN_LEVEL,
    [diary, date],
  );
  const curve = predictPain(startLevel, blocks, effects);
  return status && {date, status, blocks, startLevel, effects, curve};
}

import {useMemo} from 'react';

import {isFirstDayAfterBaseline} from '../../guidance';
import {selectLoadedPlans} from '../../store/records/selectors';
import {useGuidanceDiary} from '../entries/useGuidanceDiary';
import {useAppSelector} from '../useStore';

export function useIsFirstPlan(date: string): boolean {
  const diary = useGuidanceDiary();
  const hasEarlierPlan = useAppSelector(state =>
    selectLoadedPlans(state).some(plan => plan.date < date),
  );
  return useMemo(
    () => !hasEarlierPlan && isFirstDayAfterBaseline(diary, date),
    [hasEarlierPlan, diary, date],
  );
}

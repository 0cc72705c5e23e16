import {useCallback, useEffect, useState} from 'react';

import {reconcilePlans} from '../../store/plans/lifecycleThunks';
import {selectExpiredPlans, selectNeedsPlan} from '../../store/plans/selectors';
import {useAppDispatch, useAppSelector} from '../useStore';

interface PlanLifecycle {
  hasFailed: boolean;
  runReconciliation: () => void;
}

/** Generates today's plan and closes earlier ones, whenever either is due. */
export function usePlanLifecycle(): PlanLifecycle {
  const dispatch = useAppDispatch();
  const needsPlan = useAppSelector(selectNeedsPlan);
  const hasExpiredPlans = useAppSelector(
    state => selectExpiredPlans(state).length > 0,
  );
  const [hasFailed, setHasFailed] = useState(false);

  const runReconciliation = useCallback(() => {
    setHasFailed(false);
    dispatch(reconcilePlans()).catch(() => setHasFailed(true));
  }, [dispatch]);

  useEffect(() => {
    if (needsPlan || hasExpiredPlans) {
      runReconciliation();
    }
  }, [needsPlan, hasExpiredPlans, runReconciliation]);

  return {hasFailed, runReconciliation};
}

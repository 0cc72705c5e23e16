import {useMemo} from 'react';

import {
  acceptDisclaimer,
  confirmEligible,
  finishGoalsSetup,
  markNotSuitable,
} from '../../store/account/onboardingThunks';
import {selectNeedsCrisisAdvice} from '../../store/account/selectors';
import {useAppDispatch, useAppSelector} from '../useStore';

interface Onboarding {
  /** True after a restart, since the answers are not stored. */
  needsCrisisAdvice: boolean;
  confirmEligible(): Promise<void>;
  markNotSuitable(options: {needsCrisisAdvice: boolean}): Promise<void>;
  acceptDisclaimer(): Promise<void>;
  finishGoalsSetup(): Promise<void>;
}

/** Each action changes the app's stage and works offline. */
export function useOnboarding(): Onboarding {
  const dispatch = useAppDispatch();
  const needsCrisisAdvice = useAppSelector(selectNeedsCrisisAdvice);
  return useMemo(
    () => ({
      needsCrisisAdvice,
      confirmEligible: () => dispatch(confirmEligible()),
      markNotSuitable: options => dispatch(markNotSuitable(options)),
      acceptDisclaimer: () => dispatch(acceptDisclaimer()),
      finishGoalsSetup: () => dispatch(finishGoalsSetup()),
    }),
    [dispatch, needsCrisisAdvice],
  );
}

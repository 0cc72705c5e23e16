import type {AppThunk} from '../types';
import {crisisAdviceChanged} from './accountSlice';
import {enqueueAccountChanges, updateStoredAccount} from './profileThunks';

export function confirmEligible(): AppThunk<Promise<void>> {
  return (dispatch, _getState, {getNow}) =>
    dispatch(
      enqueueAccountChanges({
        pendingUpdate: {eligibleAt: getNow().toISOString()},
      }),
    );
}

export function markNotSuitable(options: {
  needsCrisisAdvice: boolean;
}): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(crisisAdviceChanged(options.needsCrisisAdvice));
    return dispatch(updateStoredAccount(() => ({isNotSuitable: true})));
  };
}

export function acceptDisclaimer(): AppThunk<Promise<void>> {
  return (dispatch, _getState, {getNow}) =>
    dispatch(
      enqueueAccountChanges({
        pendingUpdate: {disclaimerAcceptedAt: getNow().toISOString()},
        isGoalsSetupPending: true,
      }),
    );
}

export function finishGoalsSetup(): AppThunk<Promise<void>> {
  return updateStoredAccount(() => ({isGoalsSetupPending: false}));
}

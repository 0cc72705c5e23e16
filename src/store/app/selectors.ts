import {selectUser} from '../account/selectors';
import {selectIsFirstPullComplete} from '../sync/selectors';
import type {RootState} from '../types';

export type AppStage =
  | 'starting'
  | 'loadError'
  | 'signedOut'
  | 'eligibility'
  | 'notSuitable'
  | 'disclaimer'
  | 'firstDownload'
  | 'goalsSetup'
  | 'ready';

export function selectAppStage(state: RootState): AppStage {
  const {stored, hasSession} = state.account;
  const user = selectUser(state);
  if (state.app.loadStatus !== 'loaded') {
    return state.app.loadStatus === 'loading' ? 'starting' : 'loadError';
  }
  if (!stored || !user || !hasSession) {
    return 'signedOut';
  }
  if (user.eligibleAt === null) {
    return stored.isNotSuitable ? 'notSuitable' : 'eligibility';
  }
  if (user.disclaimerAcceptedAt === null) {
    return 'disclaimer';
  }
  if (!selectIsFirstPullComplete(state)) {
    return 'firstDownload';
  }
  return stored.isGoalsSetupPending ? 'goalsSetup' : 'ready';
}

import noop from 'lodash/noop';

import {requestAccountDeletion} from '../../api/account/accountService';
import {revokeSession} from '../../api/auth/authService';
import type {SessionRefusal} from '../../api/session';
import {throwStorageError} from '../../utils/errors';
import {localDataWiped} from '../app/appSlice';
import type {AppThunk} from '../types';
import {sessionChanged} from './accountSlice';
import {selectUser} from './selectors';

/**
 * Removes the tokens, the scheduled reminders and the last export. Never rejects:
 * a failure must not block a sign-in, and each launch with an empty storage repeats it.
 */
export function clearDataOutsideStorage(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {adapters, session}) => {
    await Promise.allSettled([
      session.clearTokens(),
      adapters.reminderScheduler.replaceSchedule([]),
      adapters.sharing.deleteSharedFiles(),
    ]);
  };
}

/** Removes all of the user's data from the device. */
export function wipeLocalData(): AppThunk<Promise<void>> {
  return (dispatch, _getState, {adapters: {storage}, storageMutex}) =>
    storageMutex.runExclusive(async () => {
      await storage.clear().catch(throwStorageError);
      dispatch(localDataWiped());
      // Clearing the tokens aborts the session's signal while the mutex is
      // held, so a sync in flight cannot write afterwards.
      await dispatch(clearDataOutsideStorage());
    });
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {http, session}) => {
    const tokens = session.getTokens();
    await dispatch(wipeLocalData());
    if (tokens) {
      // Not awaited: sign-out works offline, and an unrevoked session expires.
      revokeSession(http, {refreshToken: tokens.refreshToken}).catch(noop);
    }
  };
}

/** Wipes the device only after the server has disabled the account. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {http}) => {
    try {
      await requestAccountDeletion(http);
    } catch (error) {
      // A token refresh can report the deletion first, which wipes the device
      // and aborts this request.
      if (selectUser(getState()) !== null) {
        throw error;
      }
    }
    await dispatch(wipeLocalData());
  };
}

/** An expired session keeps the records and the queue for the same user's next sign-in. */
export function endRefusedSession(
  refusal: SessionRefusal,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {session}) => {
    if (refusal === 'accountDeleted') {
      await dispatch(wipeLocalData());
    } else {
      dispatch(sessionChanged(false));
      await session.clearTokens();
    }
  };
}

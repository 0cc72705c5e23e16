import isEmpty from 'lodash/isEmpty';
import isMatch from 'lodash/isMatch';

import {
  fetchAccount,
  patchAccount,
  putPassword,
} from '../../api/account/accountService';
import {listBaselineDates} from '../../guidance';
import {selectGuidanceDiary} from '../entries/selectors';
import {writeObjects} from '../persistence/jsonStorage';
import {ACCOUNT_KEY} from '../persistence/storageKeys';
import {runSessionWrite} from '../persistence/thunks';
import {localChangeSaved} from '../sync/syncSlice';
import type {AppThunk} from '../types';
import {accountChanged, type StoredAccount} from './accountSlice';
import {selectStoredAccount, selectUser} from './selectors';

export function updateStoredAccount(
  getChanges: (account: StoredAccount) => Partial<StoredAccount>,
  signal?: AbortSignal,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, {adapters}) =>
    dispatch(
      runSessionWrite(async previous => {
        const account = {...previous, ...getChanges(previous)};
        await writeObjects(adapters.storage, {[ACCOUNT_KEY]: account});
        dispatch(accountChanged(account));
      }, signal),
    );
}

/** Adds `changes.pendingUpdate` to the fields that the next sync sends. */
export function enqueueAccountChanges(
  changes: Partial<StoredAccount>,
): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(
      updateStoredAccount(({pendingUpdate}) => ({
        ...changes,
        pendingUpdate: {...pendingUpdate, ...changes.pendingUpdate},
      })),
    );
    dispatch(localChangeSaved());
  };
}

/** Keeps `timezone` equal to the device's and `baselineStart` equal to the diary's. */
export function updateDerivedUserFields(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {adapters}) => {
    const user = selectUser(getState());
    const pendingUpdate = {
      timezone: adapters.deviceLocale.getTimeZone(),
      baselineStart:
        listBaselineDates(selectGuidanceDiary(getState())).at(0) ?? null,
    };
    if (user && !isMatch(user, pendingUpdate)) {
      await dispatch(enqueueAccountChanges({pendingUpdate}));
    }
  };
}

/** Sends the pending fields. During onboarding it also fetches another device's progress. */
export function syncAccount(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, {http}) => {
    const sent = selectStoredAccount(getState());
    const hasUpdate = !isEmpty(sent.pendingUpdate);
    if (!hasUpdate && sent.user.disclaimerAcceptedAt !== null) {
      return;
    }
    const user = await (hasUpdate
      ? patchAccount(http, sent.pendingUpdate)
      : fetchAccount(http));
    await dispatch(
      updateStoredAccount(
        ({pendingUpdate}) => ({
          user,
          // A change made during the request stays pending.
          pendingUpdate:
            pendingUpdate === sent.pendingUpdate ? {} : pendingUpdate,
        }),
        signal,
      ),
    );
  };
}

export function setPassword(password: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {http, session}) => {
    const signal = session.getSignal();
    await putPassword(http, {password});
    await dispatch(
      updateStoredAccount(
        ({user}) => ({user: {...user, hasPassword: true}}),
        signal,
      ),
    );
  };
}

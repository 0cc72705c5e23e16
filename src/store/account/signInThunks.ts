import * as authService from '../../api/auth/authService';
import {getErrorCode} from '../../utils/errors';
import {normalizeEmail} from '../../utils/textInput';
import {writeObjects} from '../persistence/jsonStorage';
import {createInitialValues} from '../persistence/readSnapshot';
import type {AppThunk} from '../types';
import {
  accountChanged,
  createStoredAccount,
  sessionChanged,
} from './accountSlice';
import {updateStoredAccount} from './profileThunks';
import {selectUser} from './selectors';
import {wipeLocalData} from './signOutThunks';

/** Keeps the store if it belongs to `user`, and otherwise replaces it with an empty one. */
function startSession({
  user,
  ...tokens
}: authService.SignInResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState, {adapters, session, storageMutex}) => {
    if (selectUser(getState())?.id === user.id) {
      await dispatch(updateStoredAccount(() => ({user})));
      await session.storeTokens(tokens);
    } else {
      await dispatch(wipeLocalData());
      await storageMutex.runExclusive(async () => {
        const account = createStoredAccount(user);
        // Tokens first: launch discards tokens that have no account.
        await session.storeTokens(tokens);
        await writeObjects(adapters.storage, createInitialValues(account));
        dispatch(accountChanged(account));
      });
    }
    dispatch(sessionChanged(true));
  };
}

function signIn(
  email: string,
  sendRequest: () => Promise<authService.SignInResponse>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(startSession(await sendRequest()));
    } catch (error) {
      // A device whose session has expired gets no other notice of the deletion.
      if (
        getErrorCode(error) === 'accountDeleted' &&
        selectUser(getState())?.email === email
      ) {
        await dispatch(wipeLocalData());
      }
      throw error;
    }
  };
}

export function requestCode(email: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {http}) =>
    authService.requestCode(http, {email: normalizeEmail(email)});
}

export function verifyCode(
  email: string,
  code: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {http}) => {
    const body = {email: normalizeEmail(email), code: code.replace(/\s/g, '')};
    await dispatch(
      signIn(body.email, () => authService.verifyCode(http, body)),
    );
  };
}

export function signInWithPassword(
  email: string,
  password: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {http}) => {
    const body = {email: normalizeEmail(email), password};
    await dispatch(
      signIn(body.email, () => authService.verifyPassword(http, body)),
    );
  };
}

import {createSelector} from '@reduxjs/toolkit';

import type {User} from '../../types/records';
import {AppError} from '../../utils/errors';
import {selectSyncStatus} from '../sync/selectors';
import type {RootState} from '../types';
import type {StoredAccount} from './accountSlice';

export interface ExpiredSession {
  email: string;
  unsentCount: number;
}

/** Throws if the store belongs to no user. */
export function selectStoredAccount(state: RootState): StoredAccount {
  if (state.account.stored === null) {
    throw new AppError('sessionExpired', 'The store belongs to no user');
  }
  return state.account.stored;
}

/** For thunks only: it throws after a wipe, when a mounted component renders once more. */
export function selectUserId(state: RootState): string {
  return selectStoredAccount(state).user.id;
}

/** Includes the changes that have not reached the server. */
export const selectUser = createSelector(
  [(state: RootState) => state.account.stored],
  (stored): User | null => stored && {...stored.user, ...stored.pendingUpdate},
);

export const selectExpiredSession = createSelector(
  [
    selectUser,
    (state: RootState) => state.account.hasSession,
    selectSyncStatus,
  ],
  (user, hasSession, {unsentCount}): ExpiredSession | null =>
    user && !hasSession ? {email: user.email, unsentCount} : null,
);

export function selectNeedsCrisisAdvice(state: RootState): boolean {
  return state.account.needsCrisisAdvice;
}

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {AccountUpdate} from '../../api/account/accountService';
import type {User} from '../../types/records';

export interface StoredAccount {
  /** The owner of the store, as the server last returned it. */
  user: User;
  /** Changes to `user` that the server has not acknowledged. */
  pendingUpdate: AccountUpdate;
  isNotSuitable: boolean;
  isGoalsSetupPending: boolean;
}

interface AccountState {
  /** Kept when the session expires. */
  stored: StoredAccount | null;
  hasSession: boolean;
  /** Never persisted, because it reveals an eligibility answer. True is the safe default. */
  needsCrisisAdvice: boolean;
}

export function createStoredAccount(user: User): StoredAccount {
  return {
    user,
    pendingUpdate: {},
    isNotSuitable: false,
    isGoalsSetupPending: false,
  };
}

const initialState: AccountState = {
  stored: null,
  hasSession: false,
  needsCrisisAdvice: true,
};

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountChanged(state, action: PayloadAction<StoredAccount>) {
      state.stored = action.payload;
    },
    sessionChanged(state, action: PayloadAction<boolean>) {
      state.hasSession = action.payload;
    },
    crisisAdviceChanged(state, action: PayloadAction<boolean>) {
      state.needsCrisisAdvice = action.payload;
    },
  },
});

export const accountReducer = accountSlice.reducer;
export const {accountChanged, sessionChanged, crisisAdviceChanged} =
  accountSlice.actions;

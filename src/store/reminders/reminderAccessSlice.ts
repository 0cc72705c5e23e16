import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {NotificationPermission} from '../../types/reminderScheduler';

export interface ReminderAccess {
  permission: NotificationPermission;
  hasExactAlarmPermission: boolean;
}

const reminderAccessSlice = createSlice({
  name: 'reminderAccess',
  /** Null until the first read from the system. */
  initialState: null as ReminderAccess | null,
  reducers: {
    reminderAccessRead: (_state, action: PayloadAction<ReminderAccess>) =>
      action.payload,
  },
});

export const reminderAccessReducer = reminderAccessSlice.reducer;
export const {reminderAccessRead} = reminderAccessSlice.actions;

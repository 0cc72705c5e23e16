import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import {getDeviceDate} from '../../utils/dates';

interface ClockState {
  nowMs: number;
  today: string;
}

function createClockState(nowMs: number): ClockState {
  return {nowMs, today: getDeviceDate(new Date(nowMs))};
}

const clockSlice = createSlice({
  name: 'clock',
  initialState: () => createClockState(Date.now()),
  reducers: {
    clockTicked: (_state, action: PayloadAction<number>) =>
      createClockState(action.payload),
  },
  selectors: {
    selectToday: state => state.today,
    selectNow: createSelector(
      [(state: ClockState) => state.nowMs],
      nowMs => new Date(nowMs),
    ),
  },
});

export const clockReducer = clockSlice.reducer;
export const {clockTicked} = clockSlice.actions;
export const {selectNow, selectToday} = clockSlice.selectors;

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {
  getBaselineProgress,
  type BaselineProgress,
  type Effect,
} from '../../guidance';

interface GuidanceState {
  baselineProgress: BaselineProgress;
  effects: Effect[];
}

const initialState: GuidanceState = {
  baselineProgress: getBaselineProgress({
    categories: [],
    goals: [],
    activityEntries: [],
    painEntries: [],
  }),
  effects: [],
};

const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    guidanceComputed: (_state, action: PayloadAction<GuidanceState>) =>
      action.payload,
  },
  selectors: {
    selectBaselineProgress: state => state.baselineProgress,
    selectEffects: state => state.effects,
  },
});

export const guidanceReducer = guidanceSlice.reducer;
export const {guidanceComputed} = guidanceSlice.actions;
export const {selectBaselineProgress, selectEffects} = guidanceSlice.selectors;

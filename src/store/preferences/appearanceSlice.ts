import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Appearance} from '../../types/appearance';

const initialState: Appearance = {mode: 'system', accent: 'blue'};

const appearanceSlice = createSlice({
  name: 'appearance',
  initialState,
  reducers: {
    appearanceChanged: (state, action: PayloadAction<Partial<Appearance>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const appearanceReducer = appearanceSlice.reducer;
export const {appearanceChanged} = appearanceSlice.actions;
export const selectAppearance = appearanceSlice.selectSlice;

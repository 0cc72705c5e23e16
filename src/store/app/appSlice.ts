import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface AppState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  isOnline: boolean;
  isForeground: boolean;
}

const initialState: AppState = {
  loadStatus: 'loading',
  isOnline: true,
  isForeground: true,
};

const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    loadStatusChanged(state, action: PayloadAction<AppState['loadStatus']>) {
      state.loadStatus = action.payload;
    },
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    localDataWiped(state) {
      state.loadStatus = 'loaded';
    },
  },
});

export const appReducer = appSlice.reducer;
export const {
  loadStatusChanged,
  connectivityChanged,
  foregroundChanged,
  localDataWiped,
} = appSlice.actions;

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ExerciseLibrary} from '../../types/exercises';
import type {ErrorCode} from '../../utils/errors';

interface ExercisesState {
  /** Null until it has been read from the cache or downloaded. */
  library: ExerciseLibrary | null;
  /** The last refresh's error; null while a refresh is running. */
  errorCode: ErrorCode | null;
}

const initialState: ExercisesState = {library: null, errorCode: null};

const exercisesSlice = createSlice({
  name: 'exercises',
  initialState,
  reducers: {
    refreshStarted(state) {
      state.errorCode = null;
    },
    libraryLoaded(state, action: PayloadAction<ExerciseLibrary>) {
      state.library = action.payload;
    },
    refreshFailed(state, action: PayloadAction<ErrorCode>) {
      state.errorCode = action.payload;
    },
  },
});

export const exercisesReducer = exercisesSlice.reducer;
export const {refreshStarted, libraryLoaded, refreshFailed} =
  exercisesSlice.actions;

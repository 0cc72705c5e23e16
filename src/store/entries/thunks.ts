import type {Diary} from '../../types/records';
import {AppError} from '../../utils/errors';
import {loadHistory} from '../app/loadThunks';
import type {AppThunk} from '../types';
import {selectFullDiary} from './selectors';

/** Waits for the older months, so the result is never a partial history. */
export function loadFullDiary(): AppThunk<Promise<Diary>> {
  return async (dispatch, getState) => {
    await dispatch(loadHistory());
    const {diary, isLoaded} = selectFullDiary(getState());
    if (!isLoaded) {
      throw new AppError('storage', 'A month of the history could not be read');
    }
    return diary;
  };
}

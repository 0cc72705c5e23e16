import {useCallback} from 'react';

import {loadFullDiary} from '../../store/entries/thunks';
import type {Diary} from '../../types/records';
import {useAppDispatch} from '../useStore';

/** Returns a function instead of subscribing, which would make each save traverse the whole history. */
export function useLoadFullDiary(): () => Promise<Diary> {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(loadFullDiary()), [dispatch]);
}

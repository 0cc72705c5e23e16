import {useEffect} from 'react';

import {refreshExercises} from '../../store/exercises/thunks';
import {selectCanSync} from '../../store/sync/selectors';
import {useAppDispatch, useAppSelector} from '../useStore';

/** Refreshes the library after sign-in, launch, foreground and reconnect. Mount it once. */
export function useExerciseRefresh(): void {
  const dispatch = useAppDispatch();
  const isActive = useAppSelector(
    state => selectCanSync(state) && state.app.isForeground,
  );
  const isOnline = useAppSelector(state => state.app.isOnline);

  useEffect(() => {
    if (isActive) {
      dispatch(refreshExercises({allowsDownload: isOnline}));
    }
  }, [dispatch, isActive, isOnline]);
}

import {selectExercises} from '../../store/exercises/selectors';
import {refreshExercises} from '../../store/exercises/thunks';
import type {Exercise} from '../../types/exercises';
import type {ErrorCode} from '../../utils/errors';
import {useAppDispatch, useAppSelector} from '../useStore';

interface ExerciseLibraryState {
  /** Undefined until the library has been read from the cache or downloaded. */
  exercises: Exercise[] | undefined;
  errorCode: ErrorCode | null;
  /** Sends a request even if the device reports no connection. Never rejects. */
  refreshLibrary: () => Promise<ErrorCode | null>;
}

export function useExerciseLibrary(): ExerciseLibraryState {
  const dispatch = useAppDispatch();
  return {
    exercises: useAppSelector(selectExercises),
    errorCode: useAppSelector(state => state.exercises.errorCode),
    refreshLibrary: () => dispatch(refreshExercises({allowsDownload: true})),
  };
}

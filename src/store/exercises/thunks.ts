import {fetchExerciseLibrary} from '../../api/exercises/exercisesService';
import {assertNotAborted} from '../../api/session';
import type {ExerciseLibrary} from '../../types/exercises';
import {AppError, getErrorCode, type ErrorCode} from '../../utils/errors';
import {readObjects} from '../persistence/jsonStorage';
import {writeCacheEntry} from '../persistence/thunks';
import type {AppThunk} from '../types';
import {libraryLoaded, refreshFailed, refreshStarted} from './exercisesSlice';

export const EXERCISES_KEY = 'exercises';

/** Unlike the diary, an unreadable cache counts as missing: the server has the original. */
function readCachedLibrary(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {adapters}) => {
    const [library] = await readObjects<ExerciseLibrary>(adapters.storage, [
      EXERCISES_KEY,
    ]).catch(() => []);
    assertNotAborted(signal);
    if (library) {
      dispatch(libraryLoaded(library));
    }
  };
}

function downloadLibrary(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, {http}) => {
    const library = await fetchExerciseLibrary(
      http,
      getState().exercises.library?.etag,
    );
    assertNotAborted(signal);
    if (library) {
      // Dispatched before the write, so that a full disk does not hide the exercises.
      dispatch(libraryLoaded(library));
      await dispatch(writeCacheEntry(EXERCISES_KEY, library, signal));
    }
  };
}

/**
 * Loads the cached library and, if `allowsDownload`, any newer one from the server.
 * Never rejects: resolves to the error code, or to null on success.
 */
export function refreshExercises({
  allowsDownload,
}: {
  allowsDownload: boolean;
}): AppThunk<Promise<ErrorCode | null>> {
  return async (dispatch, getState, {session}) => {
    const signal = session.getSignal();
    dispatch(refreshStarted());
    try {
      if (!getState().exercises.library) {
        await dispatch(readCachedLibrary(signal));
      }
      if (!allowsDownload) {
        throw new AppError('offline', 'allowsDownload is false');
      }
      await dispatch(downloadLibrary(signal));
      return null;
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (!signal.aborted) {
        dispatch(refreshFailed(errorCode));
      }
      return errorCode;
    }
  };
}

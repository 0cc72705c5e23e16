import type {Unsubscribe} from '../../types/adapters';
import {getRetryDelayMs} from '../../sync/backoff';
import type {AppThunk} from '../types';
import {selectCanSyncAutomatically, selectIsLiveSyncEnabled} from './selectors';
import {localChangeSaved, syncFailed, syncStarted} from './syncSlice';
import {syncNow} from './thunks';

/** Syncs on launch, sign-in, reconnect, foreground, save and push message, and retries with backoff. */
export function startAutomaticSync(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {adapters, startListening}) => {
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function requestSync(): void {
      if (selectCanSyncAutomatically(getState())) {
        dispatch(syncNow());
      }
    }

    function scheduleRetry(): void {
      const {consecutiveFailureCount} = getState().sync;
      retryTimer = setTimeout(
        requestSync,
        getRetryDelayMs(consecutiveFailureCount),
      );
    }

    function cancelRetry(): void {
      clearTimeout(retryTimer);
    }

    const subscriptions = [
      startListening({
        predicate: (_action, state, previousState) =>
          [selectCanSyncAutomatically, selectIsLiveSyncEnabled].some(
            select => select(state) && !select(previousState),
          ),
        effect: requestSync,
      }),
      startListening({actionCreator: localChangeSaved, effect: requestSync}),
      adapters.pushGateway.onMessage(requestSync),
      startListening({actionCreator: syncFailed, effect: scheduleRetry}),
      startListening({actionCreator: syncStarted, effect: cancelRetry}),
      cancelRetry,
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  };
}

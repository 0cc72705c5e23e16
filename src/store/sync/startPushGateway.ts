import type {Unsubscribe} from '../../types/adapters';
import type {AppThunk} from '../types';
import {selectIsLiveSyncEnabled} from './selectors';
import {syncSucceeded} from './syncSlice';

/** Keeps the gateway connected in the foreground, with a token that a sync has just proved valid. */
export function startPushGateway(): AppThunk<Unsubscribe> {
  return (_dispatch, getState, {adapters, session, startListening}) => {
    const stopListening = startListening({
      predicate: (action, state, previousState) =>
        selectIsLiveSyncEnabled(state)
          ? syncSucceeded.match(action)
          : selectIsLiveSyncEnabled(previousState),
      effect: () => {
        const tokens = selectIsLiveSyncEnabled(getState())
          ? session.getTokens()
          : null;
        adapters.pushGateway.registerToken(tokens?.accessToken ?? null);
      },
    });
    return () => {
      stopListening();
      adapters.pushGateway.registerToken(null);
    };
  };
}

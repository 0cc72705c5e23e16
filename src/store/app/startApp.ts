import type {Unsubscribe} from '../../types/adapters';
import {startClock} from '../clock/startClock';
import {startGuidanceUpdates} from '../guidance/startGuidanceUpdates';
import {startAutomaticSync} from '../sync/startAutomaticSync';
import {startPushGateway} from '../sync/startPushGateway';
import type {AppThunk} from '../types';
import {connectivityChanged} from './appSlice';
import {loadAllData} from './loadThunks';

/** Loads the stored data and starts all background work. Returns a function that stops it. */
export function startApp(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, {adapters, session}) => {
    const subscriptions = [
      adapters.connectivity.onChange(isOnline =>
        dispatch(connectivityChanged(isOnline)),
      ),
      dispatch(startClock()),
      dispatch(startGuidanceUpdates()),
      dispatch(startAutomaticSync()),
      dispatch(startPushGateway()),
    ];
    dispatch(loadAllData());
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      // Android can remount the app in the same process. A sync in flight must
      // not write to the storage after the next store has read it.
      session.abortRequests();
    };
  };
}

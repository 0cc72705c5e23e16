import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import type {Connectivity} from '../types/adapters';

/**
 * Reports only whether the device has a network connection. An unreachable
 * server is a sync error, which is retried with backoff.
 */
export function createConnectivity(): Connectivity {
  // NetInfo's reachability check sends requests to Google.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    onChange(listener) {
      // `isConnected` is null while the state is unknown.
      const unsubscribe = NetInfo.addEventListener(state =>
        listener(state.isConnected !== false),
      );
      // iOS reports no change that happened while the app was in the background.
      const subscription = AppState.addEventListener('change', status => {
        if (status === 'active') {
          NetInfo.refresh();
        }
      });
      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
  };
}

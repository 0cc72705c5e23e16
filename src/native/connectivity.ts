import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from '../types/adapters';

export function createConnectivity(apiUrl: string): Connectivity {
  // The default reachability checks, NetInfo's and Android's, probe Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });
  return {
    // `isInternetReachable` is null while the first probe is in flight.
    onChange: listener =>
      NetInfo.addEventListener(state =>
        listener(state.isInternetReachable !== false),
      ),
  };
}

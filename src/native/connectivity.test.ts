import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

it('disables the reachability check', () => {
  createConnectivity();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])(
  'maps isConnected: %s to isOnline: %s, ignoring isInternetReachable',
  (isConnected, isOnline) => {
    (NetInfo.addEventListener as jest.Mock).mockImplementation(emitState =>
      emitState({isConnected, isInternetReachable: false}),
    );
    const listener = jest.fn();

    createConnectivity().onChange(listener);

    expect(listener).toHaveBeenCalledWith(isOnline);
  },
);

it('reads the connection state again on foreground', () => {
  createConnectivity().onChange(jest.fn());

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

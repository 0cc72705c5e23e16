import NetInfo from '@react-native-community/netinfo';

import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const API_URL = 'https://api.example.com';

it('probes the health route of the API', () => {
  createConnectivity(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({reachabilityUrl: `${API_URL}/health`}),
  );
});

it.each([
  [200, true],
  [503, false],
])('maps probe status %i to reachable: %s', async (status, isReachable) => {
  createConnectivity(API_URL);
  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];

  expect(
    await configuration?.reachabilityTest?.(new Response(null, {status})),
  ).toBe(isReachable);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])(
  'maps isInternetReachable: %s to isOnline: %s',
  (isInternetReachable, isOnline) => {
    (NetInfo.addEventListener as jest.Mock).mockImplementation(emitState =>
      emitState({isInternetReachable}),
    );
    const listener = jest.fn();

    createConnectivity(API_URL).onChange(listener);

    expect(listener).toHaveBeenCalledWith(isOnline);
  },
);

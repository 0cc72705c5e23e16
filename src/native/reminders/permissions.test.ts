import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';

import {createPermissionMethods} from './permissions';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

function mockAuthorization(
  platform: 'android' | 'ios',
  status: keyof typeof AuthorizationStatus,
) {
  jest.replaceProperty(Platform, 'OS', platform);
  (notifee.getNotificationSettings as jest.Mock).mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });
}

it.each([
  ['ios', 'NOT_DETERMINED', 'undetermined'],
  ['ios', 'DENIED', 'denied'],
  ['ios', 'AUTHORIZED', 'granted'],
  ['android', 'DENIED', 'undetermined'],
  ['android', 'AUTHORIZED', 'granted'],
] as const)(
  'before a request on %s, maps %s to %s',
  async (platform, status, expectedPermission) => {
    mockAuthorization(platform, status);

    expect(await createPermissionMethods().getPermission()).toBe(
      expectedPermission,
    );
  },
);

it('reports a refused request on Android as denied', async () => {
  mockAuthorization('android', 'DENIED');

  expect(await createPermissionMethods().requestPermission()).toBe('denied');
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

it('reports a blocked channel as denied', async () => {
  mockAuthorization('android', 'AUTHORIZED');
  jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);

  expect(await createPermissionMethods().getPermission()).toBe('denied');
});

it.each([
  ['android', notifee.openNotificationSettings],
  ['ios', Linking.openSettings],
] as const)(
  'opens the system settings on %s',
  async (platform, openSettings) => {
    mockAuthorization(platform, 'DENIED');

    await createPermissionMethods().openSystemSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  },
);

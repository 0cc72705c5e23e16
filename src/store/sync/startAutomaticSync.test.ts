import {buildGoal} from '../../../test/factories';
import type {Device} from '../../../test/store/devices';
import {dropRequest, interceptRequests} from '../../../test/store/network';
import {acceptRequest, startDevice} from '../../../test/store/startDevice';
import {signOut} from '../account/signOutThunks';
import {foregroundChanged} from '../app/appSlice';
import {loadAllData} from '../app/loadThunks';
import {saveRecord} from '../records/thunks';
import {selectSyncStatus} from './selectors';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startOnlineDevice() {
  const device = await startDevice();
  device.adapters.connectivity.setOnline(true);
  await flushPromises();
  device.routes.length = 0;
  return device;
}

it('sends nothing while offline', async () => {
  const device = await startDevice();

  await device.dispatch(saveRecord('goals', buildGoal()));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(device.routes).toEqual([]);
  expect(selectSyncStatus(device.getState())).toMatchObject({
    isOnline: false,
    pendingCount: 1,
  });
});

it('pushes the queue on reconnect', async () => {
  const device = await startDevice();
  await device.dispatch(saveRecord('goals', buildGoal()));

  device.adapters.connectivity.setOnline(true);
  await flushPromises();

  expect(device.routes).toEqual(['POST /sync', 'GET /sync']);
});

it('pushes after a save', async () => {
  const device = await startOnlineDevice();

  await device.dispatch(saveRecord('goals', buildGoal()));
  await flushPromises();

  expect(selectSyncStatus(device.getState()).pendingCount).toBe(0);
});

it('resolves saves while a request hangs', async () => {
  const device = await startOnlineDevice();
  interceptRequests(device, () => new Promise(() => {}));
  await device.dispatch(saveRecord('goals', buildGoal()));
  await flushPromises();

  await device.dispatch(saveRecord('goals', buildGoal()));

  expect(selectSyncStatus(device.getState())).toMatchObject({
    isSyncing: true,
    pendingCount: 2,
  });
});

it.each([
  ['launch', (device: Device) => device.dispatch(loadAllData())],
  [
    'foreground',
    (device: Device) =>
      [false, true].map(foregroundChanged).forEach(device.dispatch),
  ],
  [
    'a push message',
    (device: Device) =>
      device.adapters.pushGateway.emitMessage({type: 'pullDue'}),
  ],
])('pulls on %s', async (_name, triggerSync) => {
  const device = await startOnlineDevice();

  triggerSync(device);
  await flushPromises();

  expect(device.routes).toEqual(['GET /sync']);
});

it('runs one sync for a burst of push messages', async () => {
  const device = await startOnlineDevice();

  for (let messageCount = 0; messageCount < 5; messageCount += 1) {
    device.adapters.pushGateway.emitMessage({type: 'pullDue'});
  }
  await flushPromises();

  expect(device.routes).toEqual(['GET /sync']);
});

describe('with an unreachable server', () => {
  async function startFailingDevice() {
    const device = await startOnlineDevice();
    const routes = interceptRequests(device, dropRequest);
    await device.dispatch(saveRecord('goals', buildGoal()));
    await flushPromises();
    return {...device, routes};
  }

  it('backs off to 5 or 6 attempts in the first minute', async () => {
    const device = await startFailingDevice();

    await jest.advanceTimersByTimeAsync(60_000);

    expect([5, 6]).toContain(device.routes.length);
    expect(selectSyncStatus(device.getState()).errorCode).toBe('offline');
  });

  it('clears the error once a retry succeeds', async () => {
    const device = await startFailingDevice();

    interceptRequests(device, acceptRequest);
    await jest.advanceTimersByTimeAsync(2000);

    expect(selectSyncStatus(device.getState())).toMatchObject({
      errorCode: null,
      pendingCount: 0,
    });
  });

  it('stops retrying when the app stops', async () => {
    const device = await startFailingDevice();

    device.stopApp();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.routes).toHaveLength(1);
  });
});

describe('the push gateway', () => {
  it('gets the access token after a sync', async () => {
    const {adapters} = await startOnlineDevice();

    const tokens = await adapters.tokenStorage.readTokens();
    expect(adapters.pushGateway.getRegisteredToken()).toBe(tokens?.accessToken);
  });

  it.each([
    [
      'in the background',
      (device: Device) => device.dispatch(foregroundChanged(false)),
    ],
    [
      'offline',
      (device: Device) => device.adapters.connectivity.setOnline(false),
    ],
    ['after sign-out', (device: Device) => device.dispatch(signOut())],
  ])('is disconnected %s', async (_name, changeState) => {
    const device = await startOnlineDevice();

    await changeState(device);

    expect(device.adapters.pushGateway.getRegisteredToken()).toBeNull();
  });
});

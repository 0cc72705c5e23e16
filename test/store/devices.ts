import {randomUUID} from 'node:crypto';

import {signInWithCode, type Account} from '../../dev/backend/accounts';
import type {Backend} from '../../dev/backend/configuration';
import {loadLocalData} from '../../src/store/app/loadThunks';
import {createAppStore} from '../../src/store/createAppStore';
import {syncNow} from '../../src/store/sync/thunks';
import type {AppStore} from '../../src/store/types';
import {
  createTestAdapters,
  type TestAdapters,
} from '../adapters/createTestAdapters';
import {TEST_NOW} from '../factories';
import {seedDevice, type DeviceSeed} from './seedDevice';

/** A store and its adapters. No background work runs until `startApp` is dispatched. */
export type Device = AppStore & {adapters: TestAdapters};

/** Creates a store and loads what Today needs. Passing a device's adapters restarts it. */
export async function launchDevice(
  adapters: TestAdapters,
  getNow = () => new Date(TEST_NOW),
): Promise<Device> {
  const store = createAppStore(adapters, getNow);
  await store.dispatch(loadLocalData());
  return {...store, adapters};
}

export async function createSeededAdapters(
  seed?: DeviceSeed,
  apiUrl?: string,
): Promise<TestAdapters> {
  const adapters = createTestAdapters(apiUrl);
  await seedDevice(adapters, seed);
  return adapters;
}

export async function createDevice(seed?: DeviceSeed): Promise<Device> {
  return launchDevice(await createSeededAdapters(seed));
}

export function createAccount(server: Backend): Promise<Account> {
  return signInWithCode(server, `${randomUUID()}@example.com`);
}

/** Returns a device that uses the session of `account`. */
export async function createAccountDevice(
  server: Backend,
  {user: {id, email}, tokens}: Account,
  getNow?: () => Date,
): Promise<Device> {
  const seed = {user: {id, email}, tokens};
  return launchDevice(await createSeededAdapters(seed, server.apiUrl), getNow);
}

/** Syncs each device in turn. */
export async function syncDevices(...devices: Device[]): Promise<void> {
  for (const device of devices) {
    await device.dispatch(syncNow());
  }
}

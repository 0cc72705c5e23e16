import type {AppStore} from '../../src/store/types';
import type {RecordSet} from '../../src/types/records';
import {createTestAdapters} from '../adapters/createTestAdapters';
import {TEST_NOW} from '../factories';
import {launchDevice} from '../store/devices';
import {seedDevice} from '../store/seedDevice';

/** Returns a loaded, offline store, with Jest's fake timers at `TEST_NOW`. */
export async function createPlanStore(
  records: Partial<RecordSet>,
  adapters = createTestAdapters(),
): Promise<AppStore> {
  jest.useFakeTimers({now: new Date(TEST_NOW)});
  await seedDevice(adapters, {records});
  return launchDevice(adapters, () => new Date());
}

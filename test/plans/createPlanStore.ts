import {loadLocalData} from '../../src/store/app/loadThunks';
import {createAppStore} from '../../src/store/createAppStore';
import type {AppStore} from '../../src/store/types';
import type {RecordSet} from '../../src/types/records';
import {createTestAdapters} from '../adapters/createTestAdapters';
import {TEST_NOW} from '../factories';
import {seedDevice} from '../store/seedDevice';

/** Returns a loaded, offline store, with Jest's fake timers at `TEST_NOW`. */
export async function createPlanStore(
  records: Partial<RecordSet>,
  adapters = createTestAdapters(),
): Promise<AppStore> {
  jest.useFakeTimers({now: new Date(TEST_NOW)});
  await seedDevice(adapters, {records});
  const store = createAppStore(adapters);
  await store.dispatch(loadLocalData());
  return store;
}

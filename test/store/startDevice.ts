import {startApp} from '../../src/store/app/startApp';
import {createAppStore} from '../../src/store/createAppStore';
import {createRecordSet} from '../../src/sync/replica';
import type {RecordSet} from '../../src/types/records';
import {TEST_NOW} from '../factories';
import {createSeededAdapters, type Device} from './devices';
import {
  buildResponse,
  getRoute,
  interceptRequests,
  type RequestHandler,
} from './network';
import {TEST_USER, type DeviceSeed} from './seedDevice';

const NO_RECORDS = createRecordSet(() => []);

/** Accepts every change and has nothing to pull. The real server cannot run under fake timers. */
export const acceptRequest: RequestHandler = async request => {
  const body = JSON.parse(request.data ?? '{}');
  switch (getRoute(request)) {
    case 'GET /sync':
      return buildResponse(request, {
        ...NO_RECORDS,
        nextSince: 0,
        hasMore: false,
      });
    case 'POST /sync': {
      const results = Object.entries(body as RecordSet).flatMap(
        ([collection, records]) =>
          records.map(({id}, index) => ({
            collection,
            index,
            id,
            status: 'accepted',
            error: null,
          })),
      );
      return buildResponse(request, {results, stored: NO_RECORDS});
    }
    default:
      return buildResponse(request, {...TEST_USER, ...body});
  }
};

/** Starts the app's background work, offline, under Jest's fake timers. */
export async function startDevice(
  seed?: DeviceSeed,
  now = TEST_NOW,
): Promise<Device & {routes: string[]; stopApp(): void}> {
  jest.useFakeTimers({now: new Date(now)});
  const adapters = await createSeededAdapters(seed);
  const store = createAppStore(adapters);
  const routes = interceptRequests(store, acceptRequest);
  const stopApp = store.dispatch(startApp());
  await jest.advanceTimersByTimeAsync(1000);
  return {...store, adapters, routes, stopApp};
}

import {pullRecords, type Account} from '../../../dev/backend/accounts';
import {buildPainEntry} from '../../../test/factories';
import {
  createAccount,
  createAccountDevice,
  launchDevice,
  syncDevices,
  type Device,
} from '../../../test/store/devices';
import {
  buildResponse,
  dropResponse,
  interceptNextRequest,
  interceptRequests,
  rejectWithStatus,
  sendRequest,
  sendRequestTwice,
} from '../../../test/store/network';
import {setUpServer} from '../../../test/store/setUpServer';
import {selectFullDiary} from '../entries/selectors';
import {saveRecord} from '../records/thunks';
import {discardFailedItem, retryFailedItem} from './failedItemThunks';
import {selectFailedItems, selectSyncStatus} from './selectors';

const INVALID_LEVEL = 11;

const server = setUpServer();
const entry = buildPainEntry();
let account: Account;
let device: Device;

beforeEach(async () => {
  account = await createAccount(server);
  device = await createAccountDevice(server, account);
});

const saveLevel = (level: number) =>
  device.dispatch(saveRecord('painEntries', {...entry, level}));
const getStatus = () => selectSyncStatus(device.getState());
const getFailedItems = () => selectFailedItems(device.getState());
const getLocalEntries = () =>
  selectFullDiary(device.getState()).diary.painEntries;
const fetchServerEntries = async () => (await pullRecords(account)).painEntries;

it('removes the queue key of an acknowledged record', async () => {
  await saveLevel(4);

  await syncDevices(device);

  expect([...device.adapters.storage.values.keys()]).not.toContainEqual(
    expect.stringContaining('queue/'),
  );
});

it('does not requeue an acknowledged record whose queue key could not be removed', async () => {
  await saveLevel(4);
  jest
    .spyOn(device.adapters.storage, 'removeMany')
    .mockRejectedValue(new Error('Disk full'));

  await syncDevices(device);
  device = await launchDevice(device.adapters);

  expect(getStatus().pendingCount).toBe(0);
});

it.each([
  ['is sent twice', sendRequestTwice],
  ['loses its response', dropResponse],
])('stores one entry when a push %s', async (_name, handler) => {
  await saveLevel(4);
  interceptNextRequest(device, 'POST /sync', handler);

  await syncDevices(device, device);

  expect(getLocalEntries()).toHaveLength(1);
  expect(await fetchServerEntries()).toEqual(getLocalEntries());
  expect(getStatus().unsentCount).toBe(0);
});

it.each([
  ['accepted', 4],
  ['refused', INVALID_LEVEL],
])(
  'sends an edit made while the previous version was being %s',
  async (_name, level) => {
    await saveLevel(level);
    interceptNextRequest(device, 'POST /sync', async request => {
      await saveLevel(7);
      return sendRequest(request);
    });

    await syncDevices(device);

    expect(await fetchServerEntries()).toMatchObject([{level: 7}]);
  },
);

it.each([403, 404, 408, 429, 500, 503])(
  'keeps records pending after status %i',
  async status => {
    await saveLevel(4);
    interceptRequests(device, request => rejectWithStatus(request, status));

    await syncDevices(device);

    expect(getStatus()).toMatchObject({
      errorCode: expect.any(String),
      pendingCount: 1,
      failedCount: 0,
    });
  },
);

it.each([400, 413, 422])(
  'marks the batch as failed after status %i',
  async status => {
    await saveLevel(4);
    interceptNextRequest(device, 'POST /sync', request =>
      rejectWithStatus(request, status),
    );

    await syncDevices(device);

    expect(getStatus()).toMatchObject({pendingCount: 0, failedCount: 1});
  },
);

it('reports an error and keeps the cursor when a pull returns an HTML page', async () => {
  const {cursor} = device.getState().replica;
  interceptRequests(device, async request =>
    buildResponse(request, '<html></html>'),
  );

  await syncDevices(device);

  expect(getStatus().errorCode).toBe('unknown');
  expect(device.getState().replica.cursor).toEqual(cursor);
});

describe('a refused record', () => {
  it('does not block the rest of its batch', async () => {
    await saveLevel(INVALID_LEVEL);
    await device.dispatch(
      saveRecord('painEntries', buildPainEntry({level: 2})),
    );

    await syncDevices(device);

    expect(await fetchServerEntries()).toMatchObject([{level: 2}]);
  });

  it('stays on the device with its reason across a restart', async () => {
    await saveLevel(INVALID_LEVEL);
    await syncDevices(device);

    device = await launchDevice(device.adapters);

    expect(getLocalEntries()).toHaveLength(1);
    expect(getFailedItems()).toMatchObject([
      {
        collection: 'painEntries',
        record: {id: entry.id},
        error: {code: 'validation_failed'},
      },
    ]);
  });

  it('is sent after an edit', async () => {
    await saveLevel(INVALID_LEVEL);
    await syncDevices(device);

    await saveLevel(10);
    await syncDevices(device);

    expect(await fetchServerEntries()).toMatchObject([{level: 10}]);
  });

  it('is pending after a retry', async () => {
    await saveLevel(INVALID_LEVEL);
    await syncDevices(device);

    await device.dispatch(retryFailedItem(getFailedItems()[0]));

    expect(getStatus()).toMatchObject({pendingCount: 1, failedCount: 0});
  });

  it('is not discarded once it has been edited', async () => {
    await saveLevel(INVALID_LEVEL);
    await syncDevices(device);
    const [staleItem] = getFailedItems();
    await saveLevel(10);

    await device.dispatch(discardFailedItem(staleItem));

    expect(getLocalEntries()).toMatchObject([{level: 10}]);
  });

  it('is removed by a discard if the server never had it', async () => {
    await saveLevel(INVALID_LEVEL);
    await syncDevices(device);

    await device.dispatch(discardFailedItem(getFailedItems()[0]));

    expect(getLocalEntries()).toEqual([]);
    expect(getStatus().unsentCount).toBe(0);
  });

  it("is reverted to the server's version by a discard", async () => {
    await saveLevel(4);
    interceptNextRequest(device, 'POST /sync', dropResponse);
    await syncDevices(device);
    await saveLevel(INVALID_LEVEL);
    await syncDevices(device);

    await device.dispatch(discardFailedItem(getFailedItems()[0]));

    expect(getLocalEntries()).toMatchObject([{level: 4}]);
  });
});

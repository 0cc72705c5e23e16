import {createTestAdapters} from '../../../test/adapters/createTestAdapters';
import {buildPainEntry, TEST_DATE} from '../../../test/factories';
import {
  createDevice,
  createSeededAdapters,
  launchDevice,
} from '../../../test/store/devices';
import {buildLoggedDays} from '../../../test/store/loggedDays';
import storageVersion1 from '../../../test/store/storageVersion1.json';
import {listDates} from '../../utils/dates';
import {selectExpiredSession, selectUser} from '../account/selectors';
import {selectFullDiary} from '../entries/selectors';
import {writeObjects} from '../persistence/jsonStorage';
import {selectAppearance} from '../preferences/appearanceSlice';
import {setAppearance} from '../preferences/thunks';
import {saveRecord} from '../records/thunks';
import {selectSyncStatus} from '../sync/selectors';
import {loadAllData, loadHistory} from './loadThunks';
import {selectAppStage} from './selectors';

const records = buildLoggedDays(listDates(TEST_DATE, 200));
const OLD_MONTH_KEY = 'records/painEntries/2025-09';

it('reads only the baseline months and the recent months at launch', async () => {
  const adapters = await createSeededAdapters({records});
  const getMany = jest.spyOn(adapters.storage, 'getMany');

  await launchDevice(adapters);

  const keys = getMany.mock.calls
    .flat(2)
    .filter(key => key.startsWith('records/painEntries/'));
  expect(keys.sort()).toEqual(
    ['2025-06', '2025-07', '2025-12', '2026-01'].map(
      month => `records/painEntries/${month}`,
    ),
  );
});

describe.each([0, 1, 2, 3, 4, 5, 6])(
  'when storage read %i throws once',
  readIndex => {
    async function launchWithFailure() {
      const adapters = await createSeededAdapters({records});
      const valuesBefore = new Map(adapters.storage.values);
      adapters.storage.failOnce('read', readIndex);
      return {device: await launchDevice(adapters), valuesBefore};
    }

    it('reports a load error and writes nothing', async () => {
      const {device, valuesBefore} = await launchWithFailure();

      expect(selectAppStage(device.getState())).toBe('loadError');
      expect(device.adapters.storage.values).toEqual(valuesBefore);
    });

    it('shows all 200 entries after a retry', async () => {
      const {device} = await launchWithFailure();

      await device.dispatch(loadAllData());

      expect(selectAppStage(device.getState())).toBe('ready');
      expect(selectFullDiary(device.getState()).diary.painEntries).toHaveLength(
        200,
      );
    });
  },
);

it.each([
  ['account', '{"user":'],
  ['records/painEntries/2026-01', '{"7b0c5f0e":{"id":'],
  [OLD_MONTH_KEY, '{"7b0c5f0e":{"id":'],
  [OLD_MONTH_KEY, ''],
  [OLD_MONTH_KEY, 'null'],
  ['metadata', '{"schemaVersion":2}'],
])(
  'reports a load error and keeps the value when %s is %j',
  async (key, value) => {
    const adapters = await createSeededAdapters({records});
    adapters.storage.values.set(key, value);

    const device = await launchDevice(adapters);
    await device.dispatch(loadHistory());

    expect(selectAppStage(device.getState())).toBe('loadError');
    expect(adapters.storage.values.get(key)).toBe(value);
  },
);

it('refuses a save into a month that cannot be parsed', async () => {
  const device = await createDevice({records});
  device.adapters.storage.values.set(OLD_MONTH_KEY, '{');
  const entry = buildPainEntry({at: '2025-09-10T10:00:00.000Z'});

  await expect(
    device.dispatch(saveRecord('painEntries', entry)),
  ).rejects.toMatchObject({code: 'storage'});
  expect(device.adapters.storage.values.get(OLD_MONTH_KEY)).toBe('{');
});

it('reports a load error, not an expired session, when the tokens cannot be read', async () => {
  const adapters = await createSeededAdapters();
  jest
    .spyOn(adapters.tokenStorage, 'readTokens')
    .mockRejectedValueOnce(new Error('Keychain locked'));

  expect(selectAppStage((await launchDevice(adapters)).getState())).toBe(
    'loadError',
  );
});

describe('a retry after a failed token read', () => {
  async function launchWithUnreadableTokens() {
    const {adapters, dispatch} = await createDevice();
    await dispatch(saveRecord('painEntries', buildPainEntry()));
    const readTokens = jest
      .spyOn(adapters.tokenStorage, 'readTokens')
      .mockRejectedValue(new Error('Keystore key missing'));
    return {device: await launchDevice(adapters), readTokens};
  }

  it('restores the session if the read succeeds', async () => {
    const {device, readTokens} = await launchWithUnreadableTokens();
    readTokens.mockRestore();

    await device.dispatch(loadAllData());

    expect(selectAppStage(device.getState())).toBe('ready');
  });

  it('asks for a sign-in and keeps the queue if the read fails again', async () => {
    const {device} = await launchWithUnreadableTokens();

    await device.dispatch(loadAllData());

    expect(selectAppStage(device.getState())).toBe('signedOut');
    expect(selectExpiredSession(device.getState())?.unsentCount).toBe(1);
  });
});

it('discards unreadable tokens that a backup restored to a new phone', async () => {
  const adapters = createTestAdapters();
  jest
    .spyOn(adapters.tokenStorage, 'readTokens')
    .mockRejectedValue(new Error('E_INTEGRITY_VIOLATION'));
  const clearTokens = jest.spyOn(adapters.tokenStorage, 'clearTokens');

  const device = await launchDevice(adapters);

  expect(selectAppStage(device.getState())).toBe('signedOut');
  expect(clearTokens).toHaveBeenCalledTimes(1);
});

it('cancels the reminders that an interrupted wipe left scheduled', async () => {
  const adapters = createTestAdapters();
  adapters.reminderScheduler.schedule = [{time: '09:00', title: '', body: ''}];

  await launchDevice(adapters);

  expect(adapters.reminderScheduler.schedule).toEqual([]);
});

it('discards tokens that persisted across an uninstall', async () => {
  const adapters = await createSeededAdapters();
  adapters.storage.values.clear();

  const device = await launchDevice(adapters);

  expect(selectAppStage(device.getState())).toBe('signedOut');
  expect(await adapters.tokenStorage.readTokens()).toBeNull();
});

it('restores the appearance', async () => {
  const device = await createDevice();
  await device.dispatch(setAppearance({mode: 'dark'}));
  await device.dispatch(setAppearance({accent: 'green'}));

  const restarted = await launchDevice(device.adapters);

  expect(selectAppearance(restarted.getState())).toEqual({
    mode: 'dark',
    accent: 'green',
  });
});

// The fixture is what released apps have stored: add a migration instead of editing it.
it('opens a store of schema version 1', async () => {
  const adapters = await createSeededAdapters();
  adapters.storage.values.clear();
  await writeObjects(adapters.storage, storageVersion1);

  const state = (await launchDevice(adapters)).getState();

  expect(selectAppStage(state)).toBe('ready');
  expect(selectUser(state)?.timezone).toBe('Europe/London');
  expect(selectFullDiary(state).diary.painEntries).toMatchObject([{level: 6}]);
  expect(selectSyncStatus(state).pendingCount).toBe(1);
});

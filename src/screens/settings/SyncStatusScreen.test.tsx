import {act, screen} from '@testing-library/react-native';

import {
  buildActivityEntry,
  buildCategory,
  buildGoal,
  buildPainEntry,
  buildPlan,
  buildReminder,
} from '../../../test/factories';
import {pressButton} from '../../../test/interactions';
import {advanceTime, renderScreen} from '../../../test/render';
import {TEST_USER} from '../../../test/store/seedDevice';
import {fetchAccount, patchAccount} from '../../api/account/accountService';
import {pullRecords, pushRecords} from '../../api/sync/syncService';
import {saveRecords} from '../../store/records/thunks';
import type {CollectionName, SyncedRecord} from '../../types/records';
import type {RefusalReason} from '../../types/sync';
import {AppError} from '../../utils/errors';
import {SyncStatusScreen} from './SyncStatusScreen';

jest.mock('../../api/account/accountService');
jest.mock('../../api/sync/syncService');

const EMPTY_RECORD_SET = {
  goals: [],
  categories: [],
  activityEntries: [],
  painEntries: [],
  plans: [],
  reminders: [],
};
const REFUSAL: RefusalReason = {
  code: 'future_time',
  message: 'at is in the future',
  fields: {},
};

jest.mocked(fetchAccount).mockResolvedValue(TEST_USER);
jest.mocked(patchAccount).mockResolvedValue(TEST_USER);
jest
  .mocked(pullRecords)
  .mockResolvedValue({...EMPTY_RECORD_SET, nextSince: 1, hasMore: false});

function mockPushResult(
  collection: CollectionName,
  id: string,
  error: RefusalReason | null,
) {
  jest.mocked(pushRecords).mockResolvedValue({
    results: [
      {collection, id, index: 0, status: error ? 'refused' : 'accepted', error},
    ],
    stored: EMPTY_RECORD_SET,
  });
}

async function renderPendingRecord(
  collection: CollectionName,
  record: SyncedRecord,
) {
  const {adapters, store, navigationActions} =
    await renderScreen(SyncStatusScreen);
  await act(() => store.dispatch(saveRecords({[collection]: [record]})));
  async function restoreConnectivity() {
    await act(() => adapters.connectivity.setOnline(true));
    await advanceTime(0);
  }
  return {restoreConnectivity, navigationActions};
}

async function renderRefusedRecord(
  collection: CollectionName,
  record: SyncedRecord,
) {
  mockPushResult(collection, record.id, REFUSAL);
  const {restoreConnectivity, navigationActions} = await renderPendingRecord(
    collection,
    record,
  );
  await restoreConnectivity();
  return navigationActions;
}

it('counts the pending changes while offline', async () => {
  await renderPendingRecord('painEntries', buildPainEntry());

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('1 change')).toBeOnTheScreen();
});

it('offers Retry after a server error', async () => {
  jest
    .mocked(pushRecords)
    .mockRejectedValue(new AppError('server', 'HTTP 500'));
  const {restoreConnectivity} = await renderPendingRecord(
    'painEntries',
    buildPainEntry(),
  );

  await restoreConnectivity();

  expect(screen.getByText('Can’t sync just now')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeEnabled();
});

it('clears a failed item that the server accepts on Retry', async () => {
  const entry = buildPainEntry();
  await renderRefusedRecord('painEntries', entry);
  mockPushResult('painEntries', entry.id, null);

  await pressButton('Retry');

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

it('discards a failed item only after a confirmation', async () => {
  await renderRefusedRecord('painEntries', buildPainEntry({level: 6}));
  await pressButton('Discard');
  expect(screen.getByText('Pain 6 out of 10')).toBeOnTheScreen();

  await pressButton('Discard change');

  expect(screen.queryByText('Pain 6 out of 10')).toBeNull();
});

it.each([
  ['painEntries', buildPainEntry({note: 'Stiff'})],
  ['activityEntries', buildActivityEntry({note: 'Stiff'})],
] as const)(
  'opens a failed record of %s in its sheet',
  async (collection, record) => {
    await renderRefusedRecord(collection, record);

    await pressButton('Edit');

    expect(screen.getByDisplayValue('Stiff')).toBeOnTheScreen();
  },
);

it.each([
  ['goals', buildGoal(), {name: 'Goals'}],
  ['categories', buildCategory(), {name: 'Categories'}],
  ['plans', buildPlan(), {params: {screen: 'Today'}}],
  ['reminders', buildReminder(), {params: {screen: 'Settings'}}],
] as const)(
  'navigates to the editor of %s',
  async (collection, record, payload) => {
    const navigationActions = await renderRefusedRecord(collection, record);

    await pressButton('Edit');

    expect(navigationActions).toMatchObject([{payload}]);
  },
);

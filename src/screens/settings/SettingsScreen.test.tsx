import {act, screen} from '@testing-library/react-native';

import {version} from '../../../package.json';
import {buildPainEntry} from '../../../test/factories';
import {pressButton} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {saveRecords} from '../../store/records/thunks';
import {SettingsScreen} from './SettingsScreen';

const records = {
  painEntries: [
    buildPainEntry({note: 'kept'}),
    buildPainEntry({note: 'removed', deleted: true}),
  ],
};

it.each([
  ['Goals', 'Goals'],
  ['Categories', 'Categories'],
  ['Appearance', 'Appearance'],
  ['Password', 'Password'],
  ['Sync, Offline', 'SyncStatus'],
  ['When to get urgent help', 'UrgentHelp'],
  ['Medical disclaimer', 'Disclaimer'],
  ['Delete account', 'DeleteAccount'],
])('navigates from the row "%s" to %s', async (label, routeName) => {
  const {navigationActions} = await renderScreen(SettingsScreen);

  await pressButton(label);

  expect(navigationActions).toMatchObject([{payload: {name: routeName}}]);
});

it('shows the package version', async () => {
  await renderScreen(SettingsScreen);

  expect(screen.getByText(`Evenday ${version}`)).toBeOnTheScreen();
});

describe('export', () => {
  it('shares a dated CSV file without deleted entries', async () => {
    const {adapters} = await renderScreen(SettingsScreen, {records});

    await pressButton('Export my data');

    expect(adapters.sharing.sharedFiles).toEqual([
      {
        fileName: 'evenday-2026-01-12.csv',
        mimeType: 'text/csv',
        content: expect.stringContaining('kept'),
      },
    ]);
    expect(adapters.sharing.sharedFiles[0].content).not.toContain('removed');
  });

  it('explains an empty diary instead of sharing a file', async () => {
    const {adapters} = await renderScreen(SettingsScreen);

    await pressButton('Export my data');

    expect(screen.getByText(/nothing to export/)).toBeOnTheScreen();
    expect(adapters.sharing.sharedFiles).toEqual([]);
  });

  it('reports a failure of the share sheet', async () => {
    const {adapters} = await renderScreen(SettingsScreen, {records});
    jest
      .spyOn(adapters.sharing, 'shareFile')
      .mockRejectedValue(new Error('failure'));

    await pressButton('Export my data');

    expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('warns with the number of unsent changes', async () => {
    const {store} = await renderScreen(SettingsScreen);
    await act(() =>
      store.dispatch(
        saveRecords({painEntries: [buildPainEntry(), buildPainEntry()]}),
      ),
    );

    await pressButton('Sign out');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^2 changes have not synced/,
    );
  });

  it('keeps the session when it is cancelled', async () => {
    const {adapters} = await renderScreen(SettingsScreen);

    await pressButton('Sign out');
    await pressButton('Cancel');

    expect(await adapters.tokenStorage.readTokens()).not.toBeNull();
  });
});

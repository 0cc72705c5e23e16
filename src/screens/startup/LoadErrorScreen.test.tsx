import {screen} from '@testing-library/react-native';

import {pressSheetButton} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {LoadErrorScreen} from './LoadErrorScreen';

jest.mock('../../api/auth/authService', () => ({
  revokeSession: async () => {},
}));

async function openResetSheet() {
  const {adapters} = await renderScreen(LoadErrorScreen);
  await pressSheetButton('Still not opening?');
  return adapters.storage;
}

test('a confirmed reset clears the storage', async () => {
  const storage = await openResetSheet();

  await pressSheetButton('Clear and sign out');

  expect(storage.values.size).toBe(0);
});

test('a cancelled reset leaves the storage unchanged', async () => {
  const storage = await openResetSheet();
  const expectedValues = new Map(storage.values);

  await pressSheetButton('Cancel');

  expect(storage.values).toEqual(expectedValues);
});

test('a failed reset shows an error', async () => {
  const storage = await openResetSheet();
  storage.failOnce('write');

  await pressSheetButton('Clear and sign out');

  expect(screen.getByRole('alert')).toHaveTextContent(/on this phone/);
});

import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import keyBy from 'lodash/keyBy';
import times from 'lodash/times';

import {createStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

it('opens the database that existing installs use', () => {
  createStorage();

  expect(createAsyncStorage).toHaveBeenCalledWith('evenday');
});

it('reads 1000 keys in queries of at most 999', async () => {
  const keys = times(1000, String);
  const getMany = jest.fn(async (batch: string[]) => keyBy(batch));
  (createAsyncStorage as jest.Mock).mockReturnValue({getMany});

  expect(await createStorage().getMany(keys)).toEqual(keyBy(keys));
  expect(getMany.mock.calls.map(([batch]) => batch.length)).toEqual([999, 1]);
});

it('passes all entries to one setMany call, which is one transaction', async () => {
  const entries = {first: '1', second: '2'};
  const setMany = jest.fn();
  (createAsyncStorage as jest.Mock).mockReturnValue({setMany});

  await createStorage().setMany(entries);

  expect(setMany.mock.calls).toEqual([[entries]]);
});

import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {createStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

it('opens the database that existing installs use', () => {
  createStorage();

  expect(createAsyncStorage).toHaveBeenCalledWith('evenday');
});

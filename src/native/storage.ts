import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk';

import type {KeyValueStorage} from '../types/adapters';

/** Names the SQLite file: changing it orphans the data of existing installs. */
const DATABASE_NAME = 'evenday';

/** Each key is a bound parameter, and SQLite allows 999 before Android 12. */
const MAX_KEYS_PER_QUERY = 999;

export function createStorage(): KeyValueStorage {
  const storage = createAsyncStorage(DATABASE_NAME);
  return {
    getAllKeys: () => storage.getAllKeys(),
    // Launch reads the whole queue. A write changes only one push's items.
    async getMany(keys) {
      const results = await Promise.all(
        chunk(keys, MAX_KEYS_PER_QUERY).map(batch => storage.getMany(batch)),
      );
      return Object.assign({}, ...results);
    },
    setMany: entries => storage.setMany(entries),
    removeMany: keys => storage.removeMany(keys),
    clear: () => storage.clear(),
  };
}

import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {KeyValueStorage} from '../types/adapters';

/** Names the SQLite file: changing it orphans the data of existing installs. */
const DATABASE_NAME = 'evenday';

export function createStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}

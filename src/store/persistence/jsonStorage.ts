import attempt from 'lodash/attempt';
import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';

import type {KeyValueStorage} from '../../types/adapters';
import {AppError, throwStorageError} from '../../utils/errors';

/** Returns the values in the order of `keys`. A missing or unparsable value is an error. */
export async function readObjects<Value extends object>(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Value[]> {
  if (keys.length === 0) {
    return [];
  }
  const texts = await storage.getMany(keys).catch(throwStorageError);
  return keys.map(key => {
    const value: unknown = attempt(JSON.parse, texts[key]);
    if (!isPlainObject(value)) {
      throw new AppError('storage', `The value of ${key} is not a JSON object`);
    }
    return value as Value;
  });
}

/** Writes all of `values` or none of them. */
export async function writeObjects(
  storage: KeyValueStorage,
  values: Record<string, object>,
): Promise<void> {
  if (Object.keys(values).length > 0) {
    const texts = mapValues(values, value => JSON.stringify(value));
    await storage.setMany(texts).catch(throwStorageError);
  }
}

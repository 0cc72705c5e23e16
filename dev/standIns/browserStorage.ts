import {clear, delMany, getMany, keys as getAllKeys, setMany} from 'idb-keyval';

import type {
  KeyValueStorage,
  SessionTokens,
  TokenStorage,
} from '../../src/types/adapters';

const TOKENS_KEY = 'sessionTokens';

export function readLocalValue<Value>(key: string): Value | null {
  return JSON.parse(localStorage.getItem(key) ?? 'null');
}

export function writeLocalValue(key: string, value: unknown): void {
  localStorage.setItem(key, JSON.stringify(value));
}

/** IndexedDB, because a long diary exceeds the quota of localStorage. */
export const browserStorage: KeyValueStorage = {
  getAllKeys: () => getAllKeys<string>(),
  async getMany(keys) {
    const values = await getMany<string>(keys);
    return Object.fromEntries(
      keys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: entries => setMany(Object.entries(entries)),
  removeMany: keys => delMany(keys),
  clear: () => clear(),
};

export const browserTokenStorage: TokenStorage = {
  readTokens: async () => readLocalValue<SessionTokens>(TOKENS_KEY),
  writeTokens: async tokens => writeLocalValue(TOKENS_KEY, tokens),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};

import {
  clearService,
  getItem,
  type SensitiveInfoOptions,
  setItem,
} from 'react-native-sensitive-info';

import type {SessionTokens, TokenStorage} from '../types/adapters';

/** Both tokens share one item, so that a rotation is written atomically. */
const TOKENS_KEY = 'sessionTokens';

const OPTIONS: SensitiveInfoOptions = {
  service: 'app.evenday',
  // The default access control prompts for biometrics on every read.
  accessControl: 'none',
};

export const tokenStorage: TokenStorage = {
  async readTokens(): Promise<SessionTokens | null> {
    const item = await getItem(TOKENS_KEY, OPTIONS);
    return item?.value === undefined ? null : JSON.parse(item.value);
  },
  async writeTokens(tokens) {
    await setItem(TOKENS_KEY, JSON.stringify(tokens), OPTIONS);
  },
  clearTokens: () => clearService(OPTIONS),
};

import type {SessionTokens, TokenStorage} from '../../src/types/adapters';

export function createMemoryTokenStorage(): TokenStorage {
  let storedTokens: SessionTokens | null = null;

  return {
    readTokens: async () => storedTokens,
    async writeTokens(tokens) {
      storedTokens = tokens;
    },
    async clearTokens() {
      storedTokens = null;
    },
  };
}

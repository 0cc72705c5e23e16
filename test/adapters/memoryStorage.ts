import type {KeyValueStorage} from '../../src/types/adapters';

type Operation = 'read' | 'write';

export interface MemoryStorage extends KeyValueStorage {
  /** The stored values, which a test may inspect or corrupt. */
  values: Map<string, string>;
  /** Rejects one call of `operation` after `successCount` more have succeeded. */
  failOnce(operation: Operation, successCount?: number): void;
}

export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  const callsUntilFailure = {read: Infinity, write: Infinity};

  function throwIfFailureIsDue(operation: Operation): void {
    callsUntilFailure[operation] -= 1;
    if (callsUntilFailure[operation] === 0) {
      throw new Error(`Injected storage ${operation} failure`);
    }
  }

  return {
    values,
    failOnce(operation, successCount = 0) {
      callsUntilFailure[operation] = successCount + 1;
    },
    async getAllKeys() {
      throwIfFailureIsDue('read');
      return [...values.keys()];
    },
    async getMany(keys) {
      throwIfFailureIsDue('read');
      return Object.fromEntries(
        keys.map(key => [key, values.get(key) ?? null]),
      );
    },
    async setMany(entries) {
      throwIfFailureIsDue('write');
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      throwIfFailureIsDue('write');
      keys.forEach(key => values.delete(key));
    },
    async clear() {
      throwIfFailureIsDue('write');
      values.clear();
    },
  };
}

/** Fault injection for the preview's IndexedDB. Each fault applies from the next page load. */
import type {Page} from '@playwright/test';

/** Rejects each write to a key that contains `keySubstring`. */
export async function rejectStorageWrites(
  page: Page,
  keySubstring: string,
): Promise<void> {
  await page.addInitScript(substring => {
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (String(key).includes(substring)) {
        throw new DOMException(`Cannot write key ${key}`, 'QuotaExceededError');
      }
      return put.call(this, value, key);
    };
  }, keySubstring);
}

/** Leaves each read of a key that contains `keySubstring` pending. */
export async function blockStorageReads(
  page: Page,
  keySubstring: string,
): Promise<void> {
  await page.addInitScript(substring => {
    const {get} = IDBObjectStore.prototype;
    const pendingRequest = {} as IDBRequest;
    IDBObjectStore.prototype.get = function (key) {
      return String(key).includes(substring)
        ? pendingRequest
        : get.call(this, key);
    };
  }, keySubstring);
}

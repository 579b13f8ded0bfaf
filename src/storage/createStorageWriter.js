import { waitAtMost } from "~/runtime/waitAtMost";

import { encodeValue, QUARANTINE_KEY_PREFIX } from "./storageFormat";

const RETRY_DELAY_MS = 2000;
const FLUSH_TIMEOUT_MS = 500;

/**
 * Writes values in the order of their first change, and retries failed writes.
 * Callers never wait for a retry: the state in memory stays authoritative.
 */
export function createStorageWriter({ storage, onFailureChange }) {
  const pendingValues = new Map();
  const quarantineKeys = new Map();
  let currentWrite = null;
  let retryTimer = null;

  async function writeValue(key, data) {
    if (quarantineKeys.has(key)) {
      const text = await storage.getItem(key);
      if (text !== null) await storage.setItem(quarantineKeys.get(key), text);
      quarantineKeys.delete(key);
    }
    await (data === undefined
      ? storage.removeItem(key)
      : storage.setItem(key, encodeValue(data)));
  }

  async function writePendingValues() {
    const failedValues = new Map();
    // The iterator also visits keys that are added while a write is in progress.
    for (const [key, data] of pendingValues) {
      pendingValues.delete(key);
      failedValues.delete(key);
      try {
        await writeValue(key, data);
      } catch {
        failedValues.set(key, data);
      }
    }
    failedValues.forEach((data, key) => pendingValues.set(key, data));
    currentWrite = null;
    clearTimeout(retryTimer);
    if (failedValues.size > 0)
      retryTimer = setTimeout(startWriting, RETRY_DELAY_MS);
    onFailureChange(failedValues.size > 0);
  }

  function startWriting() {
    // Deferred by one microtask, so that consecutive changes of one key make one write.
    currentWrite ??= Promise.resolve().then(writePendingValues);
  }

  /** Stores `data` under `key`; undefined removes the key. */
  function write(key, data) {
    pendingValues.set(key, data);
    startWriting();
  }

  return {
    write,

    /** Moves the value of `key` aside before anything replaces it. Returns its new key. */
    quarantine(key) {
      const quarantineKey = `${QUARANTINE_KEY_PREFIX}${Date.now()}/${key}`;
      quarantineKeys.set(key, quarantineKey);
      return quarantineKey;
    },

    /** Removes `keys` without keeping any value aside. */
    removeKeys(keys) {
      quarantineKeys.clear();
      keys.forEach((key) => write(key, undefined));
    },

    /** Resolves to true once every change is stored, or to false after a failure or timeout. */
    async flush() {
      if (currentWrite) await waitAtMost(currentWrite, FLUSH_TIMEOUT_MS);
      return currentWrite === null && pendingValues.size === 0;
    },

    dispose: () => clearTimeout(retryTimer),
  };
}

import { logError } from "~/runtime/logError";
import { createStorageWriter } from "~/storage/createStorageWriter";
import {
  decodeValue,
  ENTRY_KEY_PREFIX,
  QUARANTINE_KEY_PREFIX,
} from "~/storage/storageFormat";

import { ENTRY_SCHEMA, STORE_SCHEMAS } from "./schemas";

const STORE_NAMES = Object.keys(STORE_SCHEMAS);

/**
 * Connects the stores to device storage. Each outbox entry has its own key, so an
 * alert and its deliveries are written atomically, whatever the size of the history.
 */
export function createPersistence({ storage, stores }) {
  const writer = createStorageWriter({
    storage,
    onFailureChange(hasWriteFailure) {
      if (stores.storageStatus.getState().hasWriteFailure !== hasWriteFailure) {
        stores.storageStatus.setState({ hasWriteFailure });
      }
    },
  });

  function reportUnreadableKeys(keys) {
    stores.storageStatus.setState((state) => ({
      unreadableKeys: [...state.unreadableKeys, ...keys],
    }));
  }

  async function readValue(key, schema) {
    let text = null;
    try {
      text = await storage.getItem(key);
      return text === null ? null : decodeValue(text, schema);
    } catch {
      reportUnreadableKeys([writer.quarantine(key)]);
      // A value that failed to load, as opposed to decode, may load at the next launch.
      if (text !== null) writer.write(key, undefined);
      return null;
    }
  }

  async function loadStore(name) {
    const state = await readValue(name, STORE_SCHEMAS[name]);
    if (state) stores[name].setState(state);
    stores[name].subscribe((nextState) => writer.write(name, nextState));
  }

  function writeChangedEntries({ entries }, { entries: previousEntries }) {
    for (const id of Object.keys({ ...previousEntries, ...entries })) {
      if (entries[id] !== previousEntries[id])
        writer.write(ENTRY_KEY_PREFIX + id, entries[id]);
    }
  }

  async function loadOutbox() {
    const keys = (await storage.getKeys().catch(logError)) ?? [];
    reportUnreadableKeys(
      keys.filter((key) => key.startsWith(QUARANTINE_KEY_PREFIX)),
    );
    const entries = await Promise.all(
      keys
        .filter((key) => key.startsWith(ENTRY_KEY_PREFIX))
        .map((key) => readValue(key, ENTRY_SCHEMA)),
    );
    stores.outbox.setState({
      entries: Object.fromEntries(
        entries.filter(Boolean).map((entry) => [entry.id, entry]),
      ),
    });
    stores.outbox.subscribe(writeChangedEntries);
  }

  return {
    load: () => Promise.all([...STORE_NAMES.map(loadStore), loadOutbox()]),
    flush: writer.flush,
    dispose: writer.dispose,

    /** Resets every persisted store and deletes every stored value, also one that failed to load. */
    async erase() {
      writer.removeKeys(await storage.getKeys());
      for (const name of [...STORE_NAMES, "outbox"]) {
        stores[name].setState(stores[name].getInitialState(), true);
      }
      stores.storageStatus.setState({ unreadableKeys: [] });
    },
  };
}

function createKeyValueStore(phone, stateKey) {
  const getItems = () => phone.getState()[stateKey];

  function replaceItems(items) {
    if (phone.getState().hasStorageWriteFailure) {
      throw new Error("database or disk is full");
    }
    phone.setState({ [stateKey]: items });
  }

  return {
    getItem(key) {
      if (phone.getState().storageKeysWithReadFailure.includes(key)) {
        throw new Error(`Could not read the row of key ${key}.`);
      }
      return getItems()[key] ?? null;
    },
    setItem(key, text) {
      if (typeof text !== "string") {
        throw new TypeError(`The value of key ${key} is not a string.`);
      }
      replaceItems({ ...getItems(), [key]: text });
    },
    removeItem(key) {
      const items = { ...getItems() };
      delete items[key];
      replaceItems(items);
    },
  };
}

export function createFakeStorage(phone) {
  return {
    ...createKeyValueStore(phone, "storage"),
    getKeys: () => Object.keys(phone.getState().storage),
  };
}

export function createFakeSecureStorage(phone) {
  return createKeyValueStore(phone, "secureStorage");
}

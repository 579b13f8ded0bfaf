import { createFakeServices } from "../../dev/fakes/createFakeServices";
import storedValues from "../../dev/testing/storageVersion1.json";
import { createPersistence } from "./createPersistence";
import { createStores } from "./createStores";

async function loadStores() {
  const { storage } = createFakeServices({
    storage: Object.fromEntries(
      Object.entries(storedValues).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  });
  const stores = createStores();
  await createPersistence({ storage, stores }).load();
  return stores;
}

describe("storage written in format version 1", () => {
  it.each(["settings", "contacts", "account", "location", "engine"])(
    "restores the %s store",
    async (name) => {
      const stores = await loadStores();
      expect(stores[name].getState()).toMatchObject(storedValues[name].data);
    },
  );

  it.each(["alert", "checkIn", "photoMail"])(
    "restores its %s",
    async (type) => {
      const stores = await loadStores();
      const { data: entry } = Object.values(storedValues).find(
        ({ data }) => data.type === type,
      );
      expect(stores.outbox.getState().entries[entry.id]).toEqual(entry);
    },
  );
});

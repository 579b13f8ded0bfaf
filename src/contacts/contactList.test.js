import { createStore } from "zustand/vanilla";

import { deleteContact, restoreContact, saveContact } from "./contactList";

function createContact(id) {
  return {
    id,
    name: id,
    phone: null,
    email: `${id}@example.com`,
    createdAt: "2026-01-01T00:00:00.000Z",
  };
}

function createRuntime(ids) {
  return {
    services: { device: { createUuid: () => "generated" } },
    stores: {
      contacts: createStore(() => ({ contacts: ids.map(createContact) })),
    },
  };
}

const getContacts = (runtime) => runtime.stores.contacts.getState().contacts;
const getIds = (runtime) => getContacts(runtime).map(({ id }) => id);

describe("saveContact", () => {
  it("appends a new contact with a generated id", () => {
    const runtime = createRuntime(["maya"]);

    saveContact(runtime, { name: "Sam" });

    expect(getIds(runtime)).toEqual(["maya", "generated"]);
  });

  it("keeps the id, index and createdAt of an edited contact", () => {
    const runtime = createRuntime(["maya", "sam"]);

    saveContact(runtime, { name: "Maya Lee" }, "maya");

    expect(getContacts(runtime)).toEqual([
      { id: "maya", name: "Maya Lee", createdAt: "2026-01-01T00:00:00.000Z" },
      createContact("sam"),
    ]);
  });
});

describe("deleteContact", () => {
  it("removes only that contact", () => {
    const runtime = createRuntime(["maya", "dad", "sam"]);

    deleteContact(runtime, "dad");

    expect(getIds(runtime)).toEqual(["maya", "sam"]);
  });
});

describe("restoreContact", () => {
  it("reinserts the contact at its former index", () => {
    const runtime = createRuntime(["maya", "dad", "sam"]);
    const deletion = deleteContact(runtime, "dad");

    expect(restoreContact(runtime, deletion)).toBe("restored");
    expect(getIds(runtime)).toEqual(["maya", "dad", "sam"]);
  });

  it("is idempotent", () => {
    const runtime = createRuntime(["maya"]);
    const deletion = deleteContact(runtime, "maya");

    restoreContact(runtime, deletion);
    restoreContact(runtime, deletion);

    expect(getIds(runtime)).toEqual(["maya"]);
  });

  it("refuses when the address was added again", () => {
    const runtime = createRuntime(["maya"]);
    const deletion = deleteContact(runtime, "maya");
    saveContact(runtime, { phone: null, email: "maya@example.com" });

    expect(restoreContact(runtime, deletion)).toBe("duplicate");
    expect(getIds(runtime)).toEqual(["generated"]);
  });

  it("refuses when the list has filled up", () => {
    const runtime = createRuntime(
      Array.from({ length: 50 }, (_, index) => `contact-${index}`),
    );
    const deletion = deleteContact(runtime, "contact-0");
    saveContact(runtime, { phone: null, email: "sam@example.com" });

    expect(restoreContact(runtime, deletion)).toBe("full");
    expect(getContacts(runtime)).toHaveLength(50);
  });
});

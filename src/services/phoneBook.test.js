import { Contact } from "expo-contacts";

import { phoneBook } from "./phoneBook";

jest.mock("expo-contacts", () => ({
  Contact: { presentPicker: jest.fn() },
  ContactField: {},
}));

function pickContactWith(details) {
  Contact.presentPicker.mockResolvedValue({ getDetails: async () => details });
  return phoneBook.pickContact();
}

it("returns null when the picker is cancelled", async () => {
  Contact.presentPicker.mockResolvedValue(null);

  expect(await phoneBook.pickContact()).toBeNull();
});

it("returns the name, numbers and addresses with their labels", async () => {
  const contact = await pickContactWith({
    fullName: "Robin Clarke",
    phones: [{ id: "1", label: "mobile", number: "06 39 98 00 05" }],
    emails: [{ id: "2", address: "robin@example.com" }],
  });

  expect(contact).toEqual({
    name: "Robin Clarke",
    phones: [{ label: "mobile", value: "06 39 98 00 05" }],
    emails: [{ label: "", value: "robin@example.com" }],
  });
});

it("returns empty fields for a contact without details", async () => {
  const contact = await pickContactWith({
    fullName: null,
    phones: [{ id: "1", label: "home" }],
  });

  expect(contact).toEqual({ name: "", phones: [], emails: [] });
});

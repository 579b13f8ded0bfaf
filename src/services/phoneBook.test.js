import { Contact } from "expo-contacts";
import { presentContactPickerAsync } from "expo-contacts/legacy";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import { phoneBook } from "./phoneBook";

jest.mock("expo", () => ({ requireNativeModule: () => ({}) }));
jest.mock("expo-contacts", () => ({
  Contact: { presentPicker: jest.fn() },
  ContactField: {},
}));
jest.mock("expo-contacts/legacy", () => ({
  presentContactPickerAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => ({ File: jest.fn() }));

const EXPECTED_CONTACT = {
  name: "Robin Clarke",
  phones: [{ label: "mobile", value: "06 39 98 00 05" }],
  emails: [{ label: "", value: "robin@example.com" }],
};

beforeEach(() => jest.resetAllMocks());

it("returns null when the picker is cancelled", async () => {
  Contact.presentPicker.mockResolvedValue(null);
  presentContactPickerAsync.mockResolvedValue(null);

  expect(await phoneBook.pickContact()).toBeNull();
});

if (Platform.OS === "android") {
  const mockPickedDetails = (details) =>
    Contact.presentPicker.mockResolvedValue({
      getDetails: async () => details,
    });

  it("returns the name, numbers and addresses with their labels", async () => {
    mockPickedDetails({
      fullName: "Robin Clarke",
      phones: [{ id: "1", label: "mobile", number: "06 39 98 00 05" }],
      emails: [{ id: "2", address: "robin@example.com" }],
    });

    expect(await phoneBook.pickContact()).toEqual(EXPECTED_CONTACT);
  });

  it("returns empty fields for a contact without details", async () => {
    mockPickedDetails({ fullName: null, phones: [{ id: "1", label: "home" }] });

    expect(await phoneBook.pickContact()).toEqual({
      name: "",
      phones: [],
      emails: [],
    });
  });
} else {
  it("returns the picker's own details, which limited access allows", async () => {
    presentContactPickerAsync.mockResolvedValue({
      firstName: "Robin",
      lastName: "Clarke",
      phoneNumbers: [{ id: "1", label: "mobile", number: "06 39 98 00 05" }],
      emails: [{ id: "2", email: "robin@example.com" }],
    });

    expect(await phoneBook.pickContact()).toEqual(EXPECTED_CONTACT);
  });

  it("deletes the pictures that the picker has cached", async () => {
    const deletedUris = [];
    File.mockImplementation((uri) => ({ delete: () => deletedUris.push(uri) }));
    presentContactPickerAsync.mockResolvedValue({
      image: { uri: "file:///cache/thumbnail.png" },
      rawImage: { uri: "file:///cache/picture.png" },
    });

    await phoneBook.pickContact();

    expect(deletedUris).toEqual([
      "file:///cache/thumbnail.png",
      "file:///cache/picture.png",
    ]);
  });

  it.each([
    [{ firstName: "Robin", company: "Hotel Lux" }, "Robin"],
    [{ company: "Hotel Lux" }, "Hotel Lux"],
    [{}, ""],
  ])("names the contact %j as %p", async (contact, expectedName) => {
    presentContactPickerAsync.mockResolvedValue(contact);

    expect((await phoneBook.pickContact()).name).toBe(expectedName);
  });
}

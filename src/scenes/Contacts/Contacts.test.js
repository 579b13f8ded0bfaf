import { screen, userEvent } from "@testing-library/react-native";

import {
  CONTACTS,
  createContact,
  PHONE_BOOK_ENTRIES,
} from "../../../dev/sampleData";
import { pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";
import { getContacts } from "../../../dev/testing/settingsSteps";

const openContacts = (options) => renderApp({ route: "Contacts", ...options });

beforeEach(() => jest.useFakeTimers());

describe("the list", () => {
  it("invites the user to add a first contact", async () => {
    await openContacts();

    expect(
      screen.getByRole("heading", { name: "Add your first emergency contact" }),
    ).toBeOnTheScreen();
  });

  it("shows each contact's destinations and channels", async () => {
    await openContacts({
      contacts: [CONTACTS.smsAndEmail, CONTACTS.withSiren],
    });

    expect(
      screen.getByLabelText(
        "Sam Okafor, +33 6 39 98 00 02 sam@example.com, Text, Email",
      ),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText("Jo Tanaka, +33 6 39 98 00 03, Text, Siren"),
    ).toBeOnTheScreen();
  });

  it("shows an edit after saving", async () => {
    await openContacts({ contacts: [CONTACTS.smsOnly] });

    await pressButton(/^Camille Martin/);
    await userEvent.paste(screen.getByLabelText("Name"), "Mum");
    await pressButton("Save contact");

    expect(
      screen.getByRole("button", { name: /^Mum, \+33/ }),
    ).toBeOnTheScreen();
  });

  it("states the limit in place of Add at 50 contacts", async () => {
    const contacts = Array.from({ length: 50 }, (_, index) =>
      createContact({
        name: `Contact ${index}`,
        email: `contact${index}@example.com`,
      }),
    );

    await openContacts({ contacts });

    expect(
      screen.getByText(
        "You can have up to 50 contacts. Delete one to add another.",
      ),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText("Add contact")).toBeNull();
  });
});

describe("deleting", () => {
  async function deleteFirstContact() {
    const app = await openContacts({
      contacts: [CONTACTS.smsOnly, CONTACTS.withSiren],
    });
    await pressButton(/^Camille Martin/);
    await pressButton("Delete contact");
    return app;
  }

  it("removes the contact", async () => {
    const app = await deleteFirstContact();

    expect(screen.getByText("Camille Martin deleted")).toBeOnTheScreen();
    expect(getContacts(app)).toEqual([CONTACTS.withSiren]);
  });

  it("is reverted by Undo", async () => {
    const app = await deleteFirstContact();

    await pressButton("Undo");

    expect(getContacts(app)).toEqual([CONTACTS.smsOnly, CONTACTS.withSiren]);
  });
});

describe("phone-book import", () => {
  async function importEntry(options) {
    const app = await openContacts(options);
    await pressButton("Choose from phone book");
    return app;
  }

  it("reads a French national number in the home region while in the Netherlands", async () => {
    const app = await importEntry({
      settings: { homeRegion: "FR" },
      simCountryCode: "NL",
      networkCountryCode: "NL",
      locales: [{ languageCode: "en", regionCode: "NL" }],
      phoneBookEntry: {
        name: "Maya",
        phones: [{ label: "mobile", value: "06 12 34 56 78" }],
        emails: [],
      },
    });

    expect(
      screen.getByText("Will be saved as +33 6 12 34 56 78"),
    ).toBeOnTheScreen();
    await pressButton("Save contact");

    expect(getContacts(app)).toMatchObject([
      { name: "Maya", phone: "+33612345678" },
    ]);
  });

  it("uses the number and the address that the user chooses", async () => {
    const app = await importEntry({
      phoneBookEntry: PHONE_BOOK_ENTRIES.severalNumbers,
    });

    await userEvent.press(
      screen.getByRole("radio", { name: "+44 20 7946 0123, Work" }),
    );
    await userEvent.press(
      screen.getByRole("radio", { name: "r.clarke@example.org, Work" }),
    );
    await pressButton("Continue");
    await pressButton("Save contact");

    expect(getContacts(app)).toMatchObject([
      { phone: "+442079460123", email: "r.clarke@example.org" },
    ]);
  });

  it("asks for a destination when the entry has none", async () => {
    await importEntry({ phoneBookEntry: PHONE_BOOK_ENTRIES.nameOnly });

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Max Weber");
    expect(
      screen.getByText("Enter a phone number or an email address."),
    ).toBeOnTheScreen();
  });

  it("stays on the list when the picker is cancelled", async () => {
    const app = await importEntry({ phoneBookEntry: null });

    expect(app.getRouteName()).toBe("Contacts");
  });

  it("requests the permission on first use", async () => {
    await importEntry({ permissions: { contacts: "undetermined" } });

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Léa Bernard");
  });

  it("asks again after a refusal on Android", async () => {
    const app = await importEntry({
      platform: "android",
      permissions: { contacts: "undetermined" },
      permissionAnswer: "denied",
    });
    expect(
      screen.getByText("Allow access to your phone book"),
    ).toBeOnTheScreen();

    await app.setPhoneState({ permissionAnswer: "granted" });
    await pressButton("Allow");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Léa Bernard");
  });

  it("opens the system settings when the permission is blocked", async () => {
    const app = await importEntry({ permissions: { contacts: "blocked" } });

    await pressButton("Open settings");

    expect(app.phone.getState().openedSettings).toEqual(["app"]);
  });
});

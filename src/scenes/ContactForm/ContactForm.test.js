import { screen, userEvent } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";
import {
  fillField,
  getContacts,
  getSwitch,
} from "../../../dev/testing/settingsSteps";

beforeEach(() => jest.useFakeTimers());

async function openNewContact(options) {
  const app = await renderApp({ route: "ContactForm", ...options });
  fillField("Name", "Maya");
  return app;
}

function openStoredContact(contact, options) {
  return renderApp({
    route: "ContactForm",
    params: { contactId: contact.id },
    contacts: [contact],
    ...options,
  });
}

describe("adding a contact", () => {
  it("blocks saving without a phone number and an email address", async () => {
    const app = await openNewContact();

    await pressButton("Save contact");

    expect(
      screen.getByText("Enter a phone number or an email address."),
    ).toBeOnTheScreen();
    expect(getContacts(app)).toEqual([]);
  });

  it("stores a contact from a name and a number, across a restart", async () => {
    const app = await openNewContact();
    fillField("Phone number", "06 39 98 00 09");

    await pressButton("Save contact");
    await app.restart();

    expect(getContacts(app)).toMatchObject([
      {
        name: "Maya",
        phone: "+33639980009",
        email: null,
        viaSms: true,
        viaEmail: false,
      },
    ]);
  });

  it("clears the phone field's error once an email address is entered", async () => {
    await openNewContact();
    await pressButton("Save contact");

    await userEvent.paste(
      screen.getByLabelText("Email (optional)"),
      "maya@example.com",
    );

    expect(
      screen.queryByText("Enter a phone number or an email address."),
    ).toBeNull();
  });

  it("reads a national number in the country that the user picks", async () => {
    await openNewContact();
    fillField("Phone number", "020 7946 0123");

    await pressButton("Country of the number: France");
    await userEvent.paste(
      screen.getByLabelText("Search countries"),
      "united kingdom",
    );
    await userEvent.press(await screen.findByLabelText(/^United Kingdom/));

    expect(
      screen.getByText("Will be saved as +44 20 7946 0123"),
    ).toBeOnTheScreen();
  });

  it("names the contact who already has the number", async () => {
    const app = await openNewContact({ contacts: [CONTACTS.smsOnly] });
    fillField("Phone number", "06.39.98.00.01");

    await pressButton("Save contact");

    expect(
      screen.getByText("Camille Martin already has this number."),
    ).toBeOnTheScreen();
    expect(getContacts(app)).toHaveLength(1);
  });

  it("asks before discarding typed text", async () => {
    const app = await openNewContact();

    await pressButton("Back");
    await pressButton("Keep editing");

    expect(app.getRouteName()).toBe("ContactForm");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Maya");
  });
});

describe("editing a contact", () => {
  it("stores a changed channel", async () => {
    const app = await openStoredContact(CONTACTS.smsAndEmail);

    await userEvent.press(getSwitch("Text message"));
    await pressButton("Save contact");

    expect(getContacts(app)).toEqual([
      { ...CONTACTS.smsAndEmail, viaSms: false },
    ]);
  });

  it("blocks saving with every channel off", async () => {
    const app = await openStoredContact(CONTACTS.smsOnly);

    await userEvent.press(getSwitch("Text message"));
    await pressButton("Save contact");

    expect(
      screen.getByText("Turn on at least one way to alert this contact."),
    ).toBeOnTheScreen();
    expect(getContacts(app)).toEqual([CONTACTS.smsOnly]);
  });

  it("leaves an unchanged form without asking", async () => {
    const app = await openStoredContact(CONTACTS.smsOnly);

    await pressButton("Back");

    expect(app.getRouteName()).toBe("Home");
  });
});

describe("email", () => {
  it("offers sign-in while signed out", async () => {
    const app = await openStoredContact(CONTACTS.emailOnly);

    expect(screen.getByText("Email needs sign-in")).toBeOnTheScreen();
    await pressButton("Sign in");

    expect(app.getRouteName()).toBe("SignIn");
  });

  it("shows no warning while signed in", async () => {
    await openStoredContact(CONTACTS.emailOnly, { isSignedIn: true });

    expect(screen.queryByText("Email needs sign-in")).toBeNull();
  });
});

describe("siren", () => {
  it("is disabled without a text message", async () => {
    await openStoredContact(CONTACTS.emailOnly);

    expect(getSwitch("Siren on their phone")).toBeDisabled();
  });

  it("states its conditions when turned on", async () => {
    await openStoredContact(CONTACTS.smsOnly);

    await userEvent.press(getSwitch("Siren on their phone"));

    expect(
      screen.getByText(/only if they have Wayflare on Android.*#SOSSIREN#/),
    ).toBeOnTheScreen();
  });

  it.each([
    ["ios", 1],
    ["android", 0],
  ])(
    "on %s, mentions the shared text %i times",
    async (platform, expectedCount) => {
      await openStoredContact(CONTACTS.withSiren, { platform });

      expect(screen.queryAllByText(/one text to everyone/)).toHaveLength(
        expectedCount,
      );
    },
  );

  it("shares the set-up instructions", async () => {
    const app = await openStoredContact(CONTACTS.withSiren);

    await pressButton("Share instructions");

    expect(app.phone.getState().sharedTexts).toEqual([
      expect.stringContaining("Wayflare"),
    ]);
  });
});

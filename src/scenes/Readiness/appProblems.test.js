import { act, screen } from "@testing-library/react-native";

import { TEST_LOGIN } from "../../../dev/fakes/apiRoutes";
import { CONTACTS } from "../../../dev/sampleData";
import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import {
  getBanner,
  openChecklist,
  pressFixButton,
  renderReadyApp,
} from "../../../dev/testing/readinessSteps";
import { fillField } from "../../../dev/testing/settingsSteps";

const { smsOnly, smsAndEmail, emailOnly, withSiren } = CONTACTS;

beforeEach(() => jest.useFakeTimers());

async function signIn() {
  fillField("Your email address", TEST_LOGIN.email);
  await pressButton("Email me a code");
  fillField("6-digit code", TEST_LOGIN.code);
  await advanceTime(1000);
}

it("counts the contacts of a ready phone", async () => {
  await renderReadyApp({
    contacts: [smsOnly, withSiren, emailOnly],
    isSignedIn: true,
  });

  expect(getBanner()).toHaveTextContent(/Ready to alert 3 contacts/);
});

it("lists the passed checks", async () => {
  await renderReadyApp({ route: "Readiness" });

  expect(screen.getByText("1 emergency contact")).toBeOnTheScreen();
  expect(screen.getByText("Location is allowed")).toBeOnTheScreen();
});

it.each([
  ["noContacts", { contacts: [] }, /No emergency contacts yet/],
  [
    "noChannel",
    { contacts: [{ ...smsOnly, viaSms: false }] },
    /Camille Martin can't be alerted/,
  ],
  [
    "offline",
    { contacts: [emailOnly], isSignedIn: true, isOnline: false },
    /No internet. Your alert would wait/,
  ],
  [
    "sirenContacts",
    {
      platform: "android",
      contacts: [emailOnly],
      isSignedIn: true,
      settings: { remoteSirenSenders: "contacts" },
    },
    /No one can sound your remote siren/,
  ],
])(
  "reports %s until the contacts change",
  async (name, options, expectedText) => {
    const app = await renderReadyApp(options);
    expect(getBanner()).toHaveTextContent(expectedText);

    await openChecklist();
    await pressFixButton(name);
    expect(app.getRouteName()).toBe("Contacts");
    await act(async () =>
      app.stores.contacts.setState({ contacts: [smsOnly] }),
    );
    await app.goBack();
    await app.goBack();

    expect(getBanner()).toHaveTextContent(/Ready to alert 1 contact/);
  },
);

it.each([
  [smsAndEmail, /Email needs sign-in. Only texts will go/],
  [emailOnly, /Email needs sign-in. No one can be alerted/],
])(
  "asks for sign-in until the user signs in (%#)",
  async (contact, expectedText) => {
    await renderReadyApp({ contacts: [contact] });
    expect(getBanner()).toHaveTextContent(expectedText);

    await pressButton("Sign in");
    await signIn();

    expect(getBanner()).toHaveTextContent(/Ready to alert 1 contact/);
  },
);

it("reports a revoked token at launch, until the user signs in again", async () => {
  const app = await renderReadyApp({
    contacts: [smsAndEmail],
    isSignedIn: true,
  });
  app.phone.api.revokeTokens();
  await app.restart();
  await advanceTime(0);
  expect(getBanner()).toHaveTextContent(/You were signed out. Email won't go/);

  await pressButton("Sign in");
  await signIn();

  expect(getBanner()).toHaveTextContent(/Ready to alert 1 contact/);
});

it("reports test mode until it is turned off", async () => {
  await renderReadyApp({ settings: { testModeUntilMs: Date.now() + 60_000 } });
  expect(getBanner()).toHaveTextContent(/Test mode is on/);

  await pressButton("Turn off");

  expect(getBanner()).toHaveTextContent(/Ready to alert 1 contact/);
});

it("reports a write failure until a retry succeeds", async () => {
  const app = await renderReadyApp({ hasStorageWriteFailure: true });
  expect(getBanner()).toHaveTextContent(/Changes can't be saved/);

  await app.setPhoneState({ hasStorageWriteFailure: false });
  await advanceTime(2000);

  expect(getBanner()).toHaveTextContent(/Ready to alert 1 contact/);
});

it("reports unreadable data until it is dismissed, also after a restart", async () => {
  const app = await renderReadyApp({ storage: { "outbox/broken": "{" } });
  expect(getBanner()).toHaveTextContent(/Some saved data couldn't be read/);

  await openChecklist();
  await pressFixButton("unreadableData");
  await app.restart();
  await advanceTime(0);

  expect(getBanner()).toHaveTextContent(/Ready to alert 1 contact/);
});

it.each([
  ["neverTested", null, "You haven't sent a test yet"],
  ["oldTest", "2020-03-14T12:00:00Z", "Your last test was on 14 Mar 2020"],
])(
  "stays ready with the tip %s, until a test is sent",
  async (name, lastTestAlertAt, expectedTitle) => {
    const app = await renderReadyApp({ settings: { lastTestAlertAt } });
    expect(getBanner()).toHaveTextContent(/Ready to alert 1 contact.*1 tip/);

    await openChecklist();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    await pressFixButton(name);
    await pressButton("Send the test");
    await advanceTime(6000);
    await app.restart();
    await advanceTime(0);

    expect(getBanner()).not.toHaveTextContent(/tip/);
  },
);

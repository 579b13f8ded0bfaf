import { screen, userEvent } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";
import { getSentTexts, sendAlert } from "../../../dev/testing/settingsSteps";

beforeEach(() => jest.useFakeTimers());

const toggleRecipient = (name) =>
  userEvent.press(screen.getByRole("checkbox", { name }));

function openTestAlert(options) {
  return renderApp({
    route: "TestAlert",
    contacts: [CONTACTS.smsOnly, CONTACTS.withSiren],
    ...options,
  });
}

async function sendTest() {
  await pressButton("Send the test");
  await advanceTime(6000);
}

it("previews the test prefix without the siren keyword", async () => {
  await openTestAlert();

  expect(screen.getByTestId("message-preview")).toHaveTextContent(
    /^TEST [-–] I need help/,
  );
  expect(screen.getByTestId("message-preview")).not.toHaveTextContent(
    /#SOSSIREN#/,
  );
});

it("texts only the chosen contacts on Android", async () => {
  const app = await openTestAlert({ platform: "android" });

  await toggleRecipient(/^Camille Martin/);
  await sendTest();

  expect(app.phone.getState().sentTexts).toMatchObject([
    { phone: "+33639980003" },
  ]);
});

it("opens the composer with only the chosen contacts on iOS", async () => {
  const app = await openTestAlert({ platform: "ios" });

  await toggleRecipient(/^Camille Martin/);
  await sendTest();

  expect(app.phone.getState().composerCalls).toMatchObject([
    { phones: ["+33639980003"], text: expect.stringMatching(/^TEST [-–] /) },
  ]);
});

it("does not turn test mode on", async () => {
  const app = await openTestAlert();

  await sendTest();

  expect(app.stores.settings.getState().testModeUntilMs).toBeNull();
});

it("needs at least one recipient", async () => {
  const app = await openTestAlert({ contacts: [CONTACTS.smsOnly] });

  await toggleRecipient(/^Camille Martin/);
  await sendTest();

  expect(screen.getByText("Choose at least one contact.")).toBeOnTheScreen();
  expect(getSentTexts(app)).toEqual([]);
});

it("is refused during a real alert", async () => {
  const app = await openTestAlert({ contacts: [CONTACTS.smsOnly] });
  await sendAlert(app);
  await app.goBack();

  await sendTest();

  expect(
    screen.getByText("An alert is in progress. End it before you send a test."),
  ).toBeOnTheScreen();
  expect(getSentTexts(app)).toHaveLength(1);
});

it("leads to the contact form when there are no contacts", async () => {
  const app = await openTestAlert({ contacts: [] });

  await pressButton("Add contact");

  expect(app.getRouteName()).toBe("ContactForm");
});

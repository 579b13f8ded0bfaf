import { act, screen, userEvent } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { renderApp } from "../../../dev/testing/renderApp";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
const toggleRecipient = (name) =>
  userEvent.press(screen.getByRole("checkbox", { name }));

function openTestAlert(options) {
  return renderApp({
    route: "TestAlert",
    platform: "android",
    contacts: [CONTACTS.smsOnly, CONTACTS.withSiren],
    ...options,
  });
}

async function sendTest() {
  await userEvent.press(screen.getByRole("button", { name: "Send the test" }));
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

it("sends only to the chosen contacts", async () => {
  const app = await openTestAlert();

  await toggleRecipient(/^Camille Martin/);
  await sendTest();

  expect(app.phone.getState().sentTexts).toMatchObject([
    { phone: "+33639980003" },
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
  expect(app.phone.getState().smsAttempts).toEqual([]);
});

it("is refused during a real alert", async () => {
  const app = await openTestAlert({ contacts: [CONTACTS.smsOnly] });
  await act(() => app.engine.startAlert({ trigger: "button" }));
  await advanceTime(6000);
  await app.goBack();

  await sendTest();

  expect(
    screen.getByText("An alert is in progress. End it before you send a test."),
  ).toBeOnTheScreen();
  expect(app.phone.getState().sentTexts).toHaveLength(1);
});

it("leads to the contact form when there are no contacts", async () => {
  const app = await openTestAlert({ contacts: [] });

  await userEvent.press(screen.getByRole("button", { name: "Add contact" }));

  expect(app.getRouteName()).toBe("ContactForm");
});

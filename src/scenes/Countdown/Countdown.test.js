import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { getAlertState, selectLatestAlert } from "~/alert/selectors";

import { CONTACTS } from "../../../dev/sampleData";
import {
  advanceTime,
  holdSos,
  pressButton,
} from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";

async function startCountdown(options) {
  const app = await renderApp({ contacts: [CONTACTS.smsOnly], ...options });
  await holdSos();
  return app;
}

beforeEach(() => jest.useFakeTimers());

it("sends no SMS when cancelled at 3 s", async () => {
  const app = await startCountdown();
  await advanceTime(2000);
  expect(screen.getByRole("timer", { name: "3 seconds" })).toBeOnTheScreen();

  await pressButton("Cancel");
  await advanceTime(20_000);

  expect(getAlertState(selectLatestAlert(app.stores.outbox.getState()))).toBe(
    "cancelled",
  );
  expect(app.phone.getState()).toMatchObject({
    smsAttempts: [],
    composerCalls: [],
  });
});

it("returns to Home and confirms a cancellation", async () => {
  const app = await startCountdown();

  await pressButton("Cancel");

  expect(app.getRouteName()).toBe("Home");
  expect(
    screen.getByText("Alert cancelled. Nothing was sent."),
  ).toBeOnTheScreen();
});

it("sends a test with a map link and the age of the fix", async () => {
  const app = await startCountdown({
    settings: { testModeUntilMs: Date.now() + 60_000 },
  });
  expect(
    screen.getByRole("heading", { name: "Sending a test" }),
  ).toBeOnTheScreen();

  await advanceTime(5000);

  const [{ text }] = app.phone.getState().sentTexts;
  expect(text).toContain(
    "Last known location: https://maps.google.com/?q=45.76404,4.83566 (0 min ago)",
  );
});

it("sends at once on Send now", async () => {
  const app = await startCountdown();

  await pressButton("Send now");

  expect(app.phone.getState().sentTexts).toHaveLength(1);
});

it("announces each second", async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await startCountdown();

  await advanceTime(1000);
  await advanceTime(1000);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    "Sending SOS",
    "5 seconds",
    "4 seconds",
    "3 seconds",
  ]);
});

it.each([
  [1, "to Camille Martin"],
  [3, "to Camille Martin, Sam Okafor and Noor Haddad"],
  [4, "to Camille Martin, Sam Okafor and 2 others"],
])("names %i recipients", async (contactCount, expectedText) => {
  await startCountdown({
    contacts: Object.values(CONTACTS).slice(0, contactCount),
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ["Location found · within 12 m", {}],
  ["Finding your location…", { isGpsHung: true, isOnline: false }],
  [
    "No location · the alert still goes",
    { permissions: { location: "denied" }, isOnline: false },
  ],
  ["Your location is not included", { settings: { includeLocation: false } }],
])("shows the location state: %s", async (expectedText, options) => {
  await startCountdown(options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("can still be cancelled while it waits for a fix", async () => {
  const app = await startCountdown({ isGpsHung: true });
  await advanceTime(6000);
  expect(
    screen.getByRole("timer", { name: "Sending in a moment" }),
  ).toBeOnTheScreen();

  await pressButton("Cancel");
  await advanceTime(20_000);

  expect(app.phone.getState().sentTexts).toEqual([]);
});

it("says that a check-in was missed", async () => {
  const app = await renderApp({ contacts: [CONTACTS.smsOnly] });

  await act(async () => app.engine.startAlert({ trigger: "checkIn" }));

  expect(screen.getByText("You missed your check-in")).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "I'm OK, cancel" }),
  ).toBeOnTheScreen();
});

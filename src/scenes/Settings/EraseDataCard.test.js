import { act, screen } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";
import { getContacts, sendAlert } from "../../../dev/testing/settingsSteps";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function openSettings() {
  return renderApp({
    route: "Settings",
    contacts: [CONTACTS.smsOnly],
    settings: { userName: "Alex" },
    isSignedIn: true,
  });
}

async function eraseData() {
  await pressButton("Erase all data");
  await pressButton("Erase everything");
}

it("erases nothing when cancelled", async () => {
  const app = await openSettings();

  await pressButton("Erase all data");
  await pressButton("Cancel");

  expect(getContacts(app)).toEqual([CONTACTS.smsOnly]);
});

it("opens onboarding after erasing", async () => {
  const app = await openSettings();

  await eraseData();

  expect(app.getRouteName()).toBe("Onboarding");
});

it("leaves no contact, name or session in storage", async () => {
  const app = await openSettings();

  await eraseData();

  const { storage, secureStorage } = app.phone.getState();
  expect(JSON.stringify(storage)).not.toMatch(/Camille|Alex|@example/);
  expect(secureStorage).toEqual({});
});

it("reports a storage failure", async () => {
  const app = await openSettings();
  jest.spyOn(console, "error").mockImplementation(() => {});
  await app.setPhoneState({ hasStorageWriteFailure: true });

  await eraseData();

  expect(
    screen.getByText("Some data could not be erased. Try again."),
  ).toBeOnTheScreen();
});

it("requires ending an active alert first", async () => {
  const app = await openSettings();
  await sendAlert(app);
  await app.navigate("Settings");

  await pressButton("Erase all data");
  expect(screen.queryByLabelText("Erase everything")).toBeNull();
  await pressButton("Open the alert");

  expect(app.getRouteName()).toBe("AlertStatus");
});

it("requires ending a check-in timer first", async () => {
  const app = await openSettings();
  await act(() =>
    app.checkIn.startCheckIn({ durationMs: 30 * 60_000, note: "" }),
  );

  await pressButton("Erase all data");
  expect(screen.queryByLabelText("Erase everything")).toBeNull();
  await pressButton("Open the timer");

  expect(app.getRouteName()).toBe("CheckIn");
});

import { fireEvent, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { selectRunningCheckIn } from "~/checkIn/selectors";

import { CONTACTS } from "../../../dev/sampleData";
import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import { renderApp } from "../../../dev/testing/renderApp";

const NO_EXACT_ALARMS = {
  platform: "android",
  restrictions: { battery: false, exactAlarms: true, autoRevoke: false },
};
const { smsOnly, smsAndEmail, emailOnly } = CONTACTS;

const renderForm = (options) =>
  renderApp({ route: "CheckIn", contacts: [smsOnly], ...options });
const getCheckIn = (app) => selectRunningCheckIn(app.stores.outbox.getState());
const selectPreset = (name) =>
  fireEvent.press(screen.getByRole("radio", { name }));
const typeNote = (text) =>
  fireEvent.changeText(screen.getByLabelText("Note (optional)"), text);

beforeEach(() =>
  jest.useFakeTimers({ now: new Date("2027-01-10T21:00:00+01:00") }),
);

it("starts a timer with the chosen duration and note", async () => {
  const app = await renderForm();
  selectPreset("1 h");
  await pressButton("More time");
  typeNote("Taxi AB-123-CD");

  await pressButton("Start timer");

  expect(screen.getByText("Check in by 22:15")).toBeOnTheScreen();
  expect(getCheckIn(app).note).toBe("Taxi AB-123-CD");
});

it.each([
  ["15 min", "Less time", 2, "5 min"],
  ["12 h", "More time", 12, "24 h"],
])(
  "from %s, %s stops after %i steps at %s",
  async (preset, name, stepCount, expectedDuration) => {
    await renderForm();
    selectPreset(preset);

    for (let index = 0; index < stepCount; index += 1) await pressButton(name);

    expect(screen.getByTestId("duration")).toHaveTextContent(expectedDuration);
    expect(screen.getByRole("button", { name })).toBeDisabled();
  },
);

it("announces the duration after a step", async () => {
  await renderForm();

  await pressButton("More time");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "35 min",
  );
});

it("refuses a note of 301 characters", async () => {
  const app = await renderForm();
  typeNote("a".repeat(301));

  await pressButton("Start timer");

  expect(screen.getByText("Use at most 300 characters.")).toBeOnTheScreen();
  expect(getCheckIn(app)).toBeNull();
});

it("keeps the timer running after a double tap", async () => {
  const app = await renderForm();

  await pressButton("Start timer");
  await pressButton("I'm OK, check in");

  expect(getCheckIn(app)).not.toBeNull();
});

it("asks for a contact before offering a timer", async () => {
  const app = await renderForm({ contacts: [] });

  await pressButton("Add contact");

  expect(app.getRouteName()).toBe("ContactForm");
});

it("refreshes the location on each focus", async () => {
  const app = await renderForm();
  await app.navigate("Contacts");
  const refreshLocation = jest.spyOn(app.locator, "refreshLocation");

  await app.goBack();

  expect(refreshLocation).toHaveBeenCalledTimes(1);
});

describe("who is told", () => {
  it("names each contact's channels and the backup email", async () => {
    await renderForm({
      platform: "android",
      contacts: [smsOnly, smsAndEmail, emailOnly],
      isSignedIn: true,
    });

    for (const text of [
      "21:28 · You get a reminder",
      "21:30 · This phone sends an SOS",
      "Camille Martin, by text",
      "Sam Okafor, by text and email",
      "Noor Haddad, by email",
      "21:35 · A backup email goes",
      /^To Sam Okafor, Noor Haddad,/,
    ])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("promises no backup email while offline", async () => {
    await renderForm({
      contacts: [emailOnly],
      isSignedIn: true,
      isOnline: false,
    });

    expect(
      screen.getByText("The backup email needs internet"),
    ).toBeOnTheScreen();
  });

  it("marks an email contact as unreachable while signed out", async () => {
    await renderForm({ contacts: [smsOnly, emailOnly] });

    expect(screen.getByText("Noor Haddad can't be reached")).toBeOnTheScreen();
  });

  it.each([
    [
      "an iPhone without an email contact",
      { platform: "ios", isSignedIn: true },
      1,
    ],
    ["a signed-out iPhone", { platform: "ios", contacts: [emailOnly] }, 1],
    [
      "an iPhone that can email",
      { platform: "ios", contacts: [emailOnly], isSignedIn: true },
      0,
    ],
    ["an Android phone that can text", { platform: "android" }, 0],
    ["an Android phone without a SIM", { platform: "android", simCount: 0 }, 1],
  ])(
    "tells whether only a reminder is possible on %s",
    async (_description, options, expectedCount) => {
      await renderForm(options);

      expect(screen.queryAllByText("Only a reminder is possible")).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe("system checks", () => {
  async function openAlarmSettings() {
    const dialog = within(screen.getByTestId("confirm-dialog"));
    fireEvent.press(dialog.getByRole("button", { name: "Open settings" }));
    await advanceTime(0);
  }

  it("leads to the exact alarm setting instead of starting", async () => {
    const app = await renderForm(NO_EXACT_ALARMS);

    await pressButton("Start timer");
    await openAlarmSettings();

    expect(getCheckIn(app)).toBeNull();
    expect(app.phone.getState().openedSettings).toEqual(["exactAlarms"]);
  });

  it("reports an exact alarm setting that fails to open", async () => {
    const app = await renderForm(NO_EXACT_ALARMS);
    const consoleError = jest
      .spyOn(console, "error")
      .mockImplementation(() => {});
    jest
      .spyOn(app.services.restrictions, "openSettings")
      .mockRejectedValue(new Error("No activity handles the intent."));
    await pressButton("Start timer");

    await openAlarmSettings();
    consoleError.mockRestore();

    expect(screen.getByText(/^That didn't open/)).toBeOnTheScreen();
  });

  it("starts without exact alarms on request, and warns on Home", async () => {
    const app = await renderForm(NO_EXACT_ALARMS);
    await pressButton("Start timer");

    await pressButton("Start anyway");
    await app.goBack();

    expect(screen.getByTestId("readiness-banner")).toHaveTextContent(
      /Timers may run late/,
    );
  });

  it("asks for notifications at the start, and schedules the reminder", async () => {
    const app = await renderForm({
      platform: "android",
      permissions: { notifications: "undetermined" },
    });

    await pressButton("Start timer");

    expect(app.phone.getState()).toMatchObject({
      permissionRequests: ["notifications"],
      reminders: [{ title: "Time to check in" }],
    });
  });

  it("promises no reminder while notifications are blocked", async () => {
    await renderForm({ permissions: { notifications: "blocked" } });

    expect(
      screen.getByText("No reminder: notifications are off"),
    ).toBeOnTheScreen();
  });
});

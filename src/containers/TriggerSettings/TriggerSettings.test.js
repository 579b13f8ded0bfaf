import { act, fireEvent, screen } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { renderApp } from "../../../dev/testing/renderApp";

const ALL_TRIGGERS = { button: true, notification: true, power: true };
const BUTTON_ONLY = { button: true, notification: false, power: false };

const getSwitch = (name) => screen.getByRole("switch", { name });
const toggleSwitch = (name) =>
  act(async () => fireEvent.press(getSwitch(name)));
const renderSettings = (options) =>
  renderApp({ route: "Settings", contacts: [CONTACTS.smsOnly], ...options });

beforeEach(() => jest.useFakeTimers());

it("starts the countdown from the notification's action once it is turned on", async () => {
  const app = await renderSettings({ settings: { triggers: BUTTON_ONLY } });
  await toggleSwitch("Notification");

  await act(async () => {
    app.phone.tapSosAction();
  });

  expect(app.getRouteName()).toBe("Countdown");
});

it("keeps the notification off after a restart", async () => {
  const app = await renderSettings();
  await toggleSwitch("Notification");

  await app.restart();

  expect(app.phone.getState().sosNotification).toBeNull();
});

it("keeps the SOS button off after a restart", async () => {
  const app = await renderSettings();
  await toggleSwitch("SOS button");

  await app.restart();
  await app.navigate("Settings");

  expect(getSwitch("SOS button")).not.toBeChecked();
});

it.each([
  ["no other trigger is on", { settings: { triggers: BUTTON_ONLY } }],
  [
    "the notification is blocked",
    { permissions: { notifications: "blocked" } },
  ],
  [
    "the power button is unavailable",
    {
      platform: "ios",
      settings: { triggers: { ...BUTTON_ONLY, power: true } },
    },
  ],
])("keeps the SOS button on when %s", async (_, options) => {
  await renderSettings(options);

  await toggleSwitch("SOS button");

  expect(getSwitch("SOS button")).toBeChecked();
  expect(screen.getByText(/Keep one working way/)).toBeOnTheScreen();
});

it("asks for the permission when the notification is turned on", async () => {
  const app = await renderSettings({
    settings: { triggers: BUTTON_ONLY },
    permissions: { notifications: "undetermined" },
  });

  await toggleSwitch("Notification");

  expect(app.phone.getState().sosNotification).toMatchObject({
    actionLabel: "Send SOS",
  });
});

it("links a blocked notification to the system settings", async () => {
  const app = await renderSettings({
    permissions: { notifications: "blocked" },
  });

  await act(async () =>
    fireEvent.press(screen.getByRole("button", { name: "Open settings" })),
  );

  expect(app.phone.getState().openedSettings).toEqual(["app"]);
});

it("explains the power button before turning it on", async () => {
  const app = await renderSettings({ platform: "android" });

  await toggleSwitch("Power button");

  expect(app.getRouteName()).toBe("PowerButton");
  expect(app.phone.getState().isPowerButtonRunning).toBe(false);
});

it("stops the power button service when turned off", async () => {
  const app = await renderSettings({
    platform: "android",
    settings: { triggers: ALL_TRIGGERS },
  });

  await toggleSwitch("Power button");

  expect(app.phone.getState().isPowerButtonRunning).toBe(false);
});

it("says when the power button service is not running", async () => {
  await renderSettings({
    platform: "android",
    settings: { triggers: ALL_TRIGGERS },
    isPowerButtonStartRefused: true,
  });

  expect(
    screen.getByRole("button", { name: "The power button SOS isn't running" }),
  ).toBeOnTheScreen();
});

it("says what an iPhone allows", async () => {
  await renderSettings({ platform: "ios" });

  expect(screen.getByText(/Apps can't use the side button/)).toBeOnTheScreen();
  expect(screen.queryByRole("switch", { name: "Power button" })).toBeNull();
});

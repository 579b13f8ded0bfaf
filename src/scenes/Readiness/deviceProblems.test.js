import { screen } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { advanceTime, pressButton } from "../../../dev/testing/alertActions";
import {
  changeSystemSettings,
  getBanner,
  openChecklist,
  pressFixButton,
  renderReadyApp,
} from "../../../dev/testing/readinessSteps";

const READY_TEXT = /Ready to alert 1 contact/;
const TRIGGER_START_TIMEOUT_MS = 3000;
const WITH_EMAIL = { contacts: [CONTACTS.smsAndEmail], isSignedIn: true };
const WITH_POWER_BUTTON = {
  settings: { triggers: { button: true, notification: true, power: true } },
};
const WITH_REMOTE_SIREN = { settings: { remoteSirenSenders: "anyone" } };
const NO_RESTRICTIONS = {
  restrictions: { battery: false, exactAlarms: false, autoRevoke: false },
};

const renderAndroidApp = (options) =>
  renderReadyApp({ platform: "android", ...options });

const createRestriction = (name) => ({
  restrictions: { ...NO_RESTRICTIONS.restrictions, [name]: true },
});

beforeEach(() => jest.useFakeTimers());

it.each([
  ["sendSms", {}, /Texts are blocked. No one can be alerted/],
  ["sendSms", WITH_EMAIL, /Texts are blocked. Only email will go/],
  ["location", {}, /Location isn't allowed/],
  ["notifications", {}, /Notifications are off/],
  ["receiveSms", WITH_REMOTE_SIREN, /The remote siren can't sound/],
])(
  "requests the denied permission %s from Home (%#)",
  async (name, options, expectedText) => {
    await renderAndroidApp({ ...options, permissions: { [name]: "denied" } });
    expect(getBanner()).toHaveTextContent(expectedText);

    await pressButton("Allow");

    expect(getBanner()).toHaveTextContent(READY_TEXT);
  },
);

it.each([
  {
    name: "smsPermission",
    cause: { permissions: { sendSms: "blocked" } },
    remedy: { permissions: { sendSms: "granted" } },
    expectedText: /Texts are blocked/,
    expectedSettings: "app",
  },
  {
    name: "locationService",
    cause: { isLocationServiceEnabled: false },
    remedy: { isLocationServiceEnabled: true },
    expectedText: /Location is off on this phone/,
    expectedSettings: "location",
  },
  {
    name: "powerButton",
    cause: { ...WITH_POWER_BUTTON, isPowerButtonStartRefused: true },
    remedy: { isPowerButtonStartRefused: false },
    expectedText: /Power button SOS has stopped/,
    expectedSettings: "battery",
  },
  {
    name: "battery",
    cause: { ...WITH_POWER_BUTTON, ...createRestriction("battery") },
    remedy: NO_RESTRICTIONS,
    expectedText: /Battery saving may pause Wayflare/,
    expectedSettings: "battery",
  },
  {
    name: "autoRevoke",
    cause: { ...WITH_REMOTE_SIREN, ...createRestriction("autoRevoke") },
    remedy: NO_RESTRICTIONS,
    expectedText: /Android pauses unused apps/,
    expectedSettings: "autoRevoke",
  },
  {
    name: "exactAlarms",
    cause: createRestriction("exactAlarms"),
    remedy: NO_RESTRICTIONS,
    expectedText: /Ready to alert 1 contact.*1 tip/,
    expectedSettings: "exactAlarms",
  },
  {
    name: "backgroundLocation",
    cause: {
      ...WITH_POWER_BUTTON,
      permissions: { backgroundLocation: "blocked" },
    },
    remedy: { permissions: { backgroundLocation: "granted" } },
    expectedText: /Ready to alert 1 contact.*1 tip/,
    expectedSettings: "app",
  },
])(
  "reports $name until it is changed in system settings",
  async ({ name, cause, remedy, expectedText, expectedSettings }) => {
    const app = await renderAndroidApp(cause);
    await advanceTime(TRIGGER_START_TIMEOUT_MS);
    expect(getBanner()).toHaveTextContent(expectedText);

    await openChecklist();
    await pressFixButton(name);
    expect(app.phone.getState().openedSettings).toEqual([expectedSettings]);
    await changeSystemSettings(app, remedy);
    await app.goBack();

    expect(getBanner()).toHaveTextContent(READY_TEXT);
    expect(getBanner()).not.toHaveTextContent(/tip/);
  },
);

it.each([
  [{}, /No SIM card. No one can be alerted/],
  [WITH_EMAIL, /No SIM card. Only email will go/],
])(
  "reports a missing SIM until one is inserted (%#)",
  async (options, expectedText) => {
    const app = await renderAndroidApp({ ...options, simCount: 0 });
    expect(getBanner()).toHaveTextContent(expectedText);

    await changeSystemSettings(app, { simCount: 1 });

    expect(getBanner()).toHaveTextContent(READY_TEXT);
  },
);

it("reports an SOS notification that the system hides, until it shows", async () => {
  const app = await renderAndroidApp();
  const isSosShown = jest
    .spyOn(app.services.notifications, "isSosShown")
    .mockResolvedValue(false);
  await changeSystemSettings(app, {});
  await advanceTime(TRIGGER_START_TIMEOUT_MS);
  expect(getBanner()).toHaveTextContent(/The SOS notification isn't showing/);

  isSosShown.mockRestore();
  await changeSystemSettings(app, {});

  expect(getBanner()).toHaveTextContent(READY_TEXT);
});

describe.each([
  {
    serviceName: "notifications",
    methodName: "showSos",
    phoneState: { sosNotification: null },
    warningText: /The SOS notification isn't showing/,
  },
  {
    serviceName: "powerButton",
    methodName: "setEnabled",
    phoneState: { isPowerButtonRunning: false },
    warningText: /Power button SOS has stopped/,
  },
])(
  "a cold start with $methodName pending",
  ({ serviceName, methodName, phoneState, warningText }) => {
    async function launchWithPendingTrigger() {
      const app = await renderAndroidApp(WITH_POWER_BUTTON);
      app.kill();
      app.phone.setState(phoneState);
      app.phone.launchApp();
      jest
        .spyOn(app.services[serviceName], methodName)
        .mockReturnValue(new Promise(() => {}));
      await app.launch();
    }

    it("shows no warning at first", async () => {
      await launchWithPendingTrigger();

      await advanceTime(1000);

      expect(getBanner()).toHaveTextContent(READY_TEXT);
    });

    it("warns after the timeout", async () => {
      await launchWithPendingTrigger();

      await advanceTime(TRIGGER_START_TIMEOUT_MS);

      expect(getBanner()).toHaveTextContent(warningText);
    });
  },
);

it("reports system settings that fail to open", async () => {
  const app = await renderAndroidApp({
    route: "Readiness",
    isLocationServiceEnabled: false,
  });
  const consoleError = jest
    .spyOn(console, "error")
    .mockImplementation(() => {});
  jest
    .spyOn(app.services.location, "openServiceSettings")
    .mockRejectedValue(new Error("No activity handles the intent."));

  await pressFixButton("locationService");
  consoleError.mockRestore();

  expect(screen.getByText(/^That didn't open/)).toBeOnTheScreen();
});

it("notices a permission that was removed in the background", async () => {
  const app = await renderReadyApp();

  await changeSystemSettings(app, { permissions: { location: "blocked" } });

  expect(getBanner()).toHaveTextContent(/Location isn't allowed/);
});

it.each([
  ["blocked", 1],
  ["undetermined", 0],
])(
  "explains restricted settings only after a refusal (%s)",
  async (sendSms, expectedCount) => {
    await renderAndroidApp({ route: "Readiness", permissions: { sendSms } });

    expect(screen.queryAllByText(/Allow restricted settings/)).toHaveLength(
      expectedCount,
    );
  },
);

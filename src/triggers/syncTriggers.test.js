import { selectAlerts, selectLatestAlert } from "~/alert/selectors";

import { CONTACTS } from "../../dev/sampleData";
import { createTestRuntime } from "../../dev/testing/createTestRuntime";

const HOUR_MS = 60 * 60 * 1000;
const ALL_TRIGGERS = { button: true, notification: true, power: true };
const BUTTON_ONLY = { button: true, notification: false, power: false };

const flushTasks = () => jest.advanceTimersByTimeAsync(0);
const getNotification = (app) => app.phone.getState().sosNotification;

async function startApp(options) {
  const app = await createTestRuntime({
    contacts: [CONTACTS.smsOnly],
    ...options,
  });
  await flushTasks();
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe("SOS notification", () => {
  it("is posted at launch with its action", async () => {
    const app = await startApp();

    expect(getNotification(app)).toMatchObject({
      body: "An SOS goes to your emergency contact.",
      actionLabel: "Send SOS",
    });
    expect(app.stores.device.getState().isSosNotificationShown).toBe(true);
  });

  it("asks for a contact, without an action, when there is none", async () => {
    const app = await startApp({ contacts: [] });

    expect(getNotification(app)).toMatchObject({
      title: "Add your first emergency contact",
      actionLabel: null,
    });
  });

  it("follows the contact count", async () => {
    const app = await startApp({ contacts: [] });

    app.stores.contacts.setState({
      contacts: [CONTACTS.smsOnly, CONTACTS.emailOnly],
    });
    await flushTasks();

    expect(getNotification(app).body).toBe(
      "An SOS goes to your 2 emergency contacts.",
    );
  });

  it("follows the language", async () => {
    const app = await startApp();

    app.stores.settings.setState({ language: "fr" });
    await flushTasks();

    expect(getNotification(app).actionLabel).toBe("Envoyer un SOS");
  });

  it("is not reposted by a foreground, a wake-up or an unrelated setting", async () => {
    const app = await startApp();
    const { id } = getNotification(app);

    app.phone.setState({ isForeground: false });
    app.phone.setState({ isForeground: true });
    app.stores.settings.setState({ countdownSec: 2 });
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(getNotification(app).id).toBe(id);
  });

  it("is posted once the permission is granted", async () => {
    const app = await startApp({
      permissions: { notifications: "undetermined" },
    });
    expect(getNotification(app)).toBeNull();

    await app.deviceMonitor.requestPermission("notifications");
    await flushTasks();

    expect(getNotification(app)).not.toBeNull();
  });

  it("returns at the periodic wake-up after a dismissal with the app closed", async () => {
    const app = await startApp();
    app.kill();
    app.phone.setState({ sosNotification: null });

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(getNotification(app)).not.toBeNull();
  });

  it("starts the countdown after the app was killed", async () => {
    const app = await startApp();
    app.kill();

    app.phone.tapSosAction();
    await flushTasks();

    expect(selectLatestAlert(app.stores.outbox.getState())).toMatchObject({
      trigger: "notification",
      sendingAt: null,
    });
  });

  it("works again after a cancelled alert", async () => {
    const app = await startApp({ isForeground: false });
    app.phone.tapSosAction();
    await flushTasks();
    app.phone.tapCancelAction();
    await flushTasks();

    app.phone.tapSosAction();
    await flushTasks();

    const alerts = selectAlerts(app.stores.outbox.getState());
    expect(alerts.map((alert) => alert.endReason)).toEqual([null, "cancelled"]);
  });

  it("works again while the previous alert is active", async () => {
    const app = await startApp({ isForeground: false });
    app.phone.tapSosAction();
    await jest.advanceTimersByTimeAsync(60_000);

    app.phone.tapSosAction();
    await flushTasks();

    expect(selectAlerts(app.stores.outbox.getState())).toHaveLength(2);
  });

  it("sends the alert when the phone locks during the countdown", async () => {
    const app = await startApp();
    app.phone.tapSosAction();
    await jest.advanceTimersByTimeAsync(1000);

    app.phone.setState({ isForeground: false });
    await jest.advanceTimersByTimeAsync(5000);

    expect(app.phone.getState().sentTexts).toHaveLength(1);
  });
});

describe("power button", () => {
  it("is off by default", async () => {
    const app = await startApp();

    expect(app.phone.getState().isPowerButtonRunning).toBe(false);
  });

  it("sends an alert after 5 presses", async () => {
    const app = await startApp({
      settings: { triggers: ALL_TRIGGERS },
      isForeground: false,
    });

    app.phone.pressPowerButton();
    await jest.advanceTimersByTimeAsync(6000);

    expect(app.phone.getState().sentTexts).toHaveLength(1);
  });

  it("is restarted at the periodic wake-up after the system stopped it", async () => {
    const app = await startApp({
      settings: { triggers: { ...BUTTON_ONLY, power: true } },
    });
    app.phone.setState({ isPowerButtonRunning: false });

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(app.phone.getState().isPowerButtonRunning).toBe(true);
  });

  it("is reported as not running when the restart is refused", async () => {
    const app = await startApp({ settings: { triggers: ALL_TRIGGERS } });
    app.phone.setState({
      isPowerButtonRunning: false,
      isPowerButtonStartRefused: true,
    });

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(app.stores.device.getState().isPowerButtonRunning).toBe(false);
  });

  it("does not keep the notification from being posted when its start rejects", async () => {
    const app = await startApp({ settings: { triggers: BUTTON_ONLY } });
    const error = new Error("Foreground service start not allowed");
    jest.spyOn(app.services.powerButton, "setEnabled").mockRejectedValue(error);
    jest.spyOn(console, "error").mockImplementation();

    app.stores.settings.setState({ triggers: ALL_TRIGGERS });
    await flushTasks();

    expect(console.error).toHaveBeenCalledWith(error);
    expect(app.stores.device.getState()).toMatchObject({
      isSosNotificationShown: true,
      isPowerButtonRunning: false,
    });
  });
});

it("restores both triggers after a reboot", async () => {
  const app = await startApp({ settings: { triggers: ALL_TRIGGERS } });

  app.phone.reboot();
  await flushTasks();

  expect(app.phone.getState()).toMatchObject({
    sosNotification: { actionLabel: "Send SOS" },
    isPowerButtonRunning: true,
  });
});

it("stops all background work when only the SOS button is on", async () => {
  const app = await startApp({ settings: { triggers: ALL_TRIGGERS } });

  app.stores.settings.setState({ triggers: BUTTON_ONLY });
  await flushTasks();

  expect(app.phone.getState()).toMatchObject({
    sosNotification: null,
    isPowerButtonRunning: false,
    isPeriodicWakeUpEnabled: false,
  });
});

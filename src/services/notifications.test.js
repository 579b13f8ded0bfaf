import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import { notifications, subscribeToSosAction } from "./notifications";

jest.mock("expo", () => ({ requireNativeModule: () => ({}) }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONTENT = { title: "Wayflare", body: "Ready", actionLabel: "SOS" };
const PRESENTED_SOS = [{ request: { identifier: "sos" } }];

function createResponse(date, actionIdentifier = "startAlert") {
  return { actionIdentifier, notification: { date } };
}

function emitResponse(response) {
  const [listener] =
    Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return listener(response);
}

function getScheduledRequest() {
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

function getCommandIds(runCommand) {
  return runCommand.mock.calls.map(([command]) => command.id);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: 5000 });
  Notifications.getPresentedNotificationsAsync.mockResolvedValue(PRESENTED_SOS);
});

afterEach(() => jest.useRealTimers());

describe("subscribeToSosAction", () => {
  it("gives each posting its own trigger id", async () => {
    const runCommand = jest.fn();
    subscribeToSosAction(runCommand);

    await emitResponse(createResponse(1000));
    await emitResponse(createResponse(2000));

    expect(getCommandIds(runCommand)).toEqual([
      "notification-1000",
      "notification-2000",
    ]);
  });

  it("ignores a tap on the notification's body", async () => {
    const runCommand = jest.fn();
    subscribeToSosAction(runCommand);

    await emitResponse(
      createResponse(1000, "expo.modules.notifications.actions.DEFAULT"),
    );

    expect(runCommand).not.toHaveBeenCalled();
  });

  it("reads the response of a cold start only once", () => {
    const runCommand = jest.fn();
    const { getLastNotificationResponse, clearLastNotificationResponse } =
      Notifications;
    getLastNotificationResponse.mockReturnValue(createResponse(1000));
    clearLastNotificationResponse.mockImplementation(() =>
      getLastNotificationResponse.mockReturnValue(null),
    );

    subscribeToSosAction(runCommand);
    subscribeToSosAction(runCommand);

    expect(getCommandIds(runCommand)).toEqual(["notification-1000"]);
  });

  it.each([
    ["sos", false],
    ["checkIn", true],
  ])("lists %s in the foreground, with banner %s", async (id, expected) => {
    subscribeToSosAction(jest.fn());
    const [{ handleNotification }] =
      Notifications.setNotificationHandler.mock.lastCall;

    await expect(
      handleNotification({ request: { identifier: id } }),
    ).resolves.toMatchObject({
      shouldShowList: true,
      shouldShowBanner: expected,
    });
  });

  if (Platform.OS === "android") {
    it("gives one tap the same id in the task and the listener", async () => {
      const runCommand = jest.fn();
      subscribeToSosAction(runCommand);
      const [, runTask] = defineTask.mock.lastCall;

      await runTask({ data: createResponse(1000) });
      await emitResponse(createResponse(1000));

      expect(getCommandIds(runCommand)).toEqual([
        "notification-1000",
        "notification-1000",
      ]);
    });

    it("keeps the task pending while the command runs", async () => {
      const onFinish = jest.fn();
      subscribeToSosAction(() => new Promise(() => {}));
      const [, runTask] = defineTask.mock.lastCall;

      runTask({ data: createResponse(1000) }).then(onFinish);
      await jest.runAllTimersAsync();

      expect(onFinish).not.toHaveBeenCalled();
    });
  }
});

describe("showSos", () => {
  it("opens the app from the action only on iOS", async () => {
    await notifications.showSos(CONTENT);

    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
      getScheduledRequest().content.categoryIdentifier,
      [
        {
          identifier: "startAlert",
          buttonTitle: "SOS",
          options: { opensAppToForeground: Platform.OS === "ios" },
        },
      ],
    );
  });

  it("omits the action for a null label", async () => {
    await notifications.showSos({ ...CONTENT, actionLabel: null });

    expect(getScheduledRequest().content.categoryIdentifier).toBeUndefined();
  });

  it("resolves once the system has presented the notification", async () => {
    Notifications.getPresentedNotificationsAsync
      .mockResolvedValueOnce([])
      .mockResolvedValueOnce([]);

    const isShown = notifications
      .showSos(CONTENT)
      .then(notifications.isSosShown);
    await jest.runAllTimersAsync();

    await expect(isShown).resolves.toBe(true);
  });

  it("resolves when the system never presents the notification", async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([]);

    const isShown = notifications
      .showSos(CONTENT)
      .then(notifications.isSosShown);
    await jest.runAllTimersAsync();

    await expect(isShown).resolves.toBe(false);
  });
});

describe("scheduleReminder", () => {
  it.each([
    [65_000, { channelId: "reminder", type: "date", date: 65_000 }],
    [5900, { channelId: "reminder" }],
    [4000, { channelId: "reminder" }],
  ])("at 5000 ms, schedules atMs %d as %j", async (atMs, expectedTrigger) => {
    await notifications.scheduleReminder({
      id: "checkIn",
      atMs,
      title: "Check in",
      body: "2 min left",
    });

    expect(getScheduledRequest().trigger).toEqual(expectedTrigger);
  });
});

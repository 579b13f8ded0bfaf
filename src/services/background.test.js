import * as Notifications from "expo-notifications";
import { AppRegistry, Platform } from "react-native";

import { background } from "./background";
import { wayflareAndroid } from "./wayflareAndroid";

jest.mock("expo", () => ({
  requireNativeModule: () => ({ setStatus: jest.fn(), clearStatus: jest.fn() }),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-notifications", () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const STATUS = {
  title: "Sending",
  body: "1 of 2 sent",
  cancelAction: null,
  countdownEndsAtMs: null,
};

function registerHeadlessTask(handler) {
  const register = jest
    .spyOn(AppRegistry, "registerHeadlessTask")
    .mockImplementation(() => {});
  background.setCommandHandler(handler);
  const [, getTask] = register.mock.lastCall;
  return getTask();
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it("passes a tap on the SOS action to the handler", () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: "startAlert",
    notification: { date: 1000 },
  });

  background.setCommandHandler(handler);

  expect(handler.mock.calls).toEqual([
    [{ type: "trigger", id: "notification-1000", source: "notification" }],
  ]);
});

if (Platform.OS === "android") {
  it("passes a native command to the handler", async () => {
    const handler = jest.fn();

    await registerHeadlessTask(handler)({ type: "cancel", alertId: "a" });

    expect(handler).toHaveBeenCalledWith({ type: "cancel", alertId: "a" });
  });

  it("finishes the task when the handler rejects", async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    const runTask = registerHeadlessTask(() => Promise.reject(new Error("x")));

    await expect(runTask({ type: "wake" })).resolves.toBeUndefined();
  });

  it("keeps the task pending until the status is cleared", async () => {
    const onFinish = jest.fn();
    await background.setStatus(STATUS);

    registerHeadlessTask(jest.fn())({ type: "wake" }).then(onFinish);
    await jest.runAllTimersAsync();
    expect(onFinish).not.toHaveBeenCalled();

    await background.setStatus(null);
    await jest.runAllTimersAsync();
    expect(onFinish).toHaveBeenCalledTimes(1);
  });

  it("clears the native status for null", async () => {
    await background.setStatus(null);

    expect(wayflareAndroid.clearStatus).toHaveBeenCalledTimes(1);
  });
} else {
  it("is unavailable", () => {
    expect(background.isAvailable).toBe(false);
  });
}

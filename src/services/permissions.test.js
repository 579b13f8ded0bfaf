import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { permissions } from "./permissions";
import { wayflareAndroid } from "./wayflareAndroid";

jest.mock("expo", () => ({
  requireNativeModule: () => ({
    hasReceiveSmsPermissionInManifest: false,
    getPermission: jest.fn(),
    requestPermission: jest.fn(),
  }),
}));
jest.mock("expo-camera", () => ({ Camera: {} }));
jest.mock("expo-contacts", () => ({}));
jest.mock("expo-linking", () => ({}));
jest.mock("expo-location", () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({ getPermissionsAsync: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

it.each([
  ["granted", true, "granted"],
  ["undetermined", true, "undetermined"],
  ["denied", true, "denied"],
  ["denied", false, "blocked"],
])(
  "maps status %s with canAskAgain %s to %s",
  async (status, canAskAgain, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      status,
      canAskAgain,
    });

    await expect(permissions.getStatus("notifications")).resolves.toBe(
      expected,
    );
  },
);

it("reports receiveSms as unavailable in a build without it", async () => {
  await expect(permissions.request("receiveSms")).resolves.toBe("unavailable");
});

if (Platform.OS === "android") {
  it("requests SEND_SMS through the native module", async () => {
    wayflareAndroid.requestPermission.mockResolvedValue({ status: "granted" });

    await expect(permissions.request("sendSms")).resolves.toBe("granted");

    expect(wayflareAndroid.requestPermission).toHaveBeenCalledWith(
      "android.permission.SEND_SMS",
    );
  });

  it("reports notifications as undetermined on Android 13 before the first request", async () => {
    let status;
    jest.isolateModules(() => {
      jest
        .spyOn(require("react-native").Platform, "Version", "get")
        .mockReturnValue(33);
      require("expo-notifications").getPermissionsAsync.mockResolvedValue({
        status: "denied",
        canAskAgain: true,
      });
      require("./wayflareAndroid").wayflareAndroid.getPermission.mockResolvedValue(
        { status: "undetermined", canAskAgain: true },
      );

      status = require("./permissions").permissions.getStatus("notifications");
    });

    await expect(status).resolves.toBe("undetermined");
  });

  it("does not request background location when location is refused", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({
      status: "denied",
      canAskAgain: true,
    });

    await expect(permissions.request("backgroundLocation")).resolves.toBe(
      "denied",
    );

    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });
} else {
  it.each(["sendSms", "backgroundLocation"])(
    "reports %s as unavailable",
    async (name) => {
      await expect(permissions.getStatus(name)).resolves.toBe("unavailable");
    },
  );
}

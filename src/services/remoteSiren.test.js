import { Platform } from "react-native";

import { remoteSiren } from "./remoteSiren";
import { wayflareAndroid } from "./wayflareAndroid";

jest.mock("expo", () => ({
  requireNativeModule: () => ({
    hasReceiveSmsPermissionInManifest: true,
    getIncomingAlert: jest.fn(async () => null),
  }),
}));

it("is available only on Android", () => {
  expect(remoteSiren.isAvailable).toBe(Platform.OS === "android");
});

it("returns null when no alert is stored", async () => {
  await expect(remoteSiren.getIncomingAlert()).resolves.toBeNull();
});

if (Platform.OS === "android") {
  it("converts the time of an incoming alert to ISO 8601", async () => {
    const alert = { senderName: null, senderPhone: null, text: "#SOSSIREN#" };
    wayflareAndroid.getIncomingAlert.mockResolvedValueOnce({
      ...alert,
      receivedAtMs: 1000,
    });

    await expect(remoteSiren.getIncomingAlert()).resolves.toEqual({
      ...alert,
      receivedAt: "1970-01-01T00:00:01.000Z",
    });
  });
}

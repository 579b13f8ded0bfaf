import { canOpenURL, openURL } from "expo-linking";
import { Platform } from "react-native";

import { telephony } from "./telephony";

jest.mock("expo", () => ({ requireNativeModule: () => ({}) }));
jest.mock("expo-linking", () => ({
  canOpenURL: jest.fn(),
  openURL: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it.each([
  ["112", "tel:112"],
  ["+33 6 12 34 56 78", "tel:%2B33612345678"],
  ["#7119", "tel:%237119"],
])("dials %s as %s", async (number, expectedUrl) => {
  await expect(telephony.dial(number)).resolves.toBe(true);

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

it("returns false on a device that cannot call", async () => {
  openURL.mockRejectedValue(new Error("no handler"));
  canOpenURL.mockResolvedValue(false);

  await expect(telephony.dial("112")).resolves.toBe(false);
});

if (Platform.OS === "ios") {
  it("returns true when the user declines the call confirmation", async () => {
    openURL.mockRejectedValue(new Error("Unable to open URL"));
    canOpenURL.mockResolvedValue(true);

    await expect(telephony.dial("112")).resolves.toBe(true);
  });

  it("reports nothing about the SIM", async () => {
    await expect(telephony.getStatus()).resolves.toEqual({
      networkCountryCode: null,
      simCountryCode: null,
      hasSim: null,
    });
  });
}

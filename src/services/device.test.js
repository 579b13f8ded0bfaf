import { getBatteryLevelAsync } from "expo-battery";
import { getLocales } from "expo-localization";

import { device } from "./device";

jest.mock("expo-battery", () => ({ getBatteryLevelAsync: jest.fn() }));
jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));

it.each([
  [0.644, 64],
  [0, 0],
  [-1, null],
])("reports battery level %d as %p", async (level, expectedPercent) => {
  getBatteryLevelAsync.mockResolvedValue(level);

  expect(await device.getBatteryPercent()).toBe(expectedPercent);
});

it.each([
  ["MX", "MX"],
  ["419", null],
  [null, null],
])("reports locale region %p as %p", (regionCode, expectedCode) => {
  getLocales.mockReturnValue([{ languageCode: "es", regionCode }]);

  expect(device.getLocales()).toEqual([
    { languageCode: "es", regionCode: expectedCode },
  ]);
});

import { getBatteryLevelAsync } from "expo-battery";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";

// A locale's region may also be a UN M49 area, such as 419 for Latin America.
const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;

export const device = {
  appVersion: Constants.expoConfig.version,
  createUuid: randomUUID,

  getLocales: () =>
    getLocales().map(({ languageCode, regionCode }) => ({
      languageCode,
      regionCode: COUNTRY_CODE_PATTERN.test(regionCode) ? regionCode : null,
    })),

  async getBatteryPercent() {
    const level = await getBatteryLevelAsync();
    // The level is -1 when the device does not report it.
    return level < 0 ? null : Math.round(level * 100);
  },
};

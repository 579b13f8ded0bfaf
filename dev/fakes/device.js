import { createUuid } from "./phone/createUuid";

export function createFakeDevice(phone) {
  return {
    appVersion: "1.0.0",
    createUuid,
    getLocales: () => phone.getState().locales,
    getBatteryPercent: () => phone.getState().batteryPercent,
  };
}

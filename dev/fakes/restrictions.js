import { INITIAL_STATE } from "./phone/initialState";

export function createFakeRestrictions(phone) {
  return {
    getStatus: () =>
      (phone.isAndroid() ? phone.getState() : INITIAL_STATE).restrictions,
    openSettings(name) {
      if (phone.isAndroid()) phone.addRecord("openedSettings", name);
    },
  };
}

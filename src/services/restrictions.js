import { isAndroid, wayflareAndroid } from "./wayflareAndroid";

const IOS_STATUS = { battery: false, exactAlarms: false, autoRevoke: false };

export const restrictions = {
  async getStatus() {
    return isAndroid ? wayflareAndroid.getRestrictions() : IOS_STATUS;
  },

  async openSettings(name) {
    await wayflareAndroid?.openRestrictionSettings(name);
  },
};

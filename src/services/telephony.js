import { canOpenURL, openURL } from "expo-linking";

import {
  isAndroid,
  subscribeToAndroidEvent,
  wayflareAndroid,
} from "./wayflareAndroid";

// iOS exposes neither the SIM nor the mobile network to apps.
const IOS_STATUS = {
  networkCountryCode: null,
  simCountryCode: null,
  hasSim: null,
};

export const telephony = {
  async getStatus() {
    return isAndroid ? wayflareAndroid.getTelephonyStatus() : IOS_STATUS;
  },

  onServiceRestored: (listener) =>
    subscribeToAndroidEvent("onServiceRestored", () => listener()),

  async dial(number) {
    const url = `tel:${encodeURIComponent(number.replace(/\s/g, ""))}`;
    try {
      await openURL(url);
      return true;
    } catch {
      // iOS also rejects when the user declines its call confirmation.
      return !isAndroid && canOpenURL(url);
    }
  },
};

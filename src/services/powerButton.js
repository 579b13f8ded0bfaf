import { sendIntent } from "expo-linking";

import {
  isAndroid,
  subscribeToAndroidEvent,
  wayflareAndroid,
} from "./wayflareAndroid";

export const powerButton = {
  isAvailable: isAndroid,

  async setEnabled(isEnabled) {
    await wayflareAndroid?.setPowerButtonEnabled(isEnabled);
  },

  async isRunning() {
    return isAndroid && wayflareAndroid.isPowerButtonRunning();
  },

  async setPracticeMode(isEnabled) {
    await wayflareAndroid?.setPracticeMode(isEnabled);
  },

  onPracticePress: (listener) =>
    subscribeToAndroidEvent("onPracticePress", listener),

  async openSystemEmergencySettings() {
    // Android has no public intent for its Emergency SOS page, so this opens the top level.
    if (isAndroid) await sendIntent("android.settings.SETTINGS");
  },
};

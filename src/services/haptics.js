import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from "expo-haptics";

import { isAndroid, wayflareAndroid } from "./wayflareAndroid";

export const haptics = {
  vibrate(name) {
    if (isAndroid) {
      // expo-haptics sets no alarm usage, so Android may drop it while the phone is locked.
      wayflareAndroid.vibrate(name);
    } else if (name === "tick") {
      impactAsync(ImpactFeedbackStyle.Medium);
    } else {
      notificationAsync(NotificationFeedbackType.Warning);
    }
  },
};

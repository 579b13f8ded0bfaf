import { openSettings, sendIntent } from "expo-linking";
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
} from "expo-location";

import { lifecycle } from "./lifecycle";
import { waitForDelay } from "./waitForDelay";
import { isAndroid } from "./wayflareAndroid";

// Neither platform names the provider of a fused position, so its accuracy decides.
const MAX_GPS_ACCURACY_M = 50;
const SERVICE_START_DELAY_MS = 1500;

function createFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    source: coords.accuracy <= MAX_GPS_ACCURACY_M ? "gps" : "network",
    takenAt: new Date(timestamp).toISOString(),
  };
}

async function readFix(getPosition) {
  try {
    const { granted } = await getForegroundPermissionsAsync();
    const position = granted ? await getPosition() : null;
    // iOS marks invalid coordinates with a negative accuracy.
    return position?.coords.accuracy >= 0 ? createFix(position) : null;
  } catch (error) {
    // expo-location rejects when location is switched off or no position is found.
    console.warn("Reading the device position failed", error);
    return null;
  }
}

// A single request, unlike a watcher, does not stop when the activity pauses.
function getCurrentPosition() {
  return getCurrentPositionAsync({
    accuracy: Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
}

async function getCurrentPositionWithRetry() {
  try {
    return await getCurrentPosition();
  } catch (error) {
    if (!isAndroid || lifecycle.isForeground()) throw error;
    // A background trigger requests a fix before the alert service has gained location access.
    await waitForDelay(SERVICE_START_DELAY_MS);
    return getCurrentPosition();
  }
}

export const location = {
  getLastKnownFix: () => readFix(getLastKnownPositionAsync),

  requestFix(timeoutMs) {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), timeoutMs);
      readFix(getCurrentPositionWithRetry).then((fix) => {
        clearTimeout(timer);
        resolve(fix);
      });
    });
  },

  isServiceEnabled: () => hasServicesEnabledAsync(),

  openServiceSettings: () =>
    isAndroid
      ? sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : openSettings(),
};

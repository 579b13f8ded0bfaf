import { selectRunningCheckIn } from "~/checkIn/selectors";
import { assessReadiness } from "~/readiness/assessReadiness";

import { useAppStore } from "./useAppStore";
import { useNow } from "./useNow";
import { useRuntime } from "./useRuntime";

const REFRESH_INTERVAL_MS = 60_000;

/**
 * Returns the result of `assessReadiness`, or null until the phone's state has been read.
 * `assumesCheckIn` applies the check-in timer's requirements before one is running.
 */
export function useReadiness({ assumesCheckIn = false } = {}) {
  const { services } = useRuntime();
  const hasRunningCheckIn = useAppStore(
    "outbox",
    (state) => selectRunningCheckIn(state) !== null,
  );
  const state = {
    contacts: useAppStore("contacts").contacts,
    settings: useAppStore("settings"),
    account: useAppStore("account"),
    device: useAppStore("device"),
    storageStatus: useAppStore("storageStatus"),
    nowMs: useNow(REFRESH_INTERVAL_MS),
    usesCheckIn: assumesCheckIn || hasRunningCheckIn,
    capabilities: {
      canRunInBackground: services.background.isAvailable,
      hasPowerButton: services.powerButton.isAvailable,
      isSosPersistent: services.notifications.isSosPersistent,
    },
  };
  return state.device.isLoaded ? assessReadiness(state) : null;
}

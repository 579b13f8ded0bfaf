import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useAppStore } from "./useAppStore";
import { useRuntime } from "./useRuntime";

/**
 * Refreshes the location when the screen gains focus and, while it has focus, when the app
 * returns to the foreground or location access changes.
 */
export function useLocationRefreshOnFocus() {
  const { locator, services } = useRuntime();
  const isFocused = useIsFocused();
  const canLocate = useAppStore(
    "device",
    ({ permissions, isLocationServiceEnabled }) =>
      permissions.location === "granted" && isLocationServiceEnabled,
  );

  useEffect(() => {
    if (!isFocused) return undefined;
    locator.refreshLocation();
    return services.lifecycle.onChange((isForeground) => {
      if (isForeground) locator.refreshLocation();
    });
  }, [isFocused, canLocate, locator, services]);
}

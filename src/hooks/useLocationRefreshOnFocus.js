import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useAppStore } from "./useAppStore";
import { useRuntime } from "./useRuntime";

/** Refreshes the location when the screen gains focus, and when access changes while it has focus. */
export function useLocationRefreshOnFocus() {
  const { locator } = useRuntime();
  const isFocused = useIsFocused();
  const canLocate = useAppStore(
    "device",
    ({ permissions, isLocationServiceEnabled }) =>
      permissions.location === "granted" && isLocationServiceEnabled,
  );

  useEffect(() => {
    if (isFocused) locator.refreshLocation();
  }, [isFocused, canLocate, locator]);
}

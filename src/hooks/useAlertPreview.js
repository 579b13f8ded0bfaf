import { useEffect } from "react";

import { useAppStore } from "./useAppStore";
import { useNow } from "./useNow";
import { useRuntime } from "./useRuntime";

const REFRESH_INTERVAL_MS = 30_000;

/**
 * Returns `engine.previewAlert(options)`, and renders again when one of its inputs changes.
 *
 * @returns {{ text: string, partCount: number }}
 */
export function useAlertPreview(options) {
  const { engine, locator } = useRuntime();
  useAppStore("settings");
  useAppStore("location");
  useAppStore("device");
  useNow(REFRESH_INTERVAL_MS);
  useEffect(() => {
    locator.refreshLocation();
  }, [locator]);
  return engine.previewAlert(options);
}

import { useEffect } from "react";

import {
  detectCountry,
  isChosenCountryExpired,
  resolveCountry,
} from "~/location/resolveCountry";

import { useAppStore } from "./useAppStore";
import { useNow } from "./useNow";
import { useRuntime } from "./useRuntime";

const CLOCK_INTERVAL_MS = 15_000;

/**
 * Returns the result of `resolveCountry` as `currentCountry`, the time it holds for as `nowMs`,
 * and `chooseCountry(code)`, where a null `code` returns to automatic detection.
 */
export function useCurrentCountry() {
  const { stores } = useRuntime();
  const location = useAppStore("location");
  const device = useAppStore("device");
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const state = { location, device, nowMs };

  // Deleted, not only ignored: it would apply again on returning to the country it was chosen in.
  const isExpired = isChosenCountryExpired(state);
  useEffect(() => {
    if (isExpired) stores.location.setState({ chosenCountry: null });
  }, [isExpired, stores]);

  function chooseCountry(code) {
    const detectedCode = detectCountry(state)?.code ?? null;
    stores.location.setState({
      chosenCountry: code === null ? null : { code, detectedCode },
    });
  }

  return { currentCountry: resolveCountry(state), nowMs, chooseCountry };
}

import { useNow } from "./useNow";

const REFRESH_INTERVAL_MS = 200;

/** Returns the whole seconds left in the countdown of `alert`; 0 while it waits for a fix. */
export function useCountdownSeconds({
  countdownEndsAtMs,
  countdownDurationMs,
}) {
  const remainingMs = Math.min(
    countdownEndsAtMs - useNow(REFRESH_INTERVAL_MS),
    countdownDurationMs,
  );
  return Math.max(0, Math.ceil(remainingMs / 1000));
}

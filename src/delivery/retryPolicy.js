const RETRY_DELAYS_MS = [30_000, 2 * 60_000, 10 * 60_000];

export const MAX_RETRY_COUNT = RETRY_DELAYS_MS.length;
export const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);

/** Returns the delay after failure number `failureCount`, counted from 1. The last delay repeats. */
export function getRetryDelayMs(failureCount) {
  return RETRY_DELAYS_MS[Math.min(failureCount, MAX_RETRY_COUNT) - 1];
}

import { logError } from "~/runtime/logError";
import { waitAtMost } from "~/runtime/waitAtMost";

import { countryFromFix } from "./countryFromFix";
import { isFreshFix } from "./selectUsableFix";

// Longer than an alert waits, so that a slow fix can still be sent as a follow-up.
const FIX_TIMEOUT_MS = 30_000;

export function createLocator({ services, stores, api, deviceMonitor }) {
  let pendingRequestCount = 0;
  // Incremented to discard the results of the requests in progress.
  let generation = 0;

  const createFixChanges = (fix) => ({
    fix: { ...fix, countryCode: countryFromFix(fix) },
  });

  /** Applies the changes to the location store that `request` resolves to, if any. */
  async function storeResult(request) {
    const initialGeneration = generation;
    const changes = await request();
    if (changes && generation === initialGeneration)
      stores.location.setState(changes);
  }

  async function readLastKnownFix() {
    const fix = await services.location.getLastKnownFix();
    const storedFix = stores.location.getState().fix;
    if (fix && (!storedFix || fix.takenAt > storedFix.takenAt))
      return createFixChanges(fix);
  }

  async function requestNewFix() {
    const fix = await services.location.requestFix(FIX_TIMEOUT_MS);
    if (!fix) return;
    // GPS time is ahead of a phone whose clock was set by hand.
    const takenAtMs = Math.min(Date.parse(fix.takenAt), Date.now());
    return createFixChanges({
      ...fix,
      takenAt: new Date(takenAtMs).toISOString(),
    });
  }

  async function requestIpFix() {
    if (isFreshFix(stores.location.getState().fix, Date.now())) return;
    try {
      const ipLocation = await api.getIpLocation();
      const takenAt = new Date().toISOString();
      return { ipFix: { ...ipLocation, source: "ip", takenAt } };
    } catch {
      // Expected offline and for an unknown address; the other location sources still apply.
    }
  }

  function countPendingRequests(change) {
    pendingRequestCount += change;
    stores.device.setState({ isLocating: pendingRequestCount > 0 });
  }

  return {
    /** Updates the location store. Never prompts or rejects, and does not wait for the IP lookup. */
    async refreshLocation() {
      countPendingRequests(1);
      storeResult(requestIpFix);
      // The network country decides whether a cached fix is usable, so it is read with the fix.
      const requests = [
        storeResult(readLastKnownFix),
        storeResult(requestNewFix),
        deviceMonitor.refreshTelephony(),
      ];
      await waitAtMost(
        Promise.all(requests.map((request) => request.catch(logError))),
        FIX_TIMEOUT_MS,
      );
      countPendingRequests(-1);
    },

    discardPendingRequests() {
      generation += 1;
    },
  };
}

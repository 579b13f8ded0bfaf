import { logError } from "~/runtime/logError";
import { waitAtMost } from "~/runtime/waitAtMost";

import { countryFromFix } from "./countryFromFix";
import { isFreshFix } from "./selectUsableFix";

// Longer than an alert waits, so that a slow fix can still be sent as a follow-up.
const FIX_TIMEOUT_MS = 30_000;

export function createLocator({ services, stores, api, deviceMonitor }) {
  let pendingRequestCount = 0;

  function storeFix(fix) {
    stores.location.setState({
      fix: { ...fix, countryCode: countryFromFix(fix) },
    });
  }

  async function readLastKnownFix() {
    const fix = await services.location.getLastKnownFix();
    const storedFix = stores.location.getState().fix;
    if (fix && (!storedFix || fix.takenAt > storedFix.takenAt)) storeFix(fix);
  }

  async function requestNewFix() {
    const fix = await services.location.requestFix(FIX_TIMEOUT_MS);
    if (fix) storeFix(fix);
  }

  async function requestIpFix() {
    if (isFreshFix(stores.location.getState().fix, Date.now())) return;
    try {
      const ipLocation = await api.getIpLocation();
      const takenAt = new Date().toISOString();
      stores.location.setState({
        ipFix: { ...ipLocation, source: "ip", takenAt },
      });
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
      requestIpFix();
      // The network country decides whether a cached fix is usable, so it is read with the fix.
      const requests = [
        readLastKnownFix(),
        requestNewFix(),
        deviceMonitor.refreshTelephony(),
      ];
      await waitAtMost(
        Promise.all(requests.map((request) => request.catch(logError))),
        FIX_TIMEOUT_MS,
      );
      countPendingRequests(-1);
    },
  };
}

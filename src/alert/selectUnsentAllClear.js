import { DELIVERY_LIFETIME_MS, isPending } from "~/delivery/delivery";

import { listUnsentAllClears } from "./allClears";
import { selectAlerts } from "./selectors";

// An all-clear that expires in the queue is still reported for one more day.
const MAX_ALERT_AGE_MS = 2 * DELIVERY_LIFETIME_MS;

/**
 * Describes the queued or failed all-clears of the latest real alert, or returns null.
 *
 * @returns {{ alertId: string, contactCount: number, hasFailure: boolean } | null}
 */
export function selectUnsentAllClear(outboxState, nowMs) {
  const alert = selectAlerts(outboxState).find(
    ({ testMode, sendingAt }) => !testMode && sendingAt !== null,
  );
  if (!alert || nowMs - Date.parse(alert.endedAt) > MAX_ALERT_AGE_MS)
    return null;
  const deliveries = listUnsentAllClears(alert).filter(
    (delivery) => isPending(delivery) || delivery.state === "failed",
  );
  if (deliveries.length === 0) return null;
  return {
    alertId: alert.id,
    contactCount: new Set(deliveries.map(({ contactId }) => contactId)).size,
    hasFailure: !deliveries.every(isPending),
  };
}

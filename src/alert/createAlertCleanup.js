import {
  DELIVERY_LIFETIME_MS,
  hasOpenOutcome,
  isPending,
} from "~/delivery/delivery";

import { countAlertedContacts, selectAlerts } from "./selectors";

const MAX_HISTORY_COUNT = 50;
// AsyncStorage holds 6 MB in total on Android. The size of a delivery is an upper estimate.
const MAX_HISTORY_BYTES = 4_000_000;
const DELIVERY_BYTES = 500;
const MAX_BYTES_PER_CHARACTER = 3;

const estimateBytes = ({ content, deliveries }) =>
  (content?.text.length ?? 0) * MAX_BYTES_PER_CHARACTER +
  deliveries.length * DELIVERY_BYTES;

const isRemovable = (alert) =>
  alert.endedAt !== null && !alert.deliveries.some(hasOpenOutcome);

/** Ends the alerts that have run their course, and bounds the history. */
export function createAlertCleanup({ stores, outbox }) {
  const listAlerts = () => selectAlerts(stores.outbox.getState());

  function endIfDone(alert, nowMs) {
    const expiresAtMs = Date.parse(alert.sendingAt) + DELIVERY_LIFETIME_MS;
    const endedAt = new Date(nowMs).toISOString();
    if (alert.testMode && !alert.deliveries.some(isPending)) {
      outbox.updateEntry(alert.id, { endedAt, endReason: "finished" });
      if (countAlertedContacts(alert).alertedCount > 0)
        stores.settings.setState({ lastTestAlertAt: alert.sendingAt });
    } else if (expiresAtMs <= nowMs) {
      outbox.updateEntry(alert.id, { endedAt, endReason: "expired" });
    }
    return { deadlineMs: expiresAtMs };
  }

  function trimHistory(alerts) {
    let totalBytes = 0;
    alerts.forEach((alert, index) => {
      totalBytes += estimateBytes(alert);
      const isOverLimit =
        index >= MAX_HISTORY_COUNT ||
        (index > 0 && totalBytes > MAX_HISTORY_BYTES);
      if (isOverLimit && isRemovable(alert)) outbox.removeEntry(alert.id);
    });
  }

  return {
    cleanUpAlerts(nowMs) {
      const alerts = listAlerts();
      trimHistory(alerts);
      return alerts
        .filter((alert) => alert.sendingAt !== null && alert.endedAt === null)
        .map((alert) => endIfDone(alert, nowMs));
    },

    /** Removes every alert that has ended and has nothing left to send or cancel. */
    clearHistory() {
      listAlerts()
        .filter(isRemovable)
        .forEach((alert) => outbox.removeEntry(alert.id));
    },
  };
}

import {
  DELIVERY_LIFETIME_MS,
  hasOpenOutcome,
  isPending,
} from "~/delivery/delivery";

import { countAlertedContacts, selectAlerts } from "./selectors";

const MAX_HISTORY_COUNT = 50;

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

  function removeAlerts(alerts) {
    alerts.filter(isRemovable).forEach((alert) => outbox.removeEntry(alert.id));
  }

  return {
    cleanUpAlerts(nowMs) {
      const alerts = listAlerts();
      removeAlerts(alerts.slice(MAX_HISTORY_COUNT));
      return alerts
        .filter((alert) => alert.sendingAt !== null && alert.endedAt === null)
        .map((alert) => endIfDone(alert, nowMs));
    },

    /** Removes every alert that has ended and has nothing left to send or cancel. */
    clearHistory: () => removeAlerts(listAlerts()),
  };
}

import { selectEntries } from "~/delivery/createOutbox";
import { hasLeftPhone, isPending } from "~/delivery/delivery";

/**
 * @typedef {object} Alert
 * @property {string} id
 * @property {"button" | "notification" | "power" | "checkIn" | "test"} trigger
 * @property {boolean} testMode
 * @property {string} startedAt
 * @property {string[] | null} contactIds The chosen recipients of a test; null for everyone.
 * @property {number} countdownDurationMs
 * @property {number} countdownEndsAtMs After this time the alert may still wait for a fix.
 * @property {string | null} sendingAt Null until the countdown has ended.
 * @property {string | null} endedAt
 * @property {"cancelled" | "stopped" | "safe" | "replaced" | "expired" | "finished" | null} endReason
 * @property {import("./captureContent").Content | null} content Captured when sending starts.
 * @property {{ count: number, totalCount: number, endsAtMs: number } | null} updates
 * @property {import("~/delivery/delivery").Delivery[]} deliveries
 */

/** Returns the history, newest first. Like every `select` function here, it takes the outbox state. */
export const selectAlerts = (outboxState) =>
  selectEntries(outboxState, "alert");

export const selectLatestAlert = (outboxState) =>
  selectAlerts(outboxState)[0] ?? null;

/** Returns the newest alert that has not ended. An earlier one stays active under a new countdown. */
export function selectActiveAlert(outboxState) {
  return (
    selectAlerts(outboxState).find((alert) => alert.endedAt === null) ?? null
  );
}

export const hasRealAlert = (outboxState) =>
  selectAlerts(outboxState).some(
    (alert) => alert.endedAt === null && !alert.testMode,
  );

export const isCountingDown = (alert) =>
  alert.sendingAt === null && alert.endedAt === null;

export const listFirstDeliveries = (alert) =>
  alert.deliveries.filter(({ kind }) => kind === "alert");

/** @returns {"countdown" | "sending" | "sent" | "partial" | "failed" | "cancelled"} */
export function getAlertState(alert) {
  if (alert.sendingAt === null)
    return alert.endedAt === null ? "countdown" : "cancelled";
  const deliveries = listFirstDeliveries(alert);
  if (deliveries.some(isPending)) return "sending";
  const wasWithdrawn = ["stopped", "safe", "replaced"].includes(
    alert.endReason,
  );
  if (wasWithdrawn && !deliveries.some(hasLeftPhone)) return "cancelled";
  if (!wasWithdrawn && deliveries.every(({ state }) => state === "failed"))
    return "failed";
  return deliveries.every(({ state }) => state === "sent") ? "sent" : "partial";
}

/** Counts the contacts of an alert, and those with at least one sent first message. */
export function countAlertedContacts(alert) {
  const deliveries = listFirstDeliveries(alert);
  const countContacts = (list) =>
    new Set(list.map(({ contactId }) => contactId)).size;
  return {
    contactCount: countContacts(deliveries),
    alertedCount: countContacts(
      deliveries.filter(({ state }) => state === "sent"),
    ),
  };
}

/** Counts the messages that Stop would cancel, location updates excluded. */
export function countUnsentMessages(alert) {
  return alert.deliveries.filter(
    (delivery) => delivery.kind !== "location" && isPending(delivery),
  ).length;
}

/** Returns the contacts that `alert` goes to, from the contacts store's list. */
export function listRecipients(contacts, { contactIds }) {
  return contactIds
    ? contacts.filter(({ id }) => contactIds.includes(id))
    : contacts;
}

/** Tells whether Retry applies. An ended or superseded alert is never sent again. */
export function canRetryDelivery(outboxState, alert, delivery) {
  if (delivery.state !== "failed" && delivery.state !== "unknown") return false;
  if (alert.endedAt === null) return true;
  const isSuperseded = selectAlerts(outboxState).some(
    (other) =>
      other.sequenceNumber > alert.sequenceNumber &&
      other.endReason !== "cancelled",
  );
  return (
    !isSuperseded &&
    (delivery.kind === "allClear" || alert.endReason === "finished")
  );
}

const MAX_UPDATE_COUNT = 12;

/**
 * "off": a test, an ended alert or a setting. "paused": 1 h or 12 updates have passed.
 *
 * @returns {"on" | "paused" | "off"}
 */
export function getLocationUpdateState(alert, settings, nowMs) {
  const isEnabled = settings.includeLocation && settings.sendLocationUpdates;
  if (!alert.updates || alert.endedAt !== null || !isEnabled) return "off";
  return nowMs < alert.updates.endsAtMs &&
    alert.updates.count < MAX_UPDATE_COUNT
    ? "on"
    : "paused";
}

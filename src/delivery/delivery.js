/**
 * One message to one destination. It keeps its own copy of the contact's details.
 *
 * @typedef {object} Delivery
 * @property {string} id
 * @property {"alert" | "scheduled" | "photo" | "fullText" | "location" | "allClear"} kind
 *   The last three are follow-ups, which wait for the first message to the same destination.
 * @property {"sms" | "email"} channel
 * @property {string | null} contactId
 * @property {string | null} contactName
 * @property {string | null} destination A phone number or email address; null for a photo.
 * @property {"queued" | "sending" | "sent" | "failed" | "cancelled" | "unknown"} state
 * @property {DeliveryError | null} error Why it is queued or failed.
 * @property {number} attempts
 * @property {number} nextAttemptAtMs 0 is due at once, whatever the clock says.
 * @property {number | null} expiresAtMs
 * @property {string} [sentAt]
 * @property {string} [deliveredAt] Set by an SMS delivery report.
 * @property {boolean} [mayHaveArrived] An attempt ended without a clear result.
 * @property {boolean} [isCancelRequested] Cancelled while its outcome was still open.
 * @property {boolean} [usesComposer] The user sends this SMS in Messages.
 * @property {boolean} [isConfirmed] The server has reported this email's final state.
 * @property {number} [chunkIndex] The current one of a full text's `chunkCount` numbered messages.
 * @property {string[]} [failedRecipients] The addresses that a photo did not reach.
 *
 * @typedef {"noService" | "noConfirmation" | "rejected" | "noSim" | "noPermission"
 *   | "composerCancelled" | "composerUnavailable" | "offline" | "serverUnavailable"
 *   | "signedOut" | "quotaExceeded" | "serverRefused" | "blocked" | "addressRejected"
 *   | "undeliverable" | "expired"} DeliveryError
 */

export const DELIVERY_LIFETIME_MS = 24 * 60 * 60_000;

const FOLLOW_UP_KINDS = ["fullText", "location", "allClear"];

/** @returns {Delivery} */
export function createDelivery({ id, nowMs, ...fields }) {
  return {
    id,
    state: "queued",
    error: null,
    attempts: 0,
    nextAttemptAtMs: 0,
    expiresAtMs: nowMs + DELIVERY_LIFETIME_MS,
    ...fields,
  };
}

/** Creates a delivery to the same destination, by the same means, as `firstDelivery`. */
export function createFollowUp(firstDelivery, fields) {
  const { channel, contactId, contactName, destination, usesComposer } =
    firstDelivery;
  return createDelivery({
    channel,
    contactId,
    contactName,
    destination,
    usesComposer,
    ...fields,
  });
}

export const isFollowUp = (delivery) => FOLLOW_UP_KINDS.includes(delivery.kind);

export const isPending = (delivery) =>
  delivery.state === "queued" || delivery.state === "sending";

export const isWaitingForSignal = (delivery) =>
  delivery.state === "queued" && delivery.error === "noService";

/** Tells whether the queue still has to send `delivery`, or to cancel it on the server. */
export const hasOpenOutcome = (delivery) =>
  isPending(delivery) || Boolean(delivery.isCancelRequested);

export const isDirectSms = (delivery) =>
  delivery.channel === "sms" && !delivery.usesComposer;

/** Returns the server's id of an email: the delivery's own, until a retry needs a new one. */
export const getMailId = (delivery) => delivery.mailId ?? delivery.id;

export function hasSameDestination(delivery, otherDelivery) {
  return (
    delivery.channel === otherDelivery.channel &&
    delivery.destination === otherDelivery.destination
  );
}

/** Tells whether the recipient got the message, or may have got it. */
export function hasLeftPhone(delivery) {
  return (
    delivery.state === "sent" ||
    delivery.state === "unknown" ||
    Boolean(delivery.mayHaveArrived)
  );
}

/** Tells whether the server holds, or may hold, this email without having reported its final state. */
export function isOpenOnServer(delivery) {
  return (
    delivery.channel === "email" &&
    !delivery.isConfirmed &&
    hasLeftPhone(delivery)
  );
}

/** Returns the delivery after a cancellation. An attempt in progress keeps its true outcome. */
export function cancelDelivery(delivery) {
  const state = delivery.state === "queued" ? "cancelled" : delivery.state;
  if (delivery.state === "sending" || isOpenOnServer(delivery)) {
    return delivery.isCancelRequested
      ? delivery
      : { ...delivery, state, isCancelRequested: true };
  }
  return state === delivery.state ? delivery : { ...delivery, state };
}

/** Returns the changes that end an attempt with `changes`, without requeueing a cancelled delivery. */
export function finishAttempt(delivery, changes) {
  if (!delivery.isCancelRequested) return changes;
  const state = changes.state === "queued" ? "cancelled" : changes.state;
  // An email's cancellation stays requested until the server has answered it.
  const isCancelRequested = isOpenOnServer({ ...delivery, ...changes });
  return { ...changes, state, isCancelRequested };
}

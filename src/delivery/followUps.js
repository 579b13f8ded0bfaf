import {
  cancelDelivery,
  createFollowUp,
  hasLeftPhone,
  hasOpenOutcome,
  hasSameDestination,
  isFollowUp,
} from "./delivery";

/**
 * Tells whether `delivery` may go: a follow-up is "waiting" while the outcome of the first
 * message to its destination is open, and "obsolete" if that message never left.
 *
 * @returns {"ready" | "waiting" | "obsolete"}
 */
export function getSendStatus(entry, delivery) {
  if (!isFollowUp(delivery)) return "ready";
  const firstDeliveries = entry.deliveries.filter(
    (other) => !isFollowUp(other) && hasSameDestination(other, delivery),
  );
  if (firstDeliveries.some(hasOpenOutcome)) return "waiting";
  const wasReached = (first) =>
    hasLeftPhone(first) ||
    (delivery.kind === "allClear" && first.wasAlertedBefore);
  return firstDeliveries.some(wasReached) ? "ready" : "obsolete";
}

/** Returns the first deliveries, one per destination, whose recipients an all-clear concerns. */
export function listAllClearRecipients(entry) {
  return entry.deliveries
    .filter((delivery) => !isFollowUp(delivery))
    .filter(
      (delivery) =>
        hasLeftPhone(delivery) ||
        delivery.state === "sending" ||
        delivery.wasAlertedBefore,
    )
    .filter(
      (delivery, index, all) =>
        all.findIndex((other) => hasSameDestination(other, delivery)) === index,
    );
}

/** Returns the entry's deliveries, cancelled, followed by an all-clear for each one that may have arrived. */
export function replaceWithAllClear(entry, { createId, nowMs }) {
  const allClears = listAllClearRecipients(entry).map((delivery) =>
    createFollowUp(delivery, { id: createId(), nowMs, kind: "allClear" }),
  );
  return [...entry.deliveries.map(cancelDelivery), ...allClears];
}

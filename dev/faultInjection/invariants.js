// Each invariant takes the result of runSequence, and returns the records that violate it.

const isDelivered = ({ recipients }) => recipients[0].state === "sent";

const isSameMessage = (first, second) =>
  first.alert.id === second.alert.id &&
  first.delivery.kind === second.delivery.kind &&
  first.delivery.destination === second.delivery.destination &&
  first.chunkIndex === second.chunkIndex;

function findMessagesAfterCancellation(trace) {
  if (trace.hasLostWrite) return [];
  return trace.withdrawals
    .filter(({ isAcknowledged }) => isAcknowledged)
    .flatMap(({ alertId, handOffCount, acceptedMailIds }) => [
      ...trace.handOffs
        .slice(handOffCount)
        .filter(
          ({ alert, delivery }) =>
            alert.id === alertId && delivery.kind !== "allClear",
        ),
      ...trace.mails.filter(
        (mail) =>
          mail.alertId === alertId &&
          !acceptedMailIds.includes(mail.id) &&
          !mail.subject.includes("safe"),
      ),
    ]);
}

function findFalseSentClaims({ sentClaims, handOffs }) {
  return [...sentClaims.values()].filter(
    ({ delivery, handOffCount, acceptedMailIds }) => {
      if (delivery.channel === "email")
        return !acceptedMailIds.includes(delivery.mailId ?? delivery.id);
      const acceptedChunks = handOffs
        .slice(0, handOffCount)
        .filter((other) => other.delivery.id === delivery.id)
        .filter(({ isAccepted }) => isAccepted)
        .map(({ chunkIndex }) => chunkIndex);
      return new Set(acceptedChunks).size < (delivery.chunkCount ?? 1);
    },
  );
}

/** Tells whether a newer real alert has started sending. */
function isSuperseded({ alerts }, alert) {
  const alertList = [...alerts.values()];
  return alertList
    .slice(alertList.findIndex(({ id }) => id === alert.id) + 1)
    .some((newer) => newer.sendingAt !== null && !newer.testMode);
}

const isWithdrawn = (trace, alert) =>
  trace.withdrawals.some(({ alertId }) => alertId === alert.id) ||
  isSuperseded(trace, alert);

// "cancelled" is final here; findDroppedMessages checks that it has a cause.
function findUnfinishedDeliveries({ storedAlerts }) {
  const isFinal = ({ state, error, usesComposer }) =>
    state === "sent" ||
    state === "cancelled" ||
    (state === "failed" && Boolean(error)) ||
    (state === "unknown" && usesComposer);
  return storedAlerts.flatMap((alert) =>
    alert.sendingAt === null && alert.endedAt === null
      ? [alert]
      : alert.deliveries.filter((delivery) => !isFinal(delivery)),
  );
}

function findDuplicates({ handOffs, mails, hasLostWrite }) {
  if (hasLostWrite) return [];
  const texts = handOffs.filter(({ delivery }) => delivery.kind !== "location");
  const deliveredMails = mails.filter(isDelivered);
  return [
    ...texts.filter((text, index) =>
      texts
        .slice(0, index)
        .some(
          (earlier) =>
            earlier.isAccepted &&
            earlier.isReported &&
            isSameMessage(earlier, text),
        ),
    ),
    // The idempotency key covers an unknown outcome, so an email is never duplicated.
    ...deliveredMails.filter((mail, index) =>
      deliveredMails
        .slice(0, index)
        .some(
          ({ alertId, subject, to }) =>
            alertId === mail.alertId &&
            subject === mail.subject &&
            to[0] === mail.to[0],
        ),
    ),
  ];
}

function findTestsWithKeyword({ handOffs, mails, alerts }) {
  const messages = [
    ...handOffs,
    ...mails.map(({ alertId, subject, body }) => ({
      alert: alerts.get(alertId),
      text: subject + body,
    })),
  ];
  return messages.filter(
    ({ alert, text }) =>
      (alert.trigger === "test" || alert.testMode) && /#SOSSIREN#/i.test(text),
  );
}

function findDroppedMessages(trace) {
  const wasReached = (alert, { destination }) =>
    alert.deliveries.some(
      (first) =>
        first.kind === "alert" &&
        first.destination === destination &&
        first.state === "sent",
    );
  function isDropped(alert, delivery) {
    if (delivery.state !== "cancelled" || isSuperseded(trace, alert))
      return false;
    if (delivery.kind === "allClear") return wasReached(alert, delivery);
    if (isWithdrawn(trace, alert)) return false;
    return delivery.kind === "alert" || wasReached(alert, delivery);
  }
  return trace.storedAlerts
    .filter((alert) => !alert.testMode)
    .flatMap((alert) =>
      alert.endedAt !== null && !isWithdrawn(trace, alert)
        ? [alert]
        : alert.deliveries.filter((delivery) => isDropped(alert, delivery)),
    );
}

export const INVARIANTS = {
  "a cancelled alert sends nothing": findMessagesAfterCancellation,
  '"sent" is shown only for what was accepted': findFalseSentClaims,
  "once faults end, every queued delivery ends sent or failed with a reason":
    findUnfinishedDeliveries,
  "a duplicate occurs only after an unknown outcome": findDuplicates,
  "a test never carries the keyword": findTestsWithKeyword,
  "a cancelled or test alert never drops a real alert's messages":
    findDroppedMessages,
};

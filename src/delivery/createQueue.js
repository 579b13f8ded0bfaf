import { createComposerSender } from "./createComposerSender";
import { createEmailSender } from "./createEmailSender";
import { createMailTracker } from "./createMailTracker";
import { createSmsSender } from "./createSmsSender";
import {
  DELIVERY_LIFETIME_MS,
  hasSameDestination,
  isDirectSms,
  isPending,
} from "./delivery";
import { getSendStatus } from "./followUps";
import { MAX_RETRY_DELAY_MS } from "./retryPolicy";

/**
 * The one queue for SMS, email, photo mail and follow-ups. It sends the deliveries
 * of every outbox entry, and asks `composer` for their text.
 */
export function createQueue(dependencies) {
  const { services, outbox } = dependencies;
  const smsSender = createSmsSender(dependencies);
  const mailTracker = createMailTracker(dependencies);

  /** Corrects the times that lie too far ahead because the clock was set back. */
  function rewindDeliveries(nowMs) {
    for (const { entry, delivery } of outbox.findDeliveries(isPending)) {
      const { attemptedAtMs, reportDeadlineMs, nextAttemptAtMs } = delivery;
      if (attemptedAtMs > nowMs) {
        outbox.updateDelivery(entry.id, delivery.id, {
          attemptedAtMs: nowMs,
          reportDeadlineMs: nowMs + reportDeadlineMs - attemptedAtMs,
        });
      }
      if (nextAttemptAtMs > nowMs + MAX_RETRY_DELAY_MS)
        outbox.updateDelivery(entry.id, delivery.id, { nextAttemptAtMs: 0 });
    }
  }

  function dropStaleDeliveries(nowMs) {
    return outbox
      .findDeliveries(({ state }) => state === "queued")
      .map(({ entry, delivery }) => {
        if (getSendStatus(entry, delivery) === "obsolete") {
          outbox.updateDelivery(entry.id, delivery.id, { state: "cancelled" });
        } else if (
          delivery.expiresAtMs !== null &&
          delivery.expiresAtMs <= nowMs
        ) {
          outbox.updateDelivery(entry.id, delivery.id, {
            state: "failed",
            error: "expired",
          });
        }
        return { deadlineMs: delivery.expiresAtMs };
      });
  }

  function resetDelivery(delivery, usesComposer) {
    const nowMs = Date.now();
    const common = {
      ...delivery,
      state: "queued",
      error: null,
      attempts: 0,
      nextAttemptAtMs: nowMs,
      expiresAtMs:
        delivery.expiresAtMs &&
        Math.max(delivery.expiresAtMs, nowMs + DELIVERY_LIFETIME_MS),
    };
    if (delivery.channel === "sms") {
      const mayHaveArrived =
        delivery.mayHaveArrived || delivery.state === "unknown";
      return {
        ...common,
        usesComposer,
        mayHaveArrived,
        simIndex: 0,
        waitingSimIndex: null,
        roundCount: 0,
        unknownCount: 0,
      };
    }
    // The server would answer a repeated id with the failure that it has already reported.
    return delivery.isConfirmed
      ? { ...common, isConfirmed: false, mailId: services.device.createUuid() }
      : common;
  }

  /** Queues again a full text that was dropped with its failed first message, once that one goes after all. */
  function restoreFullTexts() {
    // The composer carries the full text in the first message.
    const followsDirectSms = (delivery, entry) =>
      entry.deliveries.some(
        (first) =>
          first.kind === "alert" &&
          isDirectSms(first) &&
          hasSameDestination(first, delivery),
      );
    outbox
      .findDeliveries(
        (delivery, entry) =>
          delivery.kind === "fullText" &&
          delivery.state === "cancelled" &&
          entry.endedAt === null &&
          followsDirectSms(delivery, entry) &&
          getSendStatus(entry, delivery) !== "obsolete",
      )
      .forEach(({ entry, delivery }) =>
        outbox.updateDelivery(
          entry.id,
          delivery.id,
          resetDelivery(delivery, false),
        ),
      );
  }

  return {
    // Email starts before the composer opens, because iOS may then suspend the app.
    tasks: [
      rewindDeliveries,
      restoreFullTexts,
      dropStaleDeliveries,
      smsSender.sendDueMessages,
      createEmailSender(dependencies),
      createComposerSender(dependencies),
      mailTracker.trackMails,
    ],

    readSmsReports: smsSender.readReports,

    /** Retries at once whatever waits for mobile service or for the server. */
    handleConnectivityReturn() {
      smsSender.handleServiceRestored();
      mailTracker.resetDelays();
    },

    /** Queues again the emails that failed only because nobody was signed in, unless their entry has ended. */
    retrySignedOutEmails() {
      outbox
        .findDeliveries(
          (delivery, entry) =>
            delivery.state === "failed" &&
            delivery.error === "signedOut" &&
            !entry.endedAt,
        )
        .forEach(({ entry, delivery }) =>
          outbox.updateDelivery(entry.id, delivery.id, (current) =>
            resetDelivery(current),
          ),
        );
    },

    /** Queues a failed delivery again. */
    requeueDelivery(
      entryId,
      delivery,
      { usesComposer = !services.sms.canSendDirectly } = {},
    ) {
      outbox.updateDelivery(entryId, delivery.id, (current) =>
        resetDelivery(current, usesComposer),
      );
    },
  };
}

import { isSignedIn } from "~/account/isSignedIn";
import { logError } from "~/runtime/logError";

import { finishAttempt, getMailId, isPending } from "./delivery";
import { getSendStatus } from "./followUps";
import { getRetryDelayMs, MAX_RETRY_COUNT } from "./retryPolicy";

const ERROR_BY_STATUS = { 401: "signedOut", 429: "quotaExceeded" };

function getFailureChanges(delivery, { status }, isOnline) {
  if (status >= 400 && status < 500)
    return {
      state: "failed",
      error: ERROR_BY_STATUS[status] ?? "serverRefused",
    };
  // The request may have been accepted before the failure. Its id makes the retry idempotent.
  if (!isOnline)
    return { state: "queued", error: "offline", mayHaveArrived: true };
  const attempts = delivery.attempts + 1;
  // A check-in's email is worth scheduling for as long as its timer runs.
  const canRetry = attempts <= MAX_RETRY_COUNT || delivery.kind === "scheduled";
  return {
    state: canRetry ? "queued" : "failed",
    error: "serverUnavailable",
    mayHaveArrived: true,
    attempts,
    nextAttemptAtMs: Date.now() + getRetryDelayMs(attempts),
  };
}

/** Returns the task that hands emails and photo mails to the server, each in its own request. */
export function createEmailSender({
  services,
  stores,
  api,
  outbox,
  flush,
  composer,
  deviceMonitor,
  requestPass,
}) {
  // `{ kind, resumeAtMs }` by delivery id. If the process dies, an alarm resumes it at that time.
  const requestsInProgress = new Map();

  // Parallel uploads would share a weak connection, and time out together.
  const waitsForUpload = (delivery) =>
    delivery.kind === "photo" &&
    [...requestsInProgress.values()].some(({ kind }) => kind === "photo");

  async function postMail(entry, delivery, nowMs) {
    const mail = {
      id: getMailId(delivery),
      ...composer.composeMail(entry, delivery, nowMs),
    };
    try {
      await (delivery.kind === "photo"
        ? api.sendPhotoMail(mail)
        : api.sendMail(mail));
      return {
        state: "sent",
        error: null,
        attempts: delivery.attempts + 1,
        sentAt: new Date().toISOString(),
      };
    } catch (error) {
      // The cancellation was never stored here, so the alert is still active and its email is due.
      if (error.code === "mail_cancelled") {
        return {
          state: "queued",
          mailId: services.device.createUuid(),
          mayHaveArrived: false,
        };
      }
      await deviceMonitor.refreshConnectivity().catch(logError);
      return getFailureChanges(
        delivery,
        error,
        stores.device.getState().isOnline,
      );
    }
  }

  async function send(entry, delivery, nowMs) {
    requestsInProgress.set(delivery.id, { kind: delivery.kind, resumeAtMs: 0 });
    outbox.updateDelivery(entry.id, delivery.id, { state: "sending" });
    await flush();
    const current = outbox.getDelivery(entry.id, delivery.id);
    const changes =
      !current || current.isCancelRequested
        ? { state: "cancelled" }
        : await postMail(entry, delivery, nowMs);
    requestsInProgress.delete(delivery.id);
    outbox.updateDelivery(entry.id, delivery.id, (latest) =>
      finishAttempt(latest, changes),
    );
    // A photo that was deleted during its upload changes no state.
    requestPass();
  }

  function advanceDelivery({ entry, delivery }, nowMs) {
    const update = (changes) =>
      outbox.updateDelivery(entry.id, delivery.id, changes);
    const request = requestsInProgress.get(delivery.id);
    if (request) {
      if (request.resumeAtMs <= nowMs)
        request.resumeAtMs = nowMs + getRetryDelayMs(1);
      return { isBusy: true, deadlineMs: request.resumeAtMs };
    }
    if (delivery.state === "sending") {
      update(
        finishAttempt(delivery, { state: "queued", mayHaveArrived: true }),
      );
    } else if (!isSignedIn(stores.account.getState())) {
      update({ state: "failed", error: "signedOut" });
    } else if (!stores.device.getState().isOnline) {
      // Due at once on reconnection, whatever its retry delay was.
      if (delivery.error !== "offline")
        update({ error: "offline", nextAttemptAtMs: 0 });
      return { needsInternet: true };
    } else if (delivery.nextAttemptAtMs > nowMs) {
      return { deadlineMs: delivery.nextAttemptAtMs };
    } else if (
      getSendStatus(entry, delivery) === "ready" &&
      !waitsForUpload(delivery)
    ) {
      send(entry, delivery, nowMs);
    }
  }

  return function sendDueEmails(nowMs) {
    return outbox
      .findDeliveries(
        (delivery) => delivery.channel === "email" && isPending(delivery),
      )
      .map((match) => advanceDelivery(match, nowMs));
  };
}

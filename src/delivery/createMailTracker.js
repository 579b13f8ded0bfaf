import { isSignedIn } from "~/account/isSignedIn";

import { getMailId, isOpenOnServer, isPending } from "./delivery";
import { getRetryDelayMs } from "./retryPolicy";

const FIRST_POLL_DELAY_MS = 2000;
const MAX_POLL_DELAY_MS = 60_000;
const ERROR_BY_SERVER_CODE = {
  blocked: "blocked",
  rejected: "addressRejected",
  undeliverable: "undeliverable",
};

/** Returns the changes for a mail whose recipients are all final, or null while one is not. */
function getFinalChanges(delivery, { recipients }) {
  if (recipients.some(isPending)) return null;
  const confirmation = {
    isConfirmed: true,
    isCancelRequested: false,
    mayHaveArrived: false,
  };
  const failures = recipients.filter(({ state }) => state === "failed");
  if (failures.length > 0) {
    const error = ERROR_BY_SERVER_CODE[failures[0].errorCode];
    return {
      ...confirmation,
      state: "failed",
      error,
      failedRecipients: failures.map(({ email }) => email),
    };
  }
  if (recipients.some(({ state }) => state === "sent"))
    return { ...confirmation, state: "sent", error: null };
  return {
    ...confirmation,
    state: delivery.state === "failed" ? "failed" : "cancelled",
  };
}

/**
 * Follows emails after the server has accepted them: it cancels
 * those that the user withdrew, and polls the others while the app is in the foreground.
 */
export function createMailTracker({
  services,
  stores,
  api,
  outbox,
  requestPass,
}) {
  // By mail and operation: `{ requestCount, nextRequestAtMs }`; the latter is null during a request.
  const progressByKey = new Map();

  async function requestState(entry, delivery, key) {
    const mailId = getMailId(delivery);
    const requestCount = (progressByKey.get(key)?.requestCount ?? 0) + 1;
    progressByKey.set(key, { requestCount, nextRequestAtMs: null });
    let changes = null;
    let delayMs = Math.min(
      FIRST_POLL_DELAY_MS * 2 ** requestCount,
      MAX_POLL_DELAY_MS,
    );
    try {
      changes = getFinalChanges(
        delivery,
        await (delivery.isCancelRequested
          ? api.cancelMail(mailId)
          : api.getMail(mailId)),
      );
    } catch (error) {
      // The mail belongs to another account, or the server has erased its record.
      if (error.status === 404)
        changes = { isConfirmed: true, isCancelRequested: false };
      if (delivery.isCancelRequested) delayMs = getRetryDelayMs(1);
    }
    if (changes) {
      progressByKey.delete(key);
      outbox.updateDelivery(entry.id, delivery.id, changes);
    } else {
      progressByKey.set(key, {
        requestCount,
        nextRequestAtMs: Date.now() + delayMs,
      });
    }
    requestPass();
  }

  function trackDelivery({ entry, delivery }, nowMs) {
    const { isCancelRequested } = delivery;
    const key = `${getMailId(delivery)} ${isCancelRequested ? "cancel" : "poll"}`;
    if (!stores.device.getState().isOnline)
      return { needsInternet: isCancelRequested };
    if (!isCancelRequested && !services.lifecycle.isForeground()) return;

    const progress = progressByKey.get(key);
    if (progress?.nextRequestAtMs === null)
      return { isBusy: isCancelRequested };
    const firstRequestAtMs = isCancelRequested
      ? nowMs
      : (delivery.sendAtMs ?? Date.parse(delivery.sentAt)) +
        FIRST_POLL_DELAY_MS;
    const requestAtMs = progress?.nextRequestAtMs ?? firstRequestAtMs;
    if (requestAtMs > nowMs)
      return isCancelRequested
        ? { deadlineMs: requestAtMs }
        : { timerMs: requestAtMs };
    requestState(entry, delivery, key);
    return { isBusy: isCancelRequested };
  }

  // By then the server has sent or failed the mail, so further requests would only drain the battery.
  function dropExpiredCancellations(nowMs) {
    outbox
      .findDeliveries(
        ({ isCancelRequested, state, expiresAtMs }) =>
          isCancelRequested && state !== "sending" && expiresAtMs <= nowMs,
      )
      .forEach(({ entry, delivery }) =>
        outbox.updateDelivery(entry.id, delivery.id, {
          isCancelRequested: false,
          isConfirmed: true,
        }),
      );
  }

  const needsTracking = (delivery) =>
    isOpenOnServer(delivery) &&
    (delivery.isCancelRequested
      ? delivery.state !== "sending"
      : delivery.state === "sent");

  return {
    /** Makes the requests that are waiting for a retry due at once. */
    resetDelays() {
      progressByKey.forEach(
        ({ nextRequestAtMs }, key) =>
          nextRequestAtMs !== null && progressByKey.delete(key),
      );
    },

    trackMails(nowMs) {
      dropExpiredCancellations(nowMs);
      if (!isSignedIn(stores.account.getState())) return;
      return outbox
        .findDeliveries(needsTracking)
        .map((match) => trackDelivery(match, nowMs));
    },
  };
}

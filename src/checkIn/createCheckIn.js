import { captureContent } from "~/alert/captureContent";
import { listDestinations } from "~/alert/planDeliveries";
import { selectAlerts } from "~/alert/selectors";
import { isSignedIn } from "~/account/isSignedIn";
import {
  cancelDelivery,
  createDelivery,
  DELIVERY_LIFETIME_MS,
  hasLeftPhone,
  hasOpenOutcome,
  hasSameDestination,
} from "~/delivery/delivery";
import { replaceWithAllClear } from "~/delivery/followUps";

import { createReminderSync } from "./createReminderSync";
import {
  isRunning,
  MAX_CHECK_IN_DURATION_MS,
  MIN_CHECK_IN_DURATION_MS,
  SCHEDULED_MAIL_DELAY_MS,
  selectCheckIns,
  selectFailedAllClears,
  selectRunningCheckIn,
} from "./selectors";

/** The check-in timer. Its emails use the queue, and a missed deadline uses the alert engine. */
export function createCheckIn({
  services,
  stores,
  i18n,
  outbox,
  engine,
  queue,
}) {
  const createId = services.device.createUuid;
  const getRunningCheckIn = () =>
    selectRunningCheckIn(stores.outbox.getState());

  /** Returns the fields of a check-in that is due at `deadlineMs`, with a new email per email contact. */
  function planDeadline({ note, deliveries }, deadlineMs) {
    const nowMs = Date.now();
    const sendAtMs = deadlineMs + SCHEDULED_MAIL_DELAY_MS;
    const contacts = isSignedIn(stores.account.getState())
      ? stores.contacts.getState().contacts
      : [];
    const scheduledMails = contacts
      .flatMap(listDestinations)
      .filter(({ channel }) => channel === "email")
      .map((fields) =>
        createDelivery({
          id: createId(),
          nowMs,
          kind: "scheduled",
          sendAtMs,
          expiresAtMs: sendAtMs + DELIVERY_LIFETIME_MS,
          ...fields,
        }),
      );
    return {
      deadlineMs,
      content: captureContent({
        stores,
        i18n,
        nowMs,
        isMissedCheckIn: true,
        note,
      }),
      deliveries: [...deliveries, ...scheduledMails],
    };
  }

  function endCheckIn(checkIn, { sendsAllClear }) {
    const nowMs = Date.now();
    outbox.updateEntry(checkIn.id, {
      endedAt: new Date(nowMs).toISOString(),
      // An all-clear goes only if the server answers that its email has already gone.
      deliveries: sendsAllClear
        ? replaceWithAllClear(checkIn, { createId, nowMs })
        : checkIn.deliveries.map(cancelDelivery),
    });
  }

  function raiseAlert(checkIn, nowMs) {
    const result = engine.startAlert({
      trigger: "checkIn",
      note: checkIn.note,
      dueAtMs: checkIn.deadlineMs,
    });
    // "ignored" means that another countdown is running; the deadline stays due until that one ends.
    if (result === "ignored") return;
    const [alert] = selectAlerts(stores.outbox.getState());
    outbox.updateEntry(checkIn.id, {
      missedAt: new Date(nowMs).toISOString(),
      alertSequenceNumber: result === "started" ? alert.sequenceNumber : null,
    });
  }

  /** Returns the alert that the missed check-in raised and the real alerts after it, oldest first. */
  function listResultingAlerts({ alertSequenceNumber }) {
    if (alertSequenceNumber === null) return [];
    return selectAlerts(stores.outbox.getState())
      .filter(
        (alert) =>
          alert.sequenceNumber >= alertSequenceNumber && !alert.testMode,
      )
      .reverse();
  }

  /** Cancels each scheduled email that an extension or the phone's own email has made redundant. */
  function cancelRedundantMails(checkIn, alerts) {
    const ownEmails = alerts
      .flatMap((alert) => alert.deliveries)
      .filter(({ kind }) => kind === "alert");
    outbox.mapDeliveries(checkIn.id, (delivery) => {
      const isOutdated =
        delivery.sendAtMs < checkIn.deadlineMs + SCHEDULED_MAIL_DELAY_MS;
      const successors = [
        ...ownEmails,
        ...checkIn.deliveries.filter(
          ({ sendAtMs }) => sendAtMs > delivery.sendAtMs,
        ),
      ].filter((other) => hasSameDestination(other, delivery));
      const isReplaced = successors.some(({ state }) => state === "sent");
      const isUnneeded =
        isOutdated && (successors.length === 0 || !hasLeftPhone(delivery));
      return isReplaced || isUnneeded ? cancelDelivery(delivery) : delivery;
    });
  }

  function advanceCheckIn(checkIn, nowMs) {
    const alerts = listResultingAlerts(checkIn);
    const hasEndReason = (endReason) =>
      alerts.some((alert) => alert.endReason === endReason);
    const isCountdownCancelled =
      alerts[0]?.trigger === "checkIn" && alerts[0].endReason === "cancelled";
    const hasOpenWork = checkIn.deliveries.some(hasOpenOutcome);
    const isPastRetention =
      !isRunning(checkIn) &&
      nowMs > checkIn.deadlineMs + 2 * DELIVERY_LIFETIME_MS;

    if (
      isPastRetention ||
      (checkIn.endedAt !== null &&
        !hasOpenWork &&
        !checkIn.deliveries.some(hasLeftPhone))
    ) {
      outbox.removeEntry(checkIn.id);
    } else if (checkIn.endedAt !== null) {
      return;
    } else if (
      isCountdownCancelled ||
      hasEndReason("safe") ||
      hasEndReason("stopped")
    ) {
      endCheckIn(checkIn, {
        sendsAllClear: isCountdownCancelled || hasEndReason("safe"),
      });
    } else {
      cancelRedundantMails(checkIn, alerts);
      if (!isRunning(checkIn)) return;
      if (checkIn.deadlineMs > nowMs) return { deadlineMs: checkIn.deadlineMs };
      raiseAlert(checkIn, nowMs);
    }
  }

  function advanceCheckIns(nowMs) {
    return selectCheckIns(stores.outbox.getState()).map((checkIn) =>
      advanceCheckIn(checkIn, nowMs),
    );
  }

  return {
    tasks: [advanceCheckIns, createReminderSync({ services, stores, i18n })],

    /** Starts the timer, unless one is running. Throws if `durationMs` is outside 5 min to 24 h. */
    startCheckIn({ durationMs, note = "" }) {
      if (!(
        durationMs >= MIN_CHECK_IN_DURATION_MS &&
        durationMs <= MAX_CHECK_IN_DURATION_MS
      )) {
        throw new RangeError(
          `durationMs ${durationMs} is outside ${MIN_CHECK_IN_DURATION_MS} to ${MAX_CHECK_IN_DURATION_MS}`,
        );
      }
      if (getRunningCheckIn()) return;
      const nowMs = Date.now();
      const checkIn = {
        id: createId(),
        type: "checkIn",
        startedAt: new Date(nowMs).toISOString(),
        note: note.trim(),
        missedAt: null,
        alertSequenceNumber: null,
        endedAt: null,
        deliveries: [],
      };
      outbox.addEntry({
        ...checkIn,
        ...planDeadline(checkIn, nowMs + durationMs),
      });
    },

    /** Moves the deadline by `durationMs`, to at most 24 h from now. */
    extendCheckIn(durationMs) {
      const checkIn = getRunningCheckIn();
      if (!checkIn) return;
      const deadlineMs = Math.min(
        checkIn.deadlineMs + durationMs,
        Date.now() + MAX_CHECK_IN_DURATION_MS,
      );
      if (deadlineMs > checkIn.deadlineMs)
        outbox.updateEntry(checkIn.id, planDeadline(checkIn, deadlineMs));
    },

    /** The user checks in: ends the newest timer, also a missed one, with its countdown and its email. */
    completeCheckIn() {
      const [checkIn] = selectCheckIns(stores.outbox.getState());
      if (checkIn?.endedAt !== null) return;
      const [alert] = listResultingAlerts(checkIn);
      if (alert?.trigger === "checkIn") engine.cancelAlert(alert.id);
      endCheckIn(checkIn, { sendsAllClear: true });
    },

    retryAllClears() {
      const outboxState = stores.outbox.getState();
      const [checkIn] = selectCheckIns(outboxState);
      selectFailedAllClears(outboxState).forEach((delivery) =>
        queue.requeueDelivery(checkIn.id, delivery),
      );
    },
  };
}

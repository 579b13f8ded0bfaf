import { selectAlerts } from "~/alert/selectors";
import { parseAttemptId } from "~/delivery/smsOutcome";

import { SMS_OUTCOMES } from "../fakes/sms";

// The app may give up on a report after this time.
const MIN_REPORT_TIMEOUT_MS = 30_000;

/**
 * One SMS given to the radio or the composer, with its true outcome.
 *
 * @typedef {object} HandOff
 * @property {object} alert
 * @property {object} delivery
 * @property {number} chunkIndex
 * @property {string} text
 * @property {boolean} isAccepted The network accepted every part.
 * @property {boolean} isReported The app gets the outcome in time.
 */

/** Observes `app` and its phone across process deaths. The invariants read the result. */
export function recordTrace(app) {
  const { phone } = app;
  const trace = {
    /** The last version of every alert that a live process held, by id. */
    alerts: new Map(),
    /** @type {HandOff[]} */
    handOffs: [],
    /** `{ delivery, handOffCount, acceptedMailIds }` at the first time a delivery shows as sent. */
    sentClaims: new Map(),
    /** `{ alertId, handOffCount, acceptedMailIds, isAcknowledged }` for each Cancel, Stop and all-clear. */
    withdrawals: [],
    /** A process died while a write was failing. */
    hasLostWrite: false,
  };

  function recordOutbox(outboxState) {
    for (const alert of selectAlerts(outboxState)) {
      trace.alerts.set(alert.id, alert);
      for (const delivery of alert.deliveries) {
        const key = delivery.mailId ?? delivery.id;
        if (delivery.state !== "sent" || trace.sentClaims.has(key)) continue;
        trace.sentClaims.set(key, {
          delivery,
          handOffCount: trace.handOffs.length,
          acceptedMailIds: phone.api.getMails().map(({ id }) => id),
        });
      }
    }
  }

  function observeRuntime() {
    const { runtime } = app;
    runtime.stores.outbox.subscribe((outboxState) => {
      if (phone.isProcessRunning() && app.runtime === runtime)
        recordOutbox(outboxState);
    });
  }

  function recordHandOffs(isSource, fields) {
    for (const alert of selectAlerts(app.stores.outbox.getState())) {
      for (const delivery of alert.deliveries.filter(isSource))
        trace.handOffs.push({ alert, delivery, chunkIndex: 0, ...fields });
    }
  }

  function recordSmsAttempt({ attemptId, text, outcome }) {
    const { deliveryId, chunkIndex } = parseAttemptId(attemptId);
    recordHandOffs(({ id }) => id === deliveryId, {
      chunkIndex,
      text,
      isAccepted: SMS_OUTCOMES[outcome].reports.includes("sent"),
      isReported: phone.getState().smsReportDelayMs < MIN_REPORT_TIMEOUT_MS,
    });
  }

  function recordComposerCall({ text }) {
    recordHandOffs(
      ({ usesComposer, state }) => usesComposer && state === "sending",
      // A composer's result can be lost with the process, so it is never known to be reported.
      {
        text,
        isAccepted: phone.getState().composerResult === "sent",
        isReported: false,
      },
    );
  }

  phone.store.subscribe(({ smsAttempts, composerCalls }, previous) => {
    smsAttempts.slice(previous.smsAttempts.length).forEach(recordSmsAttempt);
    composerCalls
      .slice(previous.composerCalls.length)
      .forEach(recordComposerCall);
  });

  const { launchApp } = phone;
  phone.launchApp = () => {
    launchApp();
    observeRuntime();
  };
  observeRuntime();
  return trace;
}

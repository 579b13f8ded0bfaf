import { logError } from "~/runtime/logError";

import { finishAttempt, isDirectSms, isPending } from "./delivery";
import { getSendStatus } from "./followUps";
import { getBudgetTimeMs, listRecentUsage } from "./smsBudget";
import {
  createAttemptId,
  getReportChanges,
  parseAttemptId,
} from "./smsOutcome";
import { prepareSms } from "./smsText";

const PRIORITY_BY_KIND = { alert: 0, allClear: 1, location: 2, fullText: 3 };
const REPORT_TIMEOUT_MS = 30_000;
const REPORT_TIMEOUT_PER_PART_MS = 5000;
// Back-to-back messages overflow the radio's queue, but one slow message must not hold up the rest.
const PACING_TIMEOUT_MS = 1500;

/** Sends direct SMS one at a time, within Android's rate limit, and applies their reports. */
export function createSmsSender({
  services,
  stores,
  outbox,
  flush,
  composer,
  requestPass,
}) {
  let pendingReadCount = 0;
  let hasServiceReturned = false;

  const findPending = () =>
    outbox.findDeliveries(
      (delivery) => isDirectSms(delivery) && isPending(delivery),
    );

  function updateQueued(predicate, changes) {
    for (const { entry, delivery } of findPending()) {
      if (delivery.state === "queued" && predicate(delivery))
        outbox.updateDelivery(entry.id, delivery.id, changes);
    }
  }

  function retryWaitingMessages() {
    updateQueued(({ error }) => error === "noService", {
      nextAttemptAtMs: Date.now(),
      roundCount: 0,
    });
  }

  function applyReport(report) {
    const { deliveryId } = parseAttemptId(report.attemptId);
    const entry = outbox.findEntryByDeliveryId(deliveryId);
    const changes =
      entry &&
      getReportChanges(
        outbox.getDelivery(entry.id, deliveryId),
        report,
        Date.now(),
      );
    if (!changes) return;
    outbox.updateDelivery(entry.id, deliveryId, changes);

    if (report.outcome === "noPermission") {
      // Android refuses before it counts the parts.
      stores.engine.setState(({ smsUsage }) => ({
        smsUsage: smsUsage.slice(0, -1),
      }));
    }
    if (changes.error === "noService" && !hasServiceReturned) {
      // Android counts failed attempts against the limit, so one message probes for all.
      const { error, nextAttemptAtMs } = changes;
      updateQueued((other) => other.nextAttemptAtMs < nextAttemptAtMs, {
        error,
        nextAttemptAtMs,
      });
    } else if (changes.error === "noService" || changes.state === "sent") {
      retryWaitingMessages();
    }
  }

  async function readReports() {
    pendingReadCount += 1;
    const reports = (await services.sms.getReports().catch(logError)) ?? [];
    reports.forEach(applyReport);
    pendingReadCount -= 1;
    requestPass();
    // A report is deleted only once its effect is stored.
    if (reports.length > 0 && (await flush()))
      await services.sms.deleteReports(reports).catch(logError);
  }

  async function send(entry, delivery, { text, partCount }, nowMs) {
    const attemptId = createAttemptId(delivery, services.device.createUuid());
    hasServiceReturned = false;
    outbox.updateDelivery(entry.id, delivery.id, {
      state: "sending",
      attemptId,
      attempts: delivery.attempts + 1,
      attemptedAtMs: nowMs,
      reportDeadlineMs:
        nowMs + REPORT_TIMEOUT_MS + partCount * REPORT_TIMEOUT_PER_PART_MS,
    });
    stores.engine.setState(({ smsUsage }) => ({
      smsUsage: [
        ...listRecentUsage(smsUsage, nowMs),
        { atMs: nowMs, partCount },
      ],
    }));
    await flush();

    const current = outbox.getDelivery(entry.id, delivery.id);
    if (current?.state !== "sending") return;
    if (current.isCancelRequested) {
      outbox.updateDelivery(
        entry.id,
        delivery.id,
        finishAttempt(current, { state: "cancelled" }),
      );
      return;
    }
    try {
      await services.sms.send({
        attemptId,
        phone: delivery.destination,
        text,
        simIndex: delivery.simIndex ?? 0,
      });
    } catch (error) {
      logError(error);
      applyReport({ attemptId, outcome: "unknown", simCount: 0 });
    }
  }

  /** Starts the most urgent message that is due. Returns the time of the next opportunity. */
  function sendNext(queued, inProgress, nowMs) {
    const pacingTimeMs = Math.max(
      ...inProgress.map(
        ({ delivery }) => delivery.attemptedAtMs + PACING_TIMEOUT_MS,
      ),
    );
    if (pacingTimeMs > nowMs) return pacingTimeMs;

    const ready = queued.filter(
      ({ entry, delivery }) => getSendStatus(entry, delivery) === "ready",
    );
    const [next] = ready
      .filter(({ delivery }) => delivery.nextAttemptAtMs <= nowMs)
      .sort(
        (first, second) =>
          PRIORITY_BY_KIND[first.delivery.kind] -
          PRIORITY_BY_KIND[second.delivery.kind],
      );
    if (!next)
      return Math.min(...ready.map(({ delivery }) => delivery.nextAttemptAtMs));

    const message = prepareSms(
      composer.composeText(next.entry, next.delivery, nowMs),
    );
    const budgetTimeMs = getBudgetTimeMs(
      stores.engine.getState().smsUsage,
      message.partCount,
      nowMs,
    );
    if (budgetTimeMs <= nowMs) send(next.entry, next.delivery, message, nowMs);
    return budgetTimeMs;
  }

  return {
    readReports,

    handleServiceRestored() {
      hasServiceReturned = true;
      retryWaitingMessages();
    },

    sendDueMessages(nowMs) {
      const pending = findPending();
      if (pending.length === 0) return;
      // After a restart, the stored reports decide what is still to be sent.
      if (pendingReadCount > 0)
        return { isBusy: true, deadlineMs: nowMs + REPORT_TIMEOUT_MS };

      const inProgress = pending.filter(
        ({ delivery }) => delivery.state === "sending",
      );
      const timedOut = inProgress.find(
        ({ delivery }) => delivery.reportDeadlineMs <= nowMs,
      );
      if (timedOut) {
        applyReport({
          attemptId: timedOut.delivery.attemptId,
          outcome: "unknown",
          simCount: 0,
        });
        return { isBusy: true };
      }
      const queued = pending.filter(
        ({ delivery }) => delivery.state === "queued",
      );
      const sendTimeMs =
        queued.length > 0 ? sendNext(queued, inProgress, nowMs) : Infinity;
      const reportDeadlines = inProgress.map(
        ({ delivery }) => delivery.reportDeadlineMs,
      );
      return {
        isBusy: true,
        deadlineMs: Math.min(sendTimeMs, ...reportDeadlines),
      };
    },
  };
}

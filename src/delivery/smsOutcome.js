import { finishAttempt, isPending } from "./delivery";
import { getRetryDelayMs, MAX_RETRY_COUNT } from "./retryPolicy";

/** An attempt id names its delivery and chunk, so that a late report still finds them. */
export function createAttemptId(delivery, uniqueId) {
  return [delivery.id, delivery.chunkIndex ?? 0, uniqueId].join("_");
}

export function parseAttemptId(attemptId) {
  const [deliveryId, chunkIndex] = attemptId.split("_");
  return { deliveryId, chunkIndex: Number(chunkIndex) };
}

function getAcceptedChanges(delivery, nowMs) {
  const nextChunkIndex = (delivery.chunkIndex ?? 0) + 1;
  if (nextChunkIndex >= (delivery.chunkCount ?? 1)) {
    return {
      state: "sent",
      error: null,
      sentAt: new Date(nowMs).toISOString(),
    };
  }
  return {
    // A late report must not restart a full text that has failed or was cancelled.
    ...(isPending(delivery) && { state: "queued", error: null }),
    chunkIndex: nextChunkIndex,
    unknownCount: 0,
    nextAttemptAtMs: nowMs,
  };
}

function getFailureChanges(delivery, { outcome, simCount }, nowMs) {
  const { simIndex = 0, roundCount = 0 } = delivery;
  const unknownCount =
    (delivery.unknownCount ?? 0) + (outcome === "unknown" ? 1 : 0);
  // A data-only SIM fails while the other SIM has no service; the message waits for that other SIM.
  let waitingSimIndex = delivery.waitingSimIndex ?? null;
  if (outcome === "noService") waitingSimIndex = simIndex;
  else if (waitingSimIndex === simIndex) waitingSimIndex = null;

  const counters = {
    unknownCount,
    waitingSimIndex,
    mayHaveArrived: delivery.mayHaveArrived || outcome === "unknown",
  };
  if (outcome === "noPermission")
    return { ...counters, state: "failed", error: outcome };
  if (unknownCount > MAX_RETRY_COUNT)
    return { ...counters, state: "failed", error: "noConfirmation" };

  const reservesLastResend =
    unknownCount === MAX_RETRY_COUNT && waitingSimIndex !== null;
  if (simIndex + 1 < simCount && !reservesLastResend) {
    return {
      ...counters,
      state: "queued",
      simIndex: simIndex + 1,
      nextAttemptAtMs: nowMs,
    };
  }
  if (waitingSimIndex === null && outcome !== "unknown")
    return { ...counters, state: "failed", error: outcome };
  return {
    ...counters,
    state: "queued",
    error: waitingSimIndex === null ? "noConfirmation" : "noService",
    simIndex: reservesLastResend ? waitingSimIndex : 0,
    roundCount: roundCount + 1,
    nextAttemptAtMs: nowMs + getRetryDelayMs(roundCount + 1),
  };
}

/** Returns the changes that an SMS report makes to its delivery, or null. A repeated report makes none. */
export function getReportChanges(delivery, report, nowMs) {
  if (
    parseAttemptId(report.attemptId).chunkIndex !== (delivery.chunkIndex ?? 0)
  )
    return null;
  if (report.outcome === "delivered") {
    const isNew = delivery.state === "sent" && !delivery.deliveredAt;
    return isNew ? { deliveredAt: new Date(nowMs).toISOString() } : null;
  }
  // Acceptance counts even for an earlier attempt that had timed out.
  if (report.outcome === "sent") {
    return delivery.state === "sent"
      ? null
      : finishAttempt(delivery, getAcceptedChanges(delivery, nowMs));
  }
  const isCurrentAttempt =
    delivery.state === "sending" && delivery.attemptId === report.attemptId;
  return isCurrentAttempt
    ? finishAttempt(delivery, getFailureChanges(delivery, report, nowMs))
    : null;
}

import { finishAttempt } from "./delivery";
import { getSendStatus } from "./followUps";
import { prepareSms } from "./smsText";

function getResultChanges(result) {
  if (result === "sent")
    return { state: "sent", error: null, sentAt: new Date().toISOString() };
  if (result === "cancelled")
    return { state: "failed", error: "composerCancelled" };
  return { state: "unknown", error: null };
}

/** Returns the task that opens one system composer for the queued texts of the same message. */
export function createComposerSender({ services, outbox, flush, composer }) {
  let isComposerOpen = false;

  const findInState = (state) =>
    outbox.findDeliveries(
      (delivery) => delivery.usesComposer && delivery.state === state,
    );

  function updateEach(entry, deliveries, getChanges) {
    deliveries.forEach(({ id }) =>
      outbox.updateDelivery(entry.id, id, getChanges),
    );
  }

  async function openComposer(entry, deliveries, nowMs) {
    // The composer has one body, so the keyword needs every recipient's toggle.
    const hasKeyword = deliveries.every((delivery) => delivery.hasKeyword);
    const { text } = prepareSms(
      composer.composeText(entry, { ...deliveries[0], hasKeyword }, nowMs),
    );
    isComposerOpen = true;
    updateEach(entry, deliveries, ({ attempts }) => ({
      state: "sending",
      attempts: attempts + 1,
    }));
    await flush();

    const phones = deliveries.map(({ destination }) => destination);
    const changes = await services.sms
      .openComposer({ phones, text })
      .then(getResultChanges, () => ({
        state: "failed",
        error: "composerUnavailable",
      }));
    isComposerOpen = false;
    updateEach(entry, deliveries, (delivery) =>
      finishAttempt(delivery, changes),
    );
  }

  return function openDueComposer(nowMs) {
    if (isComposerOpen) return;
    // The process died while the composer was open. Only Retry opens it again.
    for (const { entry, delivery } of findInState("sending")) {
      outbox.updateDelivery(
        entry.id,
        delivery.id,
        finishAttempt(delivery, getResultChanges("unknown")),
      );
    }
    const ready = findInState("queued").filter(
      ({ entry, delivery }) => getSendStatus(entry, delivery) === "ready",
    );
    if (ready.length === 0 || !services.lifecycle.isForeground()) return;

    const [{ entry, delivery: firstDelivery }] = ready;
    const batch = ready.filter(
      (match) =>
        match.entry === entry && match.delivery.kind === firstDelivery.kind,
    );
    openComposer(
      entry,
      batch.map(({ delivery }) => delivery),
      nowMs,
    );
  };
}

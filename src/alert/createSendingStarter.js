import {
  cancelDelivery,
  hasSameDestination,
  isPending,
} from "~/delivery/delivery";
import { listAllClearRecipients } from "~/delivery/followUps";
import { countRemainingParts } from "~/delivery/smsBudget";

import { captureContent } from "./captureContent";
import { startUpdates } from "./createLocationUpdates";
import { planDeliveries } from "./planDeliveries";
import { listRecipients, selectAlerts } from "./selectors";

/** Returns `startSending(alert, nowMs)`, which turns a countdown into queued deliveries. */
export function createSendingStarter({
  services,
  stores,
  i18n,
  outbox,
  composer,
}) {
  /** A real alert replaces every earlier alert's unsent messages; a test replaces only a test's. */
  function replaceEarlierAlerts(earlierAlerts, endedAt) {
    for (const alert of earlierAlerts) {
      outbox.mapDeliveries(alert.id, (delivery) =>
        isPending(delivery) ? cancelDelivery(delivery) : delivery,
      );
      if (alert.endedAt === null)
        outbox.updateEntry(alert.id, { endedAt, endReason: "replaced" });
    }
  }

  const findPendingAllClears = () =>
    outbox.findDeliveries(
      (delivery) => delivery.kind === "allClear" && isPending(delivery),
    );

  return function startSending(alert, nowMs) {
    const sendingAt = new Date(nowMs).toISOString();
    const content = captureContent({
      stores,
      i18n,
      nowMs,
      isMissedCheckIn: alert.trigger === "checkIn",
      note: alert.note,
    });
    const earlierAlerts = selectAlerts(stores.outbox.getState()).filter(
      (other) => other.id !== alert.id && (other.testMode || !alert.testMode),
    );
    const unsentAllClears = alert.testMode ? [] : findPendingAllClears();
    // Whoever got an earlier alert, and no all-clear yet, is owed this one's all-clear.
    const alertedBefore = [
      ...earlierAlerts
        .filter((other) => other.endedAt === null && !other.testMode)
        .flatMap(listAllClearRecipients),
      ...unsentAllClears.map(({ delivery }) => delivery),
    ];
    const deliveries = planDeliveries({
      alert: { ...alert, content },
      contacts: listRecipients(stores.contacts.getState().contacts, alert),
      remainingPartCount: countRemainingParts(
        stores.engine.getState().smsUsage,
        nowMs,
      ),
      services,
      composer,
      nowMs,
    }).map((delivery) =>
      alertedBefore.some((other) => hasSameDestination(other, delivery))
        ? { ...delivery, wasAlertedBefore: true }
        : delivery,
    );

    // The new alert is written first: if the process dies in between, a message is repeated, not lost.
    outbox.updateEntry(alert.id, {
      sendingAt,
      content,
      deliveries,
      updates: alert.testMode ? null : startUpdates(content, nowMs),
    });
    if (deliveries.length === 0) return;
    replaceEarlierAlerts(earlierAlerts, sendingAt);
    unsentAllClears.forEach(({ entry, delivery }) =>
      outbox.updateDelivery(entry.id, delivery.id, cancelDelivery),
    );
  };
}

import { isPending } from "~/delivery/delivery";

import {
  countAlertedContacts,
  isCountingDown,
  selectActiveAlert,
  selectAlerts,
} from "./selectors";

function getBodyKey({ deliveries }) {
  if (
    deliveries.some(
      ({ state, error }) => state === "queued" && error === "noService",
    )
  )
    return "waitingForSignal";
  if (deliveries.some(isPending)) return "sending";
  return deliveries.some(({ state }) => state === "failed")
    ? "failed"
    : "updating";
}

/** Returns the foreground service's notification for a busy engine, or null if no alert needs it. */
export function describeServiceStatus(outboxState, i18n) {
  const t = i18n.getFixedT(null, "message", "notification");
  const alert =
    selectActiveAlert(outboxState) ??
    selectAlerts(outboxState).find(({ deliveries }) =>
      deliveries.some(isPending),
    );
  if (!alert) return null;
  if (isCountingDown(alert)) {
    return {
      title: t("countdown", {
        context: alert.testMode ? "test" : alert.trigger,
      }),
      body: t("countdownBody"),
      cancelAction: { label: t("cancel"), alertId: alert.id },
      countdownEndsAtMs: alert.countdownEndsAtMs,
    };
  }
  const { alertedCount, contactCount } = countAlertedContacts(alert);
  return {
    title:
      alert.endedAt === null
        ? t("progress", { alertedCount, count: contactCount })
        : t("finishing"),
    body: t(getBodyKey(alert)),
    cancelAction: null,
    countdownEndsAtMs: null,
  };
}

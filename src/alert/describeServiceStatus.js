import { isPending, isWaitingForSignal } from "~/delivery/delivery";

import {
  countAlertedContacts,
  getLocationUpdateState,
  isCountingDown,
  selectActiveAlert,
  selectAlerts,
} from "./selectors";

function getBodyKey(alert, stores) {
  const settings = stores.settings.getState();
  const { permissions, isLocationServiceEnabled } = stores.device.getState();
  const { deliveries, updates } = alert;
  if (deliveries.some(isWaitingForSignal)) return "waitingForSignal";
  if (deliveries.some(isPending)) return "sending";
  if (deliveries.some(({ state }) => state === "failed")) return "failed";
  if (!settings.includeLocation) return "sending";
  if (permissions.location !== "granted" || !isLocationServiceEnabled)
    return "noLocationAccess";
  if (updates?.lastFix === null) return "locating";
  return getLocationUpdateState(alert, settings, Date.now()) === "on"
    ? "updating"
    : "sending";
}

/** Returns the foreground service's notification for a busy engine, or null if no alert needs it. */
export function describeServiceStatus({ stores, i18n }) {
  const outboxState = stores.outbox.getState();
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
    body: t(getBodyKey(alert, stores)),
    cancelAction: null,
    countdownEndsAtMs: null,
  };
}

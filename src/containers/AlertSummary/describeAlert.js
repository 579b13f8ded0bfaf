import { getInformedContactIds, listUnsentAllClears } from "~/alert/allClears";
import {
  countAlertedContacts,
  getAlertState,
  listFirstDeliveries,
} from "~/alert/selectors";
import { isPending } from "~/delivery/delivery";
import { formatClockTime } from "~/i18n/formatTime";
import { isFreshFix } from "~/location/selectUsableFix";

const END_APPEARANCES = {
  cancelled: { tone: "neutral", icon: "close-circle-outline" },
  stopped: { tone: "neutral", icon: "stop-circle-outline" },
  safe: { tone: "success", icon: "shield-check" },
  replaced: { tone: "neutral", icon: "swap-horizontal" },
  expired: { tone: "neutral", icon: "timer-sand-complete" },
};

// A stalled alert has its own tone, so that it cannot be mistaken for a sent one at a glance.
const PROGRESS_APPEARANCES = {
  countdown: { icon: "timer-outline" },
  alerted: { icon: "access-point" },
  sending: { icon: "send-outline" },
  inComposer: { icon: "message-text-outline" },
  waiting: { tone: "warning", icon: "clock-outline" },
  waitingForSignal: { tone: "warning", icon: "signal-off" },
  waitingForInternet: { tone: "warning", icon: "wifi-off" },
  openedInComposer: { tone: "warning", icon: "message-question-outline" },
  unconfirmed: { tone: "warning", icon: "help-circle-outline" },
  failed: { tone: "error", icon: "alert-circle" },
};

function getProgress(alert, alertedCount) {
  const deliveries = listFirstDeliveries(alert);
  const pendingDeliveries = deliveries.filter(isPending);
  const unknownDelivery = deliveries.find(({ state }) => state === "unknown");
  if (getAlertState(alert) === "countdown") return "countdown";
  if (alertedCount > 0) return "alerted";
  if (pendingDeliveries.some(({ usesComposer }) => usesComposer))
    return "inComposer";
  if (pendingDeliveries.some(({ error }) => !error)) return "sending";
  if (pendingDeliveries.some(({ error }) => error === "noService"))
    return "waitingForSignal";
  if (pendingDeliveries.some(({ error }) => error === "offline"))
    return "waitingForInternet";
  if (pendingDeliveries.length > 0) return "waiting";
  if (unknownDelivery)
    return unknownDelivery.usesComposer ? "openedInComposer" : "unconfirmed";
  return "failed";
}

function getSentMessageName(fix, sentAt) {
  if (!fix) return "sentWithoutLocation";
  if (fix.source === "ip") return "sentWithApproximateLocation";
  return isFreshFix(fix, Date.parse(sentAt))
    ? "sentWithLocation"
    : "sentWithOldLocation";
}

function describeSentAlert(alert, counts, { t, language }) {
  const [firstSentAt] = listFirstDeliveries(alert)
    .filter(({ state }) => state === "sent")
    .map(({ sentAt }) => sentAt)
    .sort();
  const messageName = getSentMessageName(alert.content.fix, firstSentAt);
  return {
    title: t(alert.testMode ? "summary.testSent" : "summary.alerted", counts),
    message: t(`summary.${messageName}`, {
      time: formatClockTime(firstSentAt, language),
    }),
  };
}

function describeEndedAlert(alert, counts, t) {
  const description = {
    ...END_APPEARANCES[alert.endReason],
    title: t(`summary.ended.${alert.endReason}`),
  };
  const informedCount = getInformedContactIds(alert).size;
  if (listUnsentAllClears(alert).length > 0)
    return {
      ...description,
      tone: "warning",
      message: t("summary.allClearUnsent"),
    };
  if (informedCount > 0)
    return {
      ...description,
      message: t("summary.allClearSent", { count: informedCount }),
    };
  if (counts.alertedCount > 0)
    return { ...description, message: t("summary.hadAlerted", counts) };
  const isCancelled = getAlertState(alert) === "cancelled";
  return {
    ...description,
    message: t(isCancelled ? "summary.nothingSent" : "summary.noneConfirmed"),
  };
}

/**
 * Describes the outcome of `alert` in the user's words. `t` is bound to the alert namespace.
 *
 * @returns {{ tone: string, icon: string, title: string, message: string }}
 */
export function describeAlert(alert, { t, language }) {
  const { alertedCount, contactCount } = countAlertedContacts(alert);
  const counts = { alertedCount, count: contactCount };

  if (alert.endReason in END_APPEARANCES)
    return describeEndedAlert(alert, counts, t);

  const progress = getProgress(alert, alertedCount);
  const appearance = {
    tone: alert.testMode ? "info" : "sos",
    ...PROGRESS_APPEARANCES[progress],
  };
  if (progress === "alerted") {
    return {
      ...appearance,
      ...describeSentAlert(alert, counts, { t, language }),
    };
  }
  const context = alert.testMode ? "test" : undefined;
  return {
    ...appearance,
    title: t(`summary.${progress}.title`, { context }),
    message: t(`summary.${progress}.message`, { context }),
  };
}

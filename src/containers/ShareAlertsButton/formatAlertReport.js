import { describeAlert } from "~/containers/AlertSummary/describeAlert";
import { describeDelivery } from "~/containers/DeliveryList/describeDelivery";
import { formatDate, formatZonedTime } from "~/i18n/formatTime";

/** Returns a plain-text record of `alert`. `alertText` is its message, or null if none was composed. */
export function formatAlertReport(alert, { alertText, t, language }) {
  const { title, message } = describeAlert(alert, { t, language });
  const formatLine = (label, value) =>
    t("history.labelledValue", { label, value });
  const deliveryLines = alert.deliveries.map((delivery) => {
    const { detail, status } = describeDelivery(delivery, t);
    return `- ${formatLine(`${delivery.contactName} (${delivery.destination}), ${detail}`, status)}`;
  });
  return [
    t(alert.testMode ? "history.testReportTitle" : "history.reportTitle", {
      date: formatDate(alert.startedAt, language),
    }),
    `${title}. ${message}.`,
    formatLine(
      t("history.started"),
      formatZonedTime(alert.startedAt, language),
    ),
    alert.endedAt &&
      formatLine(t("history.ended"), formatZonedTime(alert.endedAt, language)),
    formatLine(t("history.startedBy"), t(`history.trigger.${alert.trigger}`)),
    alertText && formatLine(t("history.message"), alertText),
    ...deliveryLines,
  ]
    .filter(Boolean)
    .join("\n");
}

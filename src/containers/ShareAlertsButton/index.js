import { useTranslation } from "react-i18next";

import { Button, useSnackbar } from "~/components";
import { useRuntime } from "~/hooks/useRuntime";

import { formatAlertReport } from "./formatAlertReport";

export function ShareAlertsButton({ alerts, label }) {
  const { t, i18n } = useTranslation("alert");
  const { engine, services } = useRuntime();
  const { showSnackbar } = useSnackbar();

  async function shareAlerts() {
    const reports = alerts.map((alert) =>
      formatAlertReport(alert, {
        alertText: engine.getAlertText(alert),
        t,
        language: i18n.language,
      }),
    );
    try {
      await services.sharing.shareText(reports.join("\n\n"));
    } catch {
      showSnackbar({ message: t("history.shareFailed") });
    }
  }

  return (
    <Button
      variant="tonal"
      icon="share-variant-outline"
      label={label}
      onPress={shareAlerts}
    />
  );
}

import { useTranslation } from "react-i18next";

import { Button } from "~/components";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";

import { formatAlertReport } from "./formatAlertReport";

export function ShareAlertsButton({ alerts, label }) {
  const { t, i18n } = useTranslation("alert");
  const { engine, services } = useRuntime();
  const reportError = useErrorSnackbar(t("common:shareFailed"));

  function shareAlerts() {
    const reports = alerts.map((alert) =>
      formatAlertReport(alert, {
        alertText: engine.getAlertText(alert),
        t,
        language: i18n.language,
      }),
    );
    services.sharing.shareText(reports.join("\n\n")).catch(reportError);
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

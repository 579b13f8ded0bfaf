import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { isCountingDown, selectActiveAlert } from "~/alert/selectors";
import { Banner, Button, Screen } from "~/components";
import { AlertSummary } from "~/containers/AlertSummary";
import { CountdownBanner } from "~/containers/CountdownBanner";
import { EmergencyNumbersView } from "~/containers/EmergencyNumbers";
import { EndAlertActions } from "~/containers/EndAlertActions";
import { SosButton } from "~/containers/SosButton";
import { useAppStore } from "~/hooks/useAppStore";

/** Each part has its own boundary, because it may be the one that failed. */
export function ErrorFallback({ resetErrorBoundary }) {
  const { t } = useTranslation("home");
  return (
    <Screen
      title={t("common:appName")}
      hasBackButton={false}
      footer={
        <Button
          variant="tonal"
          icon="refresh"
          label={t("error.reload")}
          onPress={() => resetErrorBoundary()}
        />
      }
    >
      <Banner
        tone="warning"
        title={t("error.title")}
        message={t("error.message")}
      />
      <ErrorBoundary fallback={null}>
        <ActiveAlert />
      </ErrorBoundary>
      <SosButton onAddContact={() => resetErrorBoundary()} />
      <ErrorBoundary fallback={null}>
        <EmergencyNumbersView />
      </ErrorBoundary>
    </Screen>
  );
}

function ActiveAlert() {
  const alert = useAppStore("outbox", selectActiveAlert);
  if (!alert) return null;
  if (isCountingDown(alert)) return <CountdownBanner alert={alert} />;
  return (
    <>
      <AlertSummary alert={alert} />
      <EndAlertActions alert={alert} />
    </>
  );
}

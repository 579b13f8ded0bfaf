import { useTranslation } from "react-i18next";

import { Card, Screen, Section, Text } from "~/components";
import { AlertSummary } from "~/containers/AlertSummary";
import { DeliveryList } from "~/containers/DeliveryList";
import { MissingAlert } from "~/containers/MissingAlert";
import { RecoveryActions } from "~/containers/RecoveryActions";
import { ShareAlertsButton } from "~/containers/ShareAlertsButton";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";

import { AlertFacts } from "./AlertFacts";

export function HistoryDetail({ route }) {
  const alert = useAppStore(
    "outbox",
    (state) => state.entries[route.params.alertId],
  );
  return alert ? <HistoryDetailView alert={alert} /> : <MissingAlert />;
}

function HistoryDetailView({ alert }) {
  const { t } = useTranslation("alert");
  const alertText = useRuntime().engine.getAlertText(alert);
  return (
    <Screen
      title={t(alert.testMode ? "status.testTitle" : "status.title")}
      footer={
        <ShareAlertsButton alerts={[alert]} label={t("history.shareAlert")} />
      }
    >
      <AlertSummary alert={alert} />
      <AlertFacts alert={alert} />
      {alert.deliveries.length > 0 && (
        <Section title={t("history.recipients")}>
          <DeliveryList deliveries={alert.deliveries}>
            <RecoveryActions alert={alert} deliveries={alert.deliveries} />
          </DeliveryList>
        </Section>
      )}
      {alertText && (
        <Section title={t("history.message")}>
          <Card isPadded>
            <Text selectable>{alertText}</Text>
          </Card>
        </Section>
      )}
    </Screen>
  );
}

import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Button, Screen, Section, Text } from "~/components";
import { AlertSummary } from "~/containers/AlertSummary";
import { describeAlert } from "~/containers/AlertSummary/describeAlert";
import { DeliveryList } from "~/containers/DeliveryList";
import { describeDelivery } from "~/containers/DeliveryList/describeDelivery";
import { MissingAlert } from "~/containers/MissingAlert";
import { RecoveryActions } from "~/containers/RecoveryActions";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import { useAppStore } from "~/hooks/useAppStore";

import { ActiveAlertFooter } from "./ActiveAlertFooter";
import { LocationUpdates } from "./LocationUpdates";
import { SmsPermissionWarning } from "./SmsPermissionWarning";

// With larger text, pinned emergency numbers would leave no room for the recipients.
const MAX_PINNED_FONT_SCALE = 1.3;

export function AlertStatus({ navigation, route }) {
  const alert = useAppStore(
    "outbox",
    (state) => state.entries[route.params.alertId],
  );
  if (!alert) return <MissingAlert />;
  return <AlertStatusView alert={alert} onDone={() => navigation.goBack()} />;
}

function formatAnnouncement(alert, deliveries, { t, language }) {
  const failures = deliveries
    .filter(({ state }) => state === "failed")
    .map((delivery) => {
      const { detail, status } = describeDelivery(delivery, t);
      return `${delivery.contactName}, ${detail}, ${status}`;
    });
  return [describeAlert(alert, { t, language }).title, ...failures].join(". ");
}

function AlertStatusView({ alert, onDone }) {
  const { t, i18n } = useTranslation("alert");
  const canPinActions =
    useWindowDimensions().fontScale <= MAX_PINNED_FONT_SCALE;
  const messages = alert.deliveries.filter(
    ({ kind }) => kind === "alert" || kind === "fullText",
  );
  const allClears = alert.deliveries.filter(({ kind }) => kind === "allClear");
  useAnnouncement(
    formatAnnouncement(alert, [...messages, ...allClears], {
      t,
      language: i18n.language,
    }),
  );

  const actions =
    alert.endedAt === null ? (
      <ActiveAlertFooter alert={alert} />
    ) : (
      <Button label={t("common:done")} onPress={onDone} />
    );

  return (
    <Screen
      title={t(alert.testMode ? "status.testTitle" : "status.title")}
      footer={canPinActions && actions}
      testID="alert-status-screen"
    >
      <AlertSummary alert={alert} />
      {allClears.length > 0 && (
        <Section title={t("status.allClearSection")}>
          <DeliveryList deliveries={allClears}>
            <RecoveryActions alert={alert} deliveries={allClears} />
          </DeliveryList>
        </Section>
      )}
      {(alert.endedAt === null || alert.endReason === "finished") && (
        <SmsPermissionWarning deliveries={messages} />
      )}
      <Section title={allClears.length > 0 && t("status.alertSection")}>
        <DeliveryList deliveries={messages}>
          <RecoveryActions alert={alert} deliveries={messages} />
        </DeliveryList>
      </Section>
      <LocationUpdates alert={alert} />
      {alert.endReason === "finished" && (
        <Text variant="caption" tone="muted" align="center">
          {t("status.testAdvice")}
        </Text>
      )}
      {!canPinActions && actions}
    </Screen>
  );
}

import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Button, Screen, Section, Text } from "~/components";
import { AlertSummary } from "~/containers/AlertSummary";
import { describeAlert } from "~/containers/AlertSummary/describeAlert";
import { DeliveryList } from "~/containers/DeliveryList";
import { describeDelivery } from "~/containers/DeliveryList/describeDelivery";
import { EndAlertActions } from "~/containers/EndAlertActions";
import { MissingAlert } from "~/containers/MissingAlert";
import { RecoveryActions } from "~/containers/RecoveryActions";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import { useAppStore } from "~/hooks/useAppStore";
import { breakpoints } from "~/theme";

import { CallForHelp } from "./CallForHelp";
import { LocationUpdates } from "./LocationUpdates";
import { SmsPermissionWarning } from "./SmsPermissionWarning";

export function AlertStatus({ navigation, route }) {
  const alert = useAppStore(
    "outbox",
    (state) => state.entries[route.params.alertId],
  );
  if (!alert) return <MissingAlert />;
  return <AlertStatusView alert={alert} onDone={() => navigation.goBack()} />;
}

// A location update is listed only while it needs attention.
function isListedMessage({ kind, state }) {
  if (kind === "location") return state === "failed" || state === "queued";
  return kind !== "allClear";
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
  const { fontScale, height } = useWindowDimensions();
  const messages = alert.deliveries.filter(isListedMessage);
  const allClears = alert.deliveries.filter(({ kind }) => kind === "allClear");
  useAnnouncement(
    formatAnnouncement(alert, [...messages, ...allClears], {
      t,
      language: i18n.language,
    }),
  );

  const isActive = alert.endedAt === null;
  const callForHelp = isActive && !alert.testMode && <CallForHelp />;
  const endActions = isActive ? (
    <EndAlertActions alert={alert} />
  ) : (
    <Button label={t("common:done")} onPress={onDone} />
  );
  // Whatever would leave the recipients too little room scrolls with them.
  const isHelpPinned = fontScale <= breakpoints.largeFontScale;
  const isEndPinned =
    !callForHelp || (isHelpPinned && height >= breakpoints.shortWindowHeight);

  return (
    <Screen
      title={t(alert.testMode ? "status.testTitle" : "status.title")}
      footer={
        <>
          {isHelpPinned && callForHelp}
          {isEndPinned && endActions}
        </>
      }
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
      {(isActive || alert.endReason === "finished") && (
        <SmsPermissionWarning alertId={alert.id} deliveries={messages} />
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
      {!isHelpPinned && callForHelp}
      {!isEndPinned && endActions}
    </Screen>
  );
}

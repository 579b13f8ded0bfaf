import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { listAllClears } from "~/alert/allClears";
import { countAlertedContacts } from "~/alert/selectors";
import { Button, Screen, Section, Text } from "~/components";
import { AlertSummary } from "~/containers/AlertSummary";
import { DeliveryList } from "~/containers/DeliveryList";
import { EndAlertActions } from "~/containers/EndAlertActions";
import { MissingAlert } from "~/containers/MissingAlert";
import { RecoveryActions } from "~/containers/RecoveryActions";
import { useAppStore } from "~/hooks/useAppStore";
import { useIsLargeText } from "~/hooks/useIsLargeText";
import { useIsShortWindow } from "~/hooks/useIsShortWindow";

import { CallForHelp } from "./CallForHelp";
import { KeepOpenWarning } from "./KeepOpenWarning";
import { LocationUpdates } from "./LocationUpdates";
import { NoSignalHint } from "./NoSignalHint";
import { SmsPermissionWarning } from "./SmsPermissionWarning";
import { useStatusAnnouncement } from "./useStatusAnnouncement";

export function AlertStatus({ navigation, route }) {
  const alert = useAppStore(
    "outbox",
    (state) => state.entries[route.params.alertId],
  );
  if (!alert) return <MissingAlert />;
  // The key resets the scroll position when the alert ends, so that its result is in view.
  return (
    <AlertStatusView
      key={alert.endReason}
      alert={alert}
      onDone={() => navigation.goBack()}
    />
  );
}

// A location update is listed only while it needs attention.
function isListedMessage({ kind, state }) {
  if (kind === "location") return state === "failed" || state === "queued";
  return kind !== "allClear";
}

function sortFailedContactsFirst(deliveries) {
  const failedContactIds = new Set(
    deliveries
      .filter(({ state }) => state === "failed")
      .map(({ contactId }) => contactId),
  );
  const hasFailure = ({ contactId }) => failedContactIds.has(contactId);
  return [
    ...deliveries.filter(hasFailure),
    ...deliveries.filter((delivery) => !hasFailure(delivery)),
  ];
}

function AlertStatusView({ alert, onDone }) {
  const { t } = useTranslation("alert");
  const isShortWindow = useIsShortWindow();
  // With large text, pinned actions would leave the recipients no room.
  const canPinActions = !useIsLargeText();
  // Wherever the recipients need scrolling, recovery and the failed contacts come first.
  const hasLeadingRecovery = isShortWindow || !canPinActions;
  const isActive = alert.endedAt === null;
  const isFinishedTest = alert.endReason === "finished";
  const messages = alert.deliveries.filter(isListedMessage);
  const allClears = listAllClears(alert);
  useStatusAnnouncement(alert);

  const callForHelp = isActive && !alert.testMode && <CallForHelp />;
  const endActions = isActive ? (
    <EndAlertActions
      alert={alert}
      size={isShortWindow ? "compact" : "normal"}
    />
  ) : (
    <Button label={t("common:done")} onPress={onDone} />
  );

  return (
    <Screen
      title={t(alert.testMode ? "status.testTitle" : "status.title")}
      footer={
        canPinActions && (
          <>
            {callForHelp}
            {endActions}
          </>
        )
      }
      testID="alert-status-screen"
    >
      <AlertSummary alert={alert} />
      <KeepOpenWarning alert={alert} />
      <NoSignalHint alert={alert} />
      {allClears.length > 0 && (
        <Section title={t("status.allClearSection")}>
          <DeliveryList deliveries={allClears}>
            <RecoveryActions alert={alert} deliveries={allClears} />
          </DeliveryList>
        </Section>
      )}
      {hasLeadingRecovery && (
        <RecoveryActions
          alert={alert}
          deliveries={messages}
          style={styles.leadingActions}
        />
      )}
      {!canPinActions && callForHelp}
      {(isActive || isFinishedTest) && (
        <SmsPermissionWarning alertId={alert.id} deliveries={messages} />
      )}
      <Section title={allClears.length > 0 && t("status.alertSection")}>
        <DeliveryList
          deliveries={
            hasLeadingRecovery ? sortFailedContactsFirst(messages) : messages
          }
        >
          {!hasLeadingRecovery && (
            <RecoveryActions alert={alert} deliveries={messages} />
          )}
        </DeliveryList>
      </Section>
      <LocationUpdates alert={alert} />
      {isFinishedTest && countAlertedContacts(alert).alertedCount > 0 && (
        <Text variant="caption" tone="muted" align="center">
          {t("status.testAdvice")}
        </Text>
      )}
      {!canPinActions && endActions}
    </Screen>
  );
}

const styles = StyleSheet.create({
  leadingActions: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, EmptyState, Icon, Screen, Text } from "~/components";
import { formatPhoneNumber } from "~/contacts/formatPhoneNumber";
import { useAppStore } from "~/hooks/useAppStore";
import { useIsLargeText } from "~/hooks/useIsLargeText";
import { formatDateTime } from "~/i18n/formatTime";
import { parseAlertText } from "~/remoteSiren/parseAlertText";
import { sizes, spacing } from "~/theme";

import { AlertActions } from "./AlertActions";
import { useIncomingAlert } from "./useIncomingAlert";

const NO_BREAK_SPACE = "\u00a0";

export function IncomingAlert() {
  const { t, i18n } = useTranslation("sound");
  const incomingAlert = useIncomingAlert();
  const keyword = useAppStore("settings", (state) => state.sirenKeyword);
  const isLargeText = useIsLargeText();

  if (incomingAlert === undefined) return <Screen gradient="sos" />;
  if (incomingAlert === null) {
    return (
      <Screen>
        <EmptyState
          icon="message-text-outline"
          title={t("incoming.emptyTitle")}
          message={t("incoming.emptyMessage")}
        />
      </Screen>
    );
  }

  const { senderName, senderPhone, text, receivedAt } = incomingAlert;
  const { body, mapLink } = parseAlertText(text, keyword);
  // An alphanumeric sender id has an unverified `senderName` and no `senderPhone`.
  const isContact = Boolean(senderName && senderPhone);
  const phoneLabel = senderPhone && formatPhoneNumber(senderPhone);
  const sender = senderName ?? phoneLabel?.replaceAll(" ", NO_BREAK_SPACE);
  const details = [
    senderName && phoneLabel,
    formatDateTime(receivedAt, i18n.language),
  ];

  return (
    <Screen
      testID="incoming-alert-screen"
      gradient="sos"
      footer={<AlertActions senderPhone={senderPhone} mapLink={mapLink} />}
    >
      <View style={styles.heading}>
        <Icon name="alarm-light" size={sizes.touchTarget} tone="onColor" />
        <Text role="heading" variant="headline" tone="onColor" align="center">
          {sender
            ? t("incoming.title", { sender })
            : t("incoming.unknownTitle")}
        </Text>
        <Text tone="onColor" align="center">
          {details.filter(Boolean).join(isLargeText ? "\n" : " · ")}
        </Text>
      </View>
      {body ? (
        <Card isPadded tabIndex={0}>
          <Text selectable variant="bodyLarge">
            {body}
          </Text>
        </Card>
      ) : null}
      <Text variant="caption" tone="onColor" align="center">
        {t(isContact ? "incoming.advice" : "incoming.unknownAdvice")}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, alignItems: "center", marginBottom: spacing.sm },
});

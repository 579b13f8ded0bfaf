import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar, StatusChip, Text } from "~/components";
import { useIsLargeText } from "~/hooks/useIsLargeText";
import { sizes, spacing } from "~/theme";

import { describeDelivery } from "./describeDelivery";

export function DeliveryRow({ delivery, isFirstOfContact }) {
  const { t } = useTranslation("alert");
  const { tone, icon, status, detail, accessibleName } = describeDelivery(
    delivery,
    t,
  );
  const isLargeText = useIsLargeText();
  return (
    <View
      accessible
      role="group"
      aria-label={accessibleName}
      style={[styles.row, !isFirstOfContact && styles.continuation]}
    >
      {!isLargeText && (
        <View style={styles.avatar}>
          {isFirstOfContact && <Avatar name={delivery.contactName} />}
        </View>
      )}
      <View style={styles.content}>
        <View style={[styles.texts, isLargeText && styles.fullWidth]}>
          {isFirstOfContact && (
            <Text variant="bodyStrong">{delivery.contactName}</Text>
          )}
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        </View>
        <StatusChip tone={tone} icon={icon} label={status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  continuation: { paddingTop: 0 },
  avatar: { width: sizes.avatar },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  texts: { flexGrow: 1, flexBasis: "45%" },
  fullWidth: { flexBasis: "100%" },
});

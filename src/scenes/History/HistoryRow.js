import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, Icon, ListRow, StatusChip, Text } from "~/components";
import { describeAlert } from "~/containers/AlertSummary/describeAlert";
import { formatDateTime } from "~/i18n/formatTime";
import { radii, sizes, spacing, useAppTheme } from "~/theme";

export function HistoryRow({ alert, onPress }) {
  const { t, i18n } = useTranslation("alert");
  const { tones } = useAppTheme();
  const { tone, icon, title, message } = describeAlert(alert, {
    t,
    language: i18n.language,
  });
  const origin = `${formatDateTime(alert.startedAt, i18n.language)} · ${t(`history.trigger.${alert.trigger}`)}`;
  const isActive = alert.endedAt === null;
  return (
    <Card>
      <ListRow
        label={[title, message, isActive && t("history.active"), origin]
          .filter(Boolean)
          .join(", ")}
        leading={
          <View
            style={[styles.badge, { backgroundColor: tones[tone].container }]}
          >
            <Icon name={icon} size={sizes.iconMedium} tone={tone} />
          </View>
        }
        title={title}
        subtitle={message}
        onPress={onPress}
      >
        <Text variant="caption" tone="muted">
          {origin}
        </Text>
        {isActive && (
          <StatusChip
            tone="error"
            icon="access-point"
            label={t("history.active")}
            style={styles.chip}
          />
        )}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: "flex-start", marginTop: spacing.sm },
  badge: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});

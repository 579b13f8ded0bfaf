import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "~/components";
import { radii, sizes, spacing, useAppTheme } from "~/theme";

import { describeAlert } from "./describeAlert";

export function AlertSummary({ alert }) {
  const { t, i18n } = useTranslation("alert");
  const { tones } = useAppTheme();
  const { tone, icon, title, message } = describeAlert(alert, {
    t,
    language: i18n.language,
  });
  return (
    <View
      accessible
      style={[styles.summary, { backgroundColor: tones[tone].container }]}
    >
      <Icon name={icon} size={28} tone={tone} />
      <View style={styles.texts}>
        <Text variant="title" tone={tone}>
          {title}
        </Text>
        <Text variant="label" weight="regular" tone={tone}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.emergencyButton,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { describeProblem } from "~/readiness/describeProblem";
import { radii, sizes, spacing, useAppTheme } from "~/theme";

export function ReadinessSummary({ problems }) {
  const { t, i18n } = useTranslation("readiness");
  const { tones } = useAppTheme();
  const contactCount = useAppStore(
    "contacts",
    (state) => state.contacts.length,
  );
  const { tone, icon, title, message } =
    problems.length === 0
      ? {
          tone: "success",
          icon: "shield-check",
          title: t("ready", { count: contactCount }),
          message: t("readyMessage"),
        }
      : {
          tone: describeProblem(problems[0], i18n).tone,
          icon: "shield-alert",
          title: t("problemCount", { count: problems.length }),
          message: t("problemMessage"),
        };
  return (
    <View style={[styles.summary, { backgroundColor: tones[tone].container }]}>
      <Icon name={icon} size={sizes.avatar} tone={tone} />
      <View style={styles.texts}>
        <Text role="heading" variant="subtitle" weight="bold" tone={tone}>
          {title}
        </Text>
        <Text variant="caption" tone={tone}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner, Button, EmptyState, Icon, Screen } from "~/components";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import { sizes, spacing } from "~/theme";

import { usePracticeSession } from "./usePracticeSession";

const REQUIRED_PRESS_COUNT = 5;

const APPEARANCES = {
  waiting: { icon: "power", tone: "info" },
  counting: { icon: "power", tone: "info" },
  complete: { icon: "check-bold", tone: "success" },
};

function PressIndicator({ pressCount }) {
  return (
    <View style={styles.indicator}>
      {Array.from({ length: REQUIRED_PRESS_COUNT }, (_, index) => (
        <Icon
          key={index}
          name={index < pressCount ? "check-circle" : "circle-outline"}
          tone={index < pressCount ? "success" : "muted"}
          size={sizes.iconLarge}
        />
      ))}
    </View>
  );
}

export function PowerPractice({ navigation }) {
  const { t } = useTranslation("triggers");
  const { status, pressCount, resetAttempt } = usePracticeSession();
  const title = t(`practice.${status}Title`, {
    pressCount,
    total: REQUIRED_PRESS_COUNT,
  });
  useAnnouncement(title);

  return (
    <Screen
      testID="power-practice-screen"
      title={t("practice.title")}
      footer={
        <View style={styles.actions}>
          {status !== "waiting" && (
            <Button
              style={styles.action}
              variant="outlined"
              label={t("practice.restart")}
              onPress={resetAttempt}
            />
          )}
          <Button
            style={styles.action}
            label={t("common:done")}
            onPress={() => navigation.goBack()}
          />
        </View>
      }
    >
      <Banner title={t("practice.notice")} message={t("practice.timeLimit")} />
      <EmptyState
        {...APPEARANCES[status]}
        style={styles.state}
        title={title}
        message={t(`practice.${status}Message`)}
      >
        <PressIndicator pressCount={pressCount} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  action: { flexGrow: 1 },
  state: { paddingVertical: 0 },
  indicator: { flexDirection: "row", gap: spacing.sm, marginTop: spacing.sm },
});

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TEST_MODE_DURATION_MS } from "~/alert/testMode";
import { Card, ListRow, Section, Slider, SwitchRow } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";
import { formatClockTime } from "~/i18n/formatTime";
import { spacing } from "~/theme";

const MAX_COUNTDOWN_SEC = 10;

export function AlertSection() {
  const { t, i18n } = useTranslation("settings");
  const navigation = useNavigation();
  const { services, stores } = useRuntime();
  const {
    countdownSec,
    testModeUntilMs,
    includeLocation,
    sendLocationUpdates,
  } = useAppStore("settings");
  const countdownText =
    countdownSec === 0
      ? t("countdown.none")
      : t("countdown.seconds", { count: countdownSec });
  const updateMode = services.sms.canSendDirectly ? "automatic" : "emailOnly";

  function setTestMode(isOn) {
    stores.settings.setState({
      testModeUntilMs: isOn ? Date.now() + TEST_MODE_DURATION_MS : null,
    });
  }

  return (
    <Section title={t("sections.alert")}>
      <Card>
        <ListRow
          icon="timer-outline"
          title={t("countdown.title")}
          subtitle={
            countdownSec === 0 ? t("countdown.noneDescription") : undefined
          }
          value={countdownText}
          style={styles.countdownRow}
        />
        <Slider
          label={t("countdown.title")}
          value={countdownSec}
          valueText={countdownText}
          min={0}
          max={MAX_COUNTDOWN_SEC}
          onValueChange={(value) =>
            stores.settings.setState({ countdownSec: Math.round(value) })
          }
          style={styles.slider}
        />
        <SwitchRow
          icon="flask-outline"
          title={t("testMode.title")}
          subtitle={
            testModeUntilMs === null
              ? t("testMode.off")
              : t("testMode.on", {
                  time: formatClockTime(testModeUntilMs, i18n.language),
                })
          }
          value={testModeUntilMs !== null}
          onValueChange={setTestMode}
        />
        <SwitchRow
          icon="map-marker-path"
          title={t("locationUpdates.title")}
          subtitle={t(
            `locationUpdates.${includeLocation ? updateMode : "needsLocation"}`,
          )}
          value={includeLocation && sendLocationUpdates}
          isDisabled={!includeLocation}
          onValueChange={(value) =>
            stores.settings.setState({ sendLocationUpdates: value })
          }
        />
        <ListRow
          icon="shield-check-outline"
          title={t("readiness.title")}
          subtitle={t("readiness.description")}
          onPress={() => navigation.navigate("Readiness")}
        />
        <ListRow
          icon="history"
          title={t("history.title")}
          subtitle={t("history.description")}
          onPress={() => navigation.navigate("History")}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  countdownRow: { minHeight: 0, paddingTop: spacing.lg, paddingBottom: 0 },
  slider: { marginHorizontal: spacing.lg },
});

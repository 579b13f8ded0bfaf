import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isCountingDown, selectActiveAlert } from "~/alert/selectors";
import { Button, Screen } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";
import { spacing } from "~/theme";

import { CountdownHeading } from "./CountdownHeading";
import { CountdownRing } from "./CountdownRing";
import { LocationState } from "./LocationState";

export function Countdown() {
  const { t } = useTranslation("alert");
  const { engine } = useRuntime();
  const alert = useAppStore("outbox", selectActiveAlert);
  if (!alert || !isCountingDown(alert)) return null;

  const isCheckIn = alert.trigger === "checkIn";
  return (
    <Screen
      header={null}
      gradient={alert.testMode ? "test" : "sos"}
      contentStyle={styles.content}
      testID="countdown-screen"
      footer={
        <>
          <Button
            variant="onColor"
            size="emergency"
            icon={isCheckIn ? "check" : "close"}
            label={isCheckIn ? t("countdown.checkIn") : t("common:cancel")}
            hint={t("countdown.cancelHint")}
            onPress={() => engine.cancelAlert()}
          />
          <Button
            variant="onColorText"
            label={t("countdown.sendNow")}
            onPress={() => engine.sendNow()}
          />
        </>
      }
    >
      <View style={styles.main}>
        <CountdownHeading alert={alert} />
        <CountdownRing alert={alert} />
      </View>
      <LocationState />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center" },
  main: {
    flexGrow: 1,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "space-evenly",
    gap: spacing.lg,
    paddingTop: spacing.md,
  },
});

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { isCountingDown, selectActiveAlert } from "~/alert/selectors";
import { getScheduledMailStatus } from "~/checkIn/selectors";
import { Button, EmptyState, Screen } from "~/components";
import { formatDueTime } from "~/containers/CheckInBanner/formatTimer";
import { useAppStore } from "~/hooks/useAppStore";

/** Checking in would leave an active alert sending, so the user ends that instead. */
export function MissedTimer({ checkIn, nowMs, onComplete }) {
  const { t, i18n } = useTranslation("checkIn");
  const navigation = useNavigation();
  const alert = useAppStore("outbox", selectActiveAlert);
  const { sendAtMs } = getScheduledMailStatus(checkIn);

  function openAlert() {
    if (isCountingDown(alert)) navigation.navigate("Countdown");
    else navigation.navigate("AlertStatus", { alertId: alert.id });
  }

  return (
    <Screen
      testID="check-in-screen"
      title={t("title")}
      footer={
        <Button
          label={t(alert ? "missed.openAlert" : "complete")}
          onPress={alert ? openAlert : onComplete}
        />
      }
    >
      <EmptyState
        icon="timer-alert-outline"
        tone="warning"
        title={t("missed.title")}
        message={t(alert ? "missed.alertMessage" : "missed.message", {
          time: formatDueTime(sendAtMs, nowMs, i18n),
        })}
      />
    </Screen>
  );
}

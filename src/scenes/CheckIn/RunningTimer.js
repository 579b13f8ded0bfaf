import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { selectRunningCheckIn } from "~/checkIn/selectors";
import { Button, Card, ListRow, Screen, Text, useSnackbar } from "~/components";
import {
  formatDueTime,
  formatDuration,
  MINUTE_MS,
} from "~/containers/CheckInBanner/formatTimer";
import { useRuntime } from "~/hooks/useRuntime";
import { spacing } from "~/theme";

import { CheckInPlan } from "./CheckInPlan";
import { CheckInProblems } from "./CheckInProblems";
import { ReminderOnlyBanner } from "./ReminderOnlyBanner";
import { TimerRing } from "./TimerRing";

const EXTENSIONS_MS = [15 * MINUTE_MS, 60 * MINUTE_MS];
// The check-in button takes the position of "Start timer", so a double tap would end the timer.
const DOUBLE_TAP_GUARD_MS = 1000;

export function RunningTimer({ checkIn, notice, nowMs, onComplete }) {
  const { t, i18n } = useTranslation("checkIn");
  const runtime = useRuntime();
  const { showSnackbar } = useSnackbar();
  const { deadlineMs, note } = checkIn;
  const formatTime = (timeMs) => formatDueTime(timeMs, nowMs, i18n);
  const hasJustStarted =
    Math.abs(nowMs - Date.parse(checkIn.startedAt)) < DOUBLE_TAP_GUARD_MS;

  function extendTimer(durationMs) {
    runtime.checkIn.extendCheckIn(durationMs);
    const extended = selectRunningCheckIn(runtime.stores.outbox.getState());
    if (!extended) return;
    const isLimited = extended.deadlineMs < deadlineMs + durationMs;
    showSnackbar({
      message: isLimited
        ? t("running.limit")
        : t("running.extended", { time: formatTime(extended.deadlineMs) }),
    });
  }

  return (
    <Screen
      testID="check-in-screen"
      title={t("title")}
      footer={
        <Button
          icon="shield-check"
          label={t("complete")}
          isDisabled={hasJustStarted}
          onPress={onComplete}
        />
      }
    >
      {notice}
      <ReminderOnlyBanner />
      <TimerRing checkIn={checkIn} nowMs={nowMs} />
      <Text role="heading" variant="subtitle" align="center">
        {t("deadline", { time: formatTime(deadlineMs) })}
      </Text>
      <View style={styles.extensions}>
        {EXTENSIONS_MS.map((durationMs) => {
          const duration = formatDuration(durationMs, t);
          return (
            <Button
              key={durationMs}
              variant="tonal"
              size="compact"
              label={t("running.extend", { duration })}
              style={styles.extension}
              onPress={() => extendTimer(durationMs)}
            />
          );
        })}
      </View>
      <CheckInProblems />
      <CheckInPlan checkIn={checkIn} deadlineMs={deadlineMs} nowMs={nowMs} />
      {note !== "" && (
        <Card>
          <ListRow
            icon="note-text-outline"
            title={t("note.title")}
            subtitle={note}
          />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  extensions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  extension: { flexGrow: 1, minWidth: "45%" },
});

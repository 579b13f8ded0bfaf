import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  ConfirmDialog,
  Screen,
  Text,
  TextField,
  useDiscardGuard,
} from "~/components";
import {
  formatDueTime,
  MINUTE_MS,
} from "~/containers/CheckInBanner/formatTimer";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";

import { CheckInPlan } from "./CheckInPlan";
import { CheckInProblems } from "./CheckInProblems";
import { DurationPicker } from "./DurationPicker";
import { ReminderOnlyBanner } from "./ReminderOnlyBanner";

const DEFAULT_DURATION_MS = 30 * MINUTE_MS;
const MAX_NOTE_LENGTH = 300;

export function TimerForm({ notice, nowMs }) {
  const { t, i18n } = useTranslation("checkIn");
  const { checkIn, deviceMonitor, services, stores } = useRuntime();
  const reportError = useErrorSnackbar(t("readiness:settingsFailed"));
  const [durationMs, setDurationMs] = useState(DEFAULT_DURATION_MS);
  const [note, setNote] = useState("");
  const [isAlarmDialogVisible, setIsAlarmDialogVisible] = useState(false);
  const { discardDialog } = useDiscardGuard(note.trim() !== "");
  const isNoteTooLong = note.trim().length > MAX_NOTE_LENGTH;
  const deadlineMs = nowMs + durationMs;

  function startTimer() {
    checkIn.startCheckIn({ durationMs, note });
    // The reminders are scheduled again once the permission is granted.
    if (stores.device.getState().permissions.notifications === "undetermined")
      deviceMonitor.requestPermission("notifications").catch(reportError);
  }

  function submitForm() {
    if (stores.device.getState().restrictions.exactAlarms)
      setIsAlarmDialogVisible(true);
    else startTimer();
  }

  function openAlarmSettings() {
    setIsAlarmDialogVisible(false);
    services.restrictions.openSettings("exactAlarms").catch(reportError);
  }

  return (
    <Screen
      testID="check-in-screen"
      title={t("title")}
      footer={
        <Button
          icon="timer-outline"
          label={t("start")}
          isDisabled={isNoteTooLong}
          onPress={submitForm}
        />
      }
    >
      {notice}
      <ReminderOnlyBanner />
      <Text tone="muted">{t("intro")}</Text>
      <DurationPicker
        durationMs={durationMs}
        caption={t("deadline", {
          time: formatDueTime(deadlineMs, nowMs, i18n),
        })}
        onChange={setDurationMs}
      />
      <TextField
        label={t("note.label")}
        helper={t("note.helper")}
        error={
          isNoteTooLong
            ? t("note.tooLong", { max: MAX_NOTE_LENGTH })
            : undefined
        }
        value={note}
        onChangeText={setNote}
        enterKeyHint="done"
      />
      <CheckInPlan deadlineMs={deadlineMs} nowMs={nowMs} />
      <CheckInProblems />
      <ConfirmDialog
        isVisible={isAlarmDialogVisible}
        icon="alarm"
        title={t("exactAlarms.title")}
        message={t("exactAlarms.message")}
        confirmLabel={t("common:openSettings")}
        secondaryAction={{
          label: t("exactAlarms.startAnyway"),
          onPress: startTimer,
        }}
        onConfirm={openAlarmSettings}
        onDismiss={() => setIsAlarmDialogVisible(false)}
      />
      {discardDialog}
    </Screen>
  );
}

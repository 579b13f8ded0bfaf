import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { getScheduledMailStatus, REMINDER_LEAD_MS } from "~/checkIn/selectors";
import { Banner } from "~/components";
import { useCheckIn } from "~/hooks/useCheckIn";
import { useNow } from "~/hooks/useNow";

import { FailedAllClearBanner } from "./FailedAllClearBanner";
import { formatDueTime, formatDuration } from "./formatTimer";
import { getOutdatedSendAtMs } from "./getOutdatedSendAtMs";
import { UncancelledMailBanner } from "./UncancelledMailBanner";

/** Mounted only while a check-in is open, so that an idle Home has no 1 s interval. */
function TimerBanner() {
  const { t, i18n } = useTranslation("checkIn");
  const navigation = useNavigation();
  const nowMs = useNow(1000);
  const { runningCheckIn, missedCheckIn, completeCheckIn } = useCheckIn();
  const openCheckIn = () => navigation.navigate("CheckIn");

  if (missedCheckIn) {
    const { sendAtMs } = getScheduledMailStatus(missedCheckIn);
    return (
      <Banner
        tone="warning"
        icon="timer-alert-outline"
        title={t("missed.title")}
        message={t("banner.missed", {
          time: formatDueTime(sendAtMs, nowMs, i18n),
        })}
        onPress={openCheckIn}
      />
    );
  }
  if (!runningCheckIn) return null;

  const remainingMs = runningCheckIn.deadlineMs - nowMs;
  const outdatedSendAtMs = getOutdatedSendAtMs(runningCheckIn);
  const needsAttention =
    remainingMs <= REMINDER_LEAD_MS || outdatedSendAtMs !== null;
  return (
    <Banner
      tone={needsAttention ? "warning" : "info"}
      icon="timer-outline"
      title={t("banner.running", { duration: formatDuration(remainingMs, t) })}
      message={
        outdatedSendAtMs &&
        t("banner.outdatedMail", {
          time: formatDueTime(outdatedSendAtMs, nowMs, i18n),
        })
      }
      action={{ label: t("banner.complete"), onPress: completeCheckIn }}
      onPress={openCheckIn}
    />
  );
}

export function CheckInBanner() {
  const { runningCheckIn, missedCheckIn, uncancelledSendAtMs } = useCheckIn();
  return (
    <>
      {(runningCheckIn || missedCheckIn) && <TimerBanner />}
      {uncancelledSendAtMs !== null && (
        <UncancelledMailBanner sendAtMs={uncancelledSendAtMs} />
      )}
      <FailedAllClearBanner />
    </>
  );
}

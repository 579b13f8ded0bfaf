import { useTranslation } from "react-i18next";

import {
  getScheduledMailStatus,
  isRunning,
  selectBlockingCheckIn,
  selectCheckIns,
} from "~/checkIn/selectors";
import { useSnackbar } from "~/components";

import { useAppStore } from "./useAppStore";
import { useRuntime } from "./useRuntime";

/** Returns when the server would send the email of a timer that has ended, or null. */
function getUncancelledSendAtMs(outboxState) {
  const sendTimesMs = selectCheckIns(outboxState)
    .filter(({ endedAt }) => endedAt !== null)
    .map(getScheduledMailStatus)
    .filter(({ state, sendAtMs }) => state === "cancelling" && sendAtMs)
    .map(({ sendAtMs }) => sendAtMs);
  return sendTimesMs.length > 0 ? Math.min(...sendTimesMs) : null;
}

/**
 * Returns the check-in that awaits the user: a running one, or a missed one whose email the
 * server still holds. The latter depends on the time, so callers also use `useNow`.
 */
export function useCheckIn() {
  const { t } = useTranslation("checkIn");
  const runtime = useRuntime();
  const { showSnackbar } = useSnackbar();
  const outboxState = useAppStore("outbox");
  const checkIn = selectBlockingCheckIn(outboxState);
  const isOpen = checkIn?.endedAt === null;

  function completeCheckIn() {
    runtime.checkIn.completeCheckIn();
    showSnackbar({ message: t("completed") });
  }

  return {
    runningCheckIn: isOpen && isRunning(checkIn) ? checkIn : null,
    missedCheckIn: isOpen && !isRunning(checkIn) ? checkIn : null,
    uncancelledSendAtMs: getUncancelledSendAtMs(outboxState),
    completeCheckIn,
  };
}

import {
  getScheduledMailStatus,
  SCHEDULED_MAIL_DELAY_MS,
} from "~/checkIn/selectors";

/** Returns when the server would send an email from before the timer's extension, or null. */
export function getOutdatedSendAtMs(checkIn) {
  const { sendAtMs } = getScheduledMailStatus(checkIn);
  const currentSendAtMs = checkIn.deadlineMs + SCHEDULED_MAIL_DELAY_MS;
  return sendAtMs !== null && sendAtMs < currentSendAtMs ? sendAtMs : null;
}

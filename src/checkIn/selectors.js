import { selectEntries } from "~/delivery/createOutbox";
import { isOpenOnServer, isPending } from "~/delivery/delivery";

export const MIN_CHECK_IN_DURATION_MS = 5 * 60_000;
export const MAX_CHECK_IN_DURATION_MS = 24 * 60 * 60_000;
export const REMINDER_LEAD_MS = 2 * 60_000;
export const SCHEDULED_MAIL_DELAY_MS = 5 * 60_000;

/**
 * @typedef {object} CheckIn
 * @property {string} id
 * @property {string} startedAt
 * @property {number} deadlineMs
 * @property {string} note
 * @property {string | null} missedAt
 * @property {string | null} endedAt Set when the user checks in or ends the resulting alert.
 * @property {import("~/delivery/delivery").Delivery[]} deliveries Scheduled emails and their all-clears.
 */

/** Returns the check-ins, newest first. Like every `select` function here, it takes the outbox state. */
export const selectCheckIns = (outboxState) =>
  selectEntries(outboxState, "checkIn");

export const isRunning = (checkIn) =>
  checkIn.missedAt === null && checkIn.endedAt === null;

export const selectRunningCheckIn = (outboxState) =>
  selectCheckIns(outboxState).find(isRunning) ?? null;

/** Returns the running timer, or one whose email the server would still send. It needs the account. */
export function selectBlockingCheckIn(outboxState) {
  const hasFutureMail = (checkIn) =>
    checkIn.deliveries.some(
      (delivery) => isOpenOnServer(delivery) && delivery.sendAtMs > Date.now(),
    );
  return (
    selectCheckIns(outboxState).find(
      (checkIn) => isRunning(checkIn) || hasFutureMail(checkIn),
    ) ?? null
  );
}

/**
 * Describes the server's email for a check-in. `sendAtMs` is when an email would go
 * if nothing more reached the server, or null if none would.
 *
 * - "none": no email is or will be scheduled
 * - "scheduling": a new or extended timer has not been accepted by the server yet
 * - "scheduled": the server has accepted every email
 * - "cancelling": a check-in or extension has not reached the server yet
 * - "failed": the server refused an email; `error` is the delivery's error
 */
export function getScheduledMailStatus(checkIn) {
  const deliveries = checkIn.deliveries.filter(
    ({ kind }) => kind === "scheduled",
  );
  const heldByServer = deliveries.filter(isOpenOnServer);
  const sendAtMs =
    heldByServer.length > 0
      ? Math.min(...heldByServer.map((delivery) => delivery.sendAtMs))
      : null;
  const failedDelivery = deliveries.find(
    (delivery) =>
      delivery.state === "failed" && delivery.sendAtMs > checkIn.deadlineMs,
  );
  if (deliveries.some((delivery) => delivery.isCancelRequested))
    return { state: "cancelling", sendAtMs };
  if (deliveries.some(isPending)) return { state: "scheduling", sendAtMs };
  if (failedDelivery && checkIn.endedAt === null)
    return { state: "failed", sendAtMs, error: failedDelivery.error };
  return { state: sendAtMs === null ? "none" : "scheduled", sendAtMs };
}

/** Returns the failed all-clears of the newest check-in, whose email went before the user checked in. */
export function selectFailedAllClears(outboxState) {
  const deliveries = selectCheckIns(outboxState)[0]?.deliveries ?? [];
  return deliveries.filter(
    ({ kind, state }) => kind === "allClear" && state === "failed",
  );
}

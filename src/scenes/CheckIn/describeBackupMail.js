import { isSignedIn } from "~/account/isSignedIn";
import {
  getScheduledMailStatus,
  SCHEDULED_MAIL_DELAY_MS,
} from "~/checkIn/selectors";
import { getOutdatedSendAtMs } from "~/containers/CheckInBanner/getOutdatedSendAtMs";
import { isOpenOnServer } from "~/delivery/delivery";
import { listEnabledChannels } from "~/readiness/listUsableChannels";

/**
 * @typedef {object} BackupMail The email that the server sends if the phone cannot.
 * @property {string} name Its key under "mail" in the checkIn namespace.
 * @property {string[]} [names] The contacts who get it.
 * @property {number | null} [sendAtMs]
 * @property {string} [error] A delivery error.
 * @property {string} [route] The screen on which the user can make it possible.
 */

/** @returns {BackupMail} What a timer started now, and due at `deadlineMs`, would schedule. */
export function describePlannedMail({
  contacts,
  account,
  deadlineMs,
  isOnline,
}) {
  const names = contacts
    .filter((contact) => listEnabledChannels(contact).includes("email"))
    .map(({ name }) => name);
  if (names.length === 0) return { name: "noAddress", route: "Contacts" };
  if (!isSignedIn(account)) return { name: "signedOut", route: "SignIn" };
  return {
    name: isOnline ? "planned" : "plannedOffline",
    names,
    sendAtMs: deadlineMs + SCHEDULED_MAIL_DELAY_MS,
  };
}

/** @returns {BackupMail} What the server holds for the running `checkIn`. */
export function describeScheduledMail({ contacts, account, checkIn }) {
  const { state, sendAtMs, error } = getScheduledMailStatus(checkIn);
  const { deadlineMs, deliveries } = checkIn;
  const outdatedSendAtMs = getOutdatedSendAtMs(checkIn);

  if (state === "none") {
    const plannedMail = describePlannedMail({ contacts, account, deadlineMs });
    return plannedMail.route ? plannedMail : { name: "none" };
  }
  if (state === "failed") {
    return {
      name: "failed",
      error,
      sendAtMs: outdatedSendAtMs,
      route: error === "signedOut" ? "SignIn" : undefined,
    };
  }
  if (outdatedSendAtMs) return { name: "rescheduling", sendAtMs };
  if (state !== "scheduled") return { name: "scheduling" };
  const names = deliveries
    .filter(isOpenOnServer)
    .map(({ contactName }) => contactName);
  return { name: "scheduled", names, sendAtMs };
}

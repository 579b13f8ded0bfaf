const APPEARANCE_BY_STATUS = {
  sending: { tone: "info", icon: "progress-upload" },
  offline: { tone: "warning", icon: "wifi-off" },
  retrying: { tone: "warning", icon: "clock-outline" },
  sent: { tone: "success", icon: "check" },
  partial: { tone: "error", icon: "alert-circle-outline" },
  failed: { tone: "error", icon: "alert-circle-outline" },
};

function getStatus({ state, error, failedRecipients }, recipients) {
  if (state === "sent" || state === "sending") return state;
  if (state === "queued") {
    if (error === null) return "sending";
    return error === "offline" ? "offline" : "retrying";
  }
  return failedRecipients?.length < recipients.length ? "partial" : "failed";
}

/**
 * Returns what the screens show for a photo mail. `messageKey` is in the
 * `photoMail` namespace. `unreachedRecipients` is empty once it is sent.
 */
export function describePhotoMail({ recipients, deliveries: [delivery] }) {
  const status = getStatus(delivery, recipients);
  const isFailed = delivery.state === "failed";
  return {
    ...APPEARANCE_BY_STATUS[status],
    status,
    isFailed,
    messageKey: isFailed
      ? `errors.${delivery.error}`
      : `status.${status}.message`,
    needsSignIn: delivery.error === "signedOut",
    unreachedRecipients:
      status === "sent" ? [] : (delivery.failedRecipients ?? recipients),
  };
}

const STATUS_APPEARANCES = {
  queued: { tone: "warning", icon: "clock-outline" },
  sending: { tone: "info", icon: "send-outline" },
  sent: { tone: "success", icon: "check" },
  delivered: { tone: "success", icon: "check-all" },
  failed: { tone: "error", icon: "alert-circle-outline" },
  cancelled: { tone: "neutral", icon: "close" },
  unknown: { tone: "warning", icon: "help-circle-outline" },
};

function getReason({ state, error, usesComposer, chunkIndex, chunkCount }, t) {
  if (state === "cancelled") return null;
  if (usesComposer && state !== "failed")
    return t(`delivery.composer.${state}`);
  if (state === "sent") return null;
  if (state === "unknown") return t("delivery.reason.noConfirmation");
  // A queued delivery uses the "_queued" wording of its error where there is one.
  if (error && state !== "sending")
    return t(`delivery.reason.${error}`, { context: state });
  return chunkCount > 1
    ? t("delivery.chunkProgress", { number: chunkIndex + 1, total: chunkCount })
    : null;
}

/**
 * Describes `delivery` in the user's words. `t` is bound to the alert namespace.
 *
 * @returns {{ tone: string, icon: string, status: string, detail: string, accessibleName: string }}
 */
export function describeDelivery(delivery, t) {
  const statusName = delivery.deliveredAt ? "delivered" : delivery.state;
  const subject = t(`delivery.subject.${delivery.kind}.${delivery.channel}`);
  const status = t(`delivery.status.${statusName}`);
  const detail = [subject, getReason(delivery, t)].filter(Boolean).join(" · ");
  return {
    ...STATUS_APPEARANCES[statusName],
    status,
    detail,
    accessibleName: `${delivery.contactName}, ${detail}, ${status}`,
  };
}

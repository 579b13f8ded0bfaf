import { useTranslation } from "react-i18next";

import { Banner } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";

export function SmsPermissionWarning({ deliveries }) {
  const { t } = useTranslation("alert");
  const { deviceMonitor } = useRuntime();
  const permission = useAppStore(
    "device",
    (state) => state.permissions.sendSms,
  );
  const hasBlockedText = deliveries.some(
    ({ state, error }) => state === "failed" && error === "noPermission",
  );
  if (!hasBlockedText || permission === "granted") return null;

  const usesEmail = deliveries.some(
    ({ channel, state }) => channel === "email" && state !== "failed",
  );
  return (
    <Banner
      tone="warning"
      message={t(
        usesEmail ? "status.smsBlockedEmailOnly" : "status.smsBlocked",
      )}
      action={{
        label: t(
          permission === "blocked" ? "common:openSettings" : "common:allow",
        ),
        onPress: () => deviceMonitor.requestPermission("sendSms"),
      }}
    />
  );
}

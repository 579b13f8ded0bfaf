import { useTranslation } from "react-i18next";

import { Banner } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";

export function SmsPermissionWarning({ alertId, deliveries }) {
  const { t } = useTranslation("alert");
  const { deviceMonitor, engine } = useRuntime();
  const reportError = useErrorSnackbar(t("readiness:settingsFailed"));
  const permission = useAppStore(
    "device",
    (state) => state.permissions.sendSms,
  );
  const blockedTexts = deliveries.filter(
    ({ state, error }) => state === "failed" && error === "noPermission",
  );
  if (blockedTexts.length === 0 || permission === "granted") return null;

  async function allowTexts() {
    if ((await deviceMonitor.requestPermission("sendSms")) !== "granted")
      return;
    blockedTexts.forEach(({ id }) => engine.retryDelivery(alertId, id));
  }

  const usesEmail = deliveries.some(
    ({ channel, state }) => channel === "email" && state !== "failed",
  );
  const action = {
    label: t(permission === "blocked" ? "common:openSettings" : "common:allow"),
    onPress: () => allowTexts().catch(reportError),
  };
  return (
    <Banner
      tone="warning"
      message={t(
        usesEmail ? "status.smsBlockedEmailOnly" : "status.smsBlocked",
      )}
      action={permission === "unavailable" ? undefined : action}
    />
  );
}

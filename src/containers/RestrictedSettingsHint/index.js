import { useTranslation } from "react-i18next";

import { Banner } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";
import { isPermissionRefused } from "~/readiness/permissionStatus";

const SMS_PERMISSIONS = ["sendSms", "receiveSms"];

/**
 * Android 15 refuses SMS permissions to an app installed from a file. The menu item that lifts
 * this exists only after a refused request, so nothing is rendered before one.
 */
export function RestrictedSettingsHint({ permissionName }) {
  const { t } = useTranslation("readiness");
  const { services } = useRuntime();
  const reportError = useErrorSnackbar(t("settingsFailed"));
  const isRefused = useAppStore("device", ({ permissions }) =>
    isPermissionRefused(permissions[permissionName]),
  );
  if (!SMS_PERMISSIONS.includes(permissionName) || !isRefused) return null;
  return (
    <Banner
      title={t("restrictedSettings.title")}
      message={t("restrictedSettings.message")}
      action={{
        label: t("restrictedSettings.action"),
        onPress: () => services.permissions.openSettings().catch(reportError),
      }}
    />
  );
}

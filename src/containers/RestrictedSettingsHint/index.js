import { useTranslation } from "react-i18next";

import { Banner } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";

const SMS_PERMISSIONS = ["sendSms", "receiveSms"];

/**
 * Android 15 refuses SMS permissions to an app installed from a file. The menu item that lifts
 * this exists only after a refused request, so nothing is rendered before one.
 */
export function RestrictedSettingsHint({ permissionName }) {
  const { t } = useTranslation("sound");
  const { services } = useRuntime();
  const isRefused = useAppStore("device", ({ permissions }) =>
    ["denied", "blocked"].includes(permissions[permissionName]),
  );
  if (!SMS_PERMISSIONS.includes(permissionName) || !isRefused) return null;
  return (
    <Banner
      title={t("remote.restrictedTitle")}
      message={t("remote.restrictedMessage")}
      action={{
        label: t("remote.appInfo"),
        onPress: () => services.permissions.openSettings(),
      }}
    />
  );
}

import { useTranslation } from "react-i18next";

import { Banner } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";

export function ServiceStatus() {
  const { t } = useTranslation("triggers");
  const { deviceMonitor, services } = useRuntime();
  const reportError = useErrorSnackbar(t("readiness:settingsFailed"));
  const { isPowerButtonRunning, permissions } = useAppStore("device");

  async function requestBackgroundLocation() {
    // Android grants background location only in a second request, after the foreground one.
    if (permissions.location !== "granted") {
      const status = await deviceMonitor.requestPermission("location");
      if (status !== "granted") return;
    }
    await deviceMonitor.requestPermission("backgroundLocation");
  }

  return (
    <>
      {isPowerButtonRunning ? (
        <Banner
          tone="success"
          title={t("power.running")}
          message={t("power.pattern")}
        />
      ) : (
        <Banner
          tone="error"
          title={t("power.stoppedTitle")}
          message={t("power.stoppedMessage")}
          action={{
            label: t("common:openSettings"),
            onPress: () =>
              services.restrictions.openSettings("battery").catch(reportError),
          }}
        />
      )}
      {!["granted", "unavailable"].includes(permissions.backgroundLocation) && (
        <Banner
          icon="map-marker-outline"
          title={t("power.location.title")}
          message={t("power.location.message")}
          action={{
            label: t(
              permissions.backgroundLocation === "blocked"
                ? "common:openSettings"
                : "common:allow",
            ),
            onPress: () => requestBackgroundLocation().catch(reportError),
          }}
        />
      )}
    </>
  );
}

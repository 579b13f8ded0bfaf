import { useTranslation } from "react-i18next";

import { useAppStore } from "./useAppStore";
import { useErrorSnackbar } from "./useErrorSnackbar";
import { useRuntime } from "./useRuntime";

/** Returns `{ icon, title, message, action }` for a missing permission or a disabled location service, or null. */
export function useLocationAccessProblem() {
  const { t } = useTranslation("location");
  const { services, deviceMonitor } = useRuntime();
  const reportError = useErrorSnackbar(t("readiness:settingsFailed"));
  const { permissions, isLocationServiceEnabled, isLoaded } =
    useAppStore("device");

  const createProblem = (name, icon, resolveProblem) => ({
    icon,
    title: t(`${name}.title`),
    message: t(`${name}.message`),
    action: {
      label: t(`${name}.action`),
      onPress: () => resolveProblem().catch(reportError),
    },
  });

  if (!isLoaded) return null;
  if (permissions.location !== "granted") {
    return createProblem(
      permissions.location === "blocked" ? "blocked" : "notAllowed",
      "map-marker-off-outline",
      () => deviceMonitor.requestPermission("location"),
    );
  }
  if (!isLocationServiceEnabled) {
    return createProblem("serviceOff", "crosshairs-off", () =>
      services.location.openServiceSettings(),
    );
  }
  return null;
}

import { useTranslation } from "react-i18next";

import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";

/** Returns `{ icon, title, message, action }` for what keeps the phone from locating, or null. */
export function useAccessProblem() {
  const { t } = useTranslation("location");
  const { services, deviceMonitor } = useRuntime();
  const { permissions, isLocationServiceEnabled, isLoaded } =
    useAppStore("device");

  const createProblem = (name, icon, onPress) => ({
    icon,
    title: t(`${name}.title`),
    message: t(`${name}.message`),
    action: { label: t(`${name}.action`), onPress },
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

import { useTranslation } from "react-i18next";

import { useSnackbar } from "~/components";
import { canDisableTrigger } from "~/triggers/canDisableTrigger";

import { useAppStore } from "./useAppStore";
import { useRuntime } from "./useRuntime";

/** Returns the trigger settings and their setter, which refuses to disable the last usable one. */
export function useTriggers() {
  const { t } = useTranslation("triggers");
  const { services, stores } = useRuntime();
  const { showSnackbar } = useSnackbar();
  const triggers = useAppStore("settings", (state) => state.triggers);

  function setTriggerEnabled(name, isEnabled) {
    const isAllowed =
      isEnabled ||
      canDisableTrigger(name, {
        triggers,
        notificationPermission:
          stores.device.getState().permissions.notifications,
        hasPowerButton: services.powerButton.isAvailable,
      });
    if (!isAllowed) {
      showSnackbar({ message: t("settings.lastTrigger") });
      return;
    }
    stores.settings.setState({ triggers: { ...triggers, [name]: isEnabled } });
  }

  return { triggers, setTriggerEnabled };
}

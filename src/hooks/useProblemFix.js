import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useAppStore } from "./useAppStore";
import { useErrorSnackbar } from "./useErrorSnackbar";
import { useRuntime } from "./useRuntime";

/**
 * Returns the button that fixes a readiness problem. `shortLabel` is for a banner, and is empty
 * when the button makes sense only beside the problem's message.
 *
 * @returns {{ label: string, shortLabel: string, onPress: () => void }}
 */
export function useProblemFix({ name, fix: { type, target } }) {
  const { t } = useTranslation("readiness");
  const { deviceMonitor, services, stores } = useRuntime();
  const navigation = useNavigation();
  const reportError = useErrorSnackbar(t("settingsFailed"));
  const isBlocked = useAppStore(
    "device",
    ({ permissions }) =>
      type === "permission" && permissions[target] === "blocked",
  );
  const handlers = {
    route: () => navigation.navigate(target),
    permission: () =>
      deviceMonitor.requestPermission(target).catch(reportError),
    restriction: () =>
      services.restrictions.openSettings(target).catch(reportError),
    locationService: () =>
      services.location.openServiceSettings().catch(reportError),
    appSettings: () => services.permissions.openSettings().catch(reportError),
    disableTestMode: () => stores.settings.setState({ testModeUntilMs: null }),
    dismissUnreadableData: () =>
      stores.settings.setState({
        dismissedUnreadableKeys: stores.storageStatus.getState().unreadableKeys,
      }),
  };
  const shortLabelKey = `problems.${name}.shortAction`;

  return {
    label: t(isBlocked ? "common:openSettings" : `problems.${name}.action`),
    shortLabel: isBlocked ? "" : t(shortLabelKey, { defaultValue: "" }),
    onPress: handlers[type],
  };
}

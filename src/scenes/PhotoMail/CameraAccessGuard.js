import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { isSignedIn } from "~/account/isSignedIn";
import { useAppStore } from "~/hooks/useAppStore";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";

import { BlockedStep } from "./BlockedStep";

/** Renders `children` once the user has signed in and allowed the camera. */
export function CameraAccessGuard({ children }) {
  const { t } = useTranslation("readiness");
  const navigation = useNavigation();
  const { deviceMonitor } = useRuntime();
  const reportError = useErrorSnackbar(t("settingsFailed"));
  const hasSession = useAppStore("account", isSignedIn);
  const permission = useAppStore(
    "device",
    (state) => state.permissions.camera ?? "undetermined",
  );

  if (!hasSession) {
    return (
      <BlockedStep
        reason="signedOut"
        icon="email-fast-outline"
        onResolve={() => navigation.navigate("SignIn")}
      />
    );
  }
  if (permission === "granted") return children;
  if (permission === "unavailable") {
    return <BlockedStep reason="unavailable" icon="camera-off-outline" />;
  }
  return (
    <BlockedStep
      reason={permission}
      icon={
        permission === "undetermined" ? "camera-outline" : "camera-lock-outline"
      }
      onResolve={() =>
        deviceMonitor.requestPermission("camera").catch(reportError)
      }
    />
  );
}

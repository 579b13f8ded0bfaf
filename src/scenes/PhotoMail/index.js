import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { isSignedIn } from "~/account/isSignedIn";
import { useAppStore } from "~/hooks/useAppStore";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";

import { BlockedStep } from "./BlockedStep";
import { CameraStep } from "./CameraStep";
import { PreviewStep } from "./PreviewStep";
import { ResultStep } from "./ResultStep";

const INITIAL_CAMERA_OPTIONS = { facing: "back", isFlashOn: false };

export function PhotoMail() {
  const { t } = useTranslation("readiness");
  const navigation = useNavigation();
  const { deviceMonitor } = useRuntime();
  const reportError = useErrorSnackbar(t("settingsFailed"));
  const hasSession = useAppStore("account", isSignedIn);
  const permission = useAppStore("device", (state) => state.permissions.camera);
  const [cameraOptions, setCameraOptions] = useState(INITIAL_CAMERA_OPTIONS);
  const [photo, setPhoto] = useState(null);
  const [entryId, setEntryId] = useState(null);
  const entry = useAppStore("outbox", (state) => state.entries[entryId]);

  function showResult(id) {
    setEntryId(id);
    setPhoto(null);
  }

  // Checked before the session and the permission, so that losing either keeps the photo.
  if (photo) {
    return (
      <PreviewStep
        photo={photo}
        onRetake={() => setPhoto(null)}
        onQueued={showResult}
      />
    );
  }
  if (entry) {
    return <ResultStep entry={entry} onTakeAnother={() => setEntryId(null)} />;
  }
  if (!hasSession) {
    return (
      <BlockedStep
        reason="signedOut"
        icon="email-fast-outline"
        onResolve={() => navigation.navigate("SignIn")}
      />
    );
  }
  if (permission === "unavailable") {
    return <BlockedStep reason="unavailable" icon="camera-off-outline" />;
  }
  if (permission !== "granted") {
    const reason = permission ?? "undetermined";
    return (
      <BlockedStep
        reason={reason}
        icon={
          reason === "undetermined" ? "camera-outline" : "camera-lock-outline"
        }
        onResolve={() =>
          deviceMonitor.requestPermission("camera").catch(reportError)
        }
      />
    );
  }
  return (
    <CameraStep
      options={cameraOptions}
      onChangeOptions={setCameraOptions}
      onCapture={setPhoto}
    />
  );
}

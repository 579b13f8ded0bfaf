import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSnackbar } from "~/components";
import { useRuntime } from "~/hooks/useRuntime";

import { BlockedStep } from "./BlockedStep";
import { CameraControls } from "./CameraControls";
import { CaptureScreen } from "./CaptureScreen";
import { PhotoFrame } from "./PhotoFrame";
import { RecipientsCard } from "./RecipientsCard";

export function CameraStep({ options, onChangeOptions, onCapture }) {
  const { t } = useTranslation("photoMail");
  const { CameraView } = useRuntime().services.camera;
  const { showSnackbar } = useSnackbar();
  const isFocused = useIsFocused();
  const cameraRef = useRef(null);
  const [cameraState, setCameraState] = useState("starting");
  const { facing, isFlashOn } = options;

  // The camera is released under another screen, where the siren may need the torch.
  useFocusEffect(useCallback(() => () => setCameraState("starting"), []));

  async function capturePhoto() {
    setCameraState("capturing");
    try {
      onCapture(await cameraRef.current.takePhoto());
    } catch {
      setCameraState("ready");
      showSnackbar({ message: t("camera.captureFailed") });
    }
  }

  if (cameraState === "failed") {
    return (
      <BlockedStep
        reason="cameraFailed"
        icon="camera-off-outline"
        onResolve={() => setCameraState("starting")}
      />
    );
  }

  const controls = (
    <CameraControls
      isFlashOn={isFlashOn}
      canCapture={cameraState === "ready"}
      onCapture={capturePhoto}
      onToggleFlash={() => onChangeOptions({ facing, isFlashOn: !isFlashOn })}
      onFlip={() =>
        onChangeOptions({
          isFlashOn,
          facing: facing === "back" ? "front" : "back",
        })
      }
    />
  );

  return (
    <CaptureScreen footer={controls}>
      <PhotoFrame>
        {isFocused && (
          <CameraView
            ref={cameraRef}
            facing={facing}
            isFlashOn={isFlashOn}
            onReady={() => setCameraState("ready")}
            onError={() => setCameraState("failed")}
          />
        )}
      </PhotoFrame>
      <RecipientsCard lineCount={1} />
    </CaptureScreen>
  );
}

import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

import { useRuntime } from "~/hooks/useRuntime";

import { BlockedStep } from "./BlockedStep";
import { CameraControls } from "./CameraControls";
import { CaptureScreen } from "./CaptureScreen";
import { PhotoFrame } from "./PhotoFrame";
import { RecipientsCard } from "./RecipientsCard";

export function CameraStep({
  options,
  isCapturing,
  onChangeOptions,
  onCapture,
}) {
  const { CameraView } = useRuntime().services.camera;
  const isFocused = useIsFocused();
  const cameraRef = useRef(null);
  const [cameraState, setCameraState] = useState("starting");
  const { facing, isFlashOn } = options;

  // The camera is released under another screen, where the siren may need the torch.
  useFocusEffect(useCallback(() => () => setCameraState("starting"), []));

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
      canCapture={cameraState === "ready" && !isCapturing}
      onCapture={() => onCapture(cameraRef.current)}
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

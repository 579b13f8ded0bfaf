import { CameraView as ExpoCameraView } from "expo-camera";
import { File } from "expo-file-system";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

function CameraView({ ref, facing, isFlashOn, onReady, onError }) {
  const cameraRef = useRef(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // A shutter sound could reveal a user who is hiding.
      const { uri, width, height } = await cameraRef.current.takePictureAsync({
        shutterSound: false,
      });
      // The full-size file would otherwise stay in the cache directory.
      const deleteFile = async () => new File(uri).delete();
      return { uri, width, height, deleteFile };
    },
  }));
  const enabledFlashMode = facing === "front" ? "screen" : "on";

  return (
    <ExpoCameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      flash={isFlashOn ? enabledFlashMode : "off"}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const camera = { CameraView };

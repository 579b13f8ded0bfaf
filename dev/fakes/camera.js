import { useEffect, useEffectEvent, useImperativeHandle, useMemo } from "react";
import { Image, StyleSheet } from "react-native";

import { drawCameraScene } from "./cameraScene";

const VIEWFINDER_SIZE = { width: 900, height: 1200 };

function createSceneUri(size, facing) {
  return typeof document === "undefined"
    ? `file:///cache/${facing}-camera.jpg`
    : drawCameraScene({ ...size, isMirrored: facing === "front" });
}

/**
 * A camera that shows a drawn scene. `captures` lists the `facing`, `isFlashOn` and
 * `isDeleted` of each photo. `failure` is null, "start" or "capture".
 */
export function createFakeCamera() {
  const switches = { photoSize: { width: 3024, height: 4032 }, failure: null };
  const captures = [];

  function CameraView({ ref, facing, isFlashOn, onReady, onError }) {
    const uri = useMemo(
      () => createSceneUri(VIEWFINDER_SIZE, facing),
      [facing],
    );
    const reportStart = useEffectEvent(() =>
      switches.failure === "start"
        ? onError(new Error("The camera is in use."))
        : onReady(),
    );
    useEffect(() => {
      reportStart();
    }, []);
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        const { failure, photoSize } = switches;
        if (failure === "capture") throw new Error("Image capture failed.");
        const capture = { facing, isFlashOn, isDeleted: false };
        captures.push(capture);
        return {
          ...photoSize,
          uri: createSceneUri(photoSize, facing),
          async deleteFile() {
            capture.isDeleted = true;
          },
        };
      },
    }));
    return <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
  }

  return {
    CameraView,
    captures,
    setSwitches: (changes) => Object.assign(switches, changes),
  };
}

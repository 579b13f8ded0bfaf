import { useEffect } from "react";

import { subscribeToAndroidEvent, wayflareAndroid } from "./wayflareAndroid";

function TorchView({ isOn }) {
  useEffect(() => {
    if (!isOn) return undefined;
    wayflareAndroid.setTorch(true);
    return () => wayflareAndroid.setTorch(false);
  }, [isOn]);
  return null;
}

export const soundAndroid = {
  controlsVolume: true,
  play: (name) => wayflareAndroid.playSound(name),
  stop: () => wayflareAndroid.stopSound(),
  getPlayingName: () => wayflareAndroid.getPlayingSoundName(),
  onChange: (listener) =>
    subscribeToAndroidEvent("onSoundChange", ({ name }) => listener(name)),
  TorchView,
};

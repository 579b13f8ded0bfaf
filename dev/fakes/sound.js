import { useEffect } from "react";

export function createFakeSound(phone, appProcess) {
  function TorchView({ isOn }) {
    useEffect(() => {
      phone.setState({ isTorchOn: isOn });
      return () => phone.setState({ isTorchOn: false });
    }, [isOn]);
    return null;
  }

  return {
    controlsVolume: phone.isAndroid(),
    play(playingSound) {
      if (phone.getState().hasSoundFailure) {
        throw new Error(`The player of sound "${playingSound}" did not start.`);
      }
      phone.setState({ playingSound });
    },
    stop: () => phone.setState({ playingSound: null }),
    getPlayingName: () => phone.getState().playingSound,
    onChange: (listener) => appProcess.subscribe("playingSound", listener),
    TorchView,
  };
}

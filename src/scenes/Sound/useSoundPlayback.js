import { useCallback, useEffect, useState } from "react";

import { usePlayingSoundName } from "~/hooks/usePlayingSoundName";
import { useRuntime } from "~/hooks/useRuntime";

/**
 * Plays the sound `name` from mount, with the screen kept awake. Unmounting stops it, so no
 * sound outlives its Stop button. `status` is "starting", "playing", "stopped" or "failed".
 */
export function useSoundPlayback(name) {
  const { screen, sound } = useRuntime().services;
  const isPlaying = usePlayingSoundName() === name;
  const [idleStatus, setIdleStatus] = useState("starting");

  const startSound = useCallback(
    () =>
      sound.play(name).then(
        () => setIdleStatus("stopped"),
        () => setIdleStatus("failed"),
      ),
    [name, sound],
  );

  useEffect(() => {
    startSound();
    return () => {
      sound.stop();
    };
  }, [sound, startSound]);

  useEffect(() => {
    if (!isPlaying) return undefined;
    screen.setKeepAwake(true);
    return () => {
      screen.setKeepAwake(false);
    };
  }, [isPlaying, screen]);

  return {
    status: isPlaying ? "playing" : idleStatus,
    startSound,
    stopSound: () => sound.stop(),
  };
}

import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import { usePlayingSoundName } from "~/hooks/usePlayingSoundName";
import { useRuntime } from "~/hooks/useRuntime";
import { logError } from "~/runtime/logError";

/**
 * Plays the sound `name` from mount, with the screen kept awake. Leaving stops it, so no
 * sound outlives its Stop button. `status` is "starting", "playing", "stopped" or "failed".
 */
export function useSoundPlayback(name) {
  const { screen, sound } = useRuntime().services;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPlaying = usePlayingSoundName() === name;
  const [idleStatus, setIdleStatus] = useState("starting");

  const startSound = useCallback(
    () =>
      sound.play(name).then(
        () => setIdleStatus("stopped"),
        (error) => {
          logError(error);
          setIdleStatus("failed");
        },
      ),
    [name, sound],
  );

  useEffect(() => {
    let isReleased = false;
    // Unmounting follows the closing animation, when another screen may already own the player.
    function releaseSound() {
      if (!isReleased) sound.stop();
      isReleased = true;
    }
    startSound();
    const unsubscribe = navigation.addListener("beforeRemove", releaseSound);
    return () => {
      unsubscribe();
      releaseSound();
    };
  }, [navigation, sound, startSound]);

  useEffect(() => {
    if (!isPlaying || !isFocused) return undefined;
    screen.setKeepAwake(true);
    return () => {
      screen.setKeepAwake(false);
    };
  }, [isFocused, isPlaying, screen]);

  return {
    status: isPlaying ? "playing" : idleStatus,
    startSound,
    stopSound: () => sound.stop(),
  };
}

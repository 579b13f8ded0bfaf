import { useEffect, useState } from "react";

import { useRuntime } from "./useRuntime";

/** Returns "siren" or "whistle" while that sound plays, whatever started it, and null otherwise. */
export function usePlayingSoundName() {
  const { sound } = useRuntime().services;
  const [playingName, setPlayingName] = useState(null);

  useEffect(() => {
    let hasChanged = false;
    sound.getPlayingName().then((initialName) => {
      if (!hasChanged) setPlayingName(initialName);
    });
    return sound.onChange((name) => {
      hasChanged = true;
      setPlayingName(name);
    });
  }, [sound]);

  return playingName;
}

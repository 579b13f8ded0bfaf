import { useEffect, useState, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";

import { useRuntime } from "~/hooks/useRuntime";
import { useAppTheme } from "~/theme";

// 2 Hz in white stays under the seizure threshold of WCAG 2.3.1, which is stricter for red.
const LIT_DURATION_MS = 200;
const UNLIT_DURATION_MS = 300;

function StrobeLight() {
  const { TorchView } = useRuntime().services.sound;
  const { colors } = useAppTheme();
  const [isLit, setIsLit] = useState(false);

  // Each timeout starts after the previous render, so a delayed phase never shortens the next.
  useEffect(() => {
    const durationMs = isLit ? LIT_DURATION_MS : UNLIT_DURATION_MS;
    const timer = setTimeout(() => setIsLit(!isLit), durationMs);
    return () => clearTimeout(timer);
  }, [isLit]);

  return (
    <>
      <TorchView isOn={isLit} />
      {isLit && (
        <View
          testID="strobe-flash"
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.onColor }]}
        />
      )}
    </>
  );
}

/** Flashes the screen and the torch. Timers pause in the background, so it unmounts the torch there. */
export function Strobe() {
  const { lifecycle } = useRuntime().services;
  const isForeground = useSyncExternalStore(
    lifecycle.onChange,
    lifecycle.isForeground,
  );
  return isForeground ? <StrobeLight /> : null;
}

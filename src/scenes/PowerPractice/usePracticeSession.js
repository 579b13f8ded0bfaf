import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useNow } from "~/hooks/useNow";
import { useRuntime } from "~/hooks/useRuntime";

// Practice suppresses the real trigger, so it must not last while the screen is forgotten.
const PRACTICE_DURATION_MS = 60_000;

/**
 * Keeps practice mode on while the screen is focused, up to a timeout. It stays on in the
 * background, because every other press locks the phone.
 * `status` is "waiting", "counting", "complete" or "ended".
 */
export function usePracticeSession() {
  const { powerButton } = useRuntime().services;
  const isFocused = useIsFocused();
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [lastPress, setLastPress] = useState(null);
  const hasEnded = useNow(1000) >= startedAtMs + PRACTICE_DURATION_MS;

  useEffect(() => {
    if (hasEnded || !isFocused) return undefined;
    powerButton.setPracticeMode(true);
    // Unlocking the phone to see the result is another press, which must not erase a success.
    const unsubscribe = powerButton.onPracticePress((press) =>
      setLastPress((previous) => (previous?.isComplete ? previous : press)),
    );
    return () => {
      unsubscribe();
      powerButton.setPracticeMode(false);
    };
  }, [hasEnded, isFocused, powerButton, startedAtMs]);

  function getStatus() {
    if (hasEnded) return "ended";
    if (!lastPress) return "waiting";
    return lastPress.isComplete ? "complete" : "counting";
  }

  function restartSession() {
    setLastPress(null);
    setStartedAtMs(Date.now());
  }

  return {
    status: getStatus(),
    pressCount: lastPress?.pressCount ?? 0,
    restartSession,
  };
}

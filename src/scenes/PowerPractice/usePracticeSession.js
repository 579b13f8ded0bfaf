import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useRuntime } from "~/hooks/useRuntime";

const NO_ATTEMPT = { pressCount: 0, isComplete: false };

function getStatus({ pressCount, isComplete }) {
  if (isComplete) return "complete";
  return pressCount === 0 ? "waiting" : "counting";
}

/**
 * Keeps practice mode on while the screen is focused. The first press locks the phone, so it stays
 * on in the background, where the native service suspends it after 1 min.
 */
export function usePracticeSession() {
  const { powerButton } = useRuntime().services;
  const [bestAttempt, setBestAttempt] = useState(NO_ATTEMPT);

  useFocusEffect(
    useCallback(() => {
      powerButton.setPracticeMode(true);
      // Waking the phone to see the result is another press, which must not replace that result.
      const unsubscribe = powerButton.onPracticePress((attempt) =>
        setBestAttempt((best) =>
          attempt.pressCount > best.pressCount ? attempt : best,
        ),
      );
      return () => {
        unsubscribe();
        powerButton.setPracticeMode(false);
      };
    }, [powerButton]),
  );

  return {
    status: getStatus(bestAttempt),
    pressCount: bestAttempt.pressCount,
    resetAttempt: () => setBestAttempt(NO_ATTEMPT),
  };
}

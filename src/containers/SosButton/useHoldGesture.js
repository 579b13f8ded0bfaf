import { useEffect, useRef, useState } from "react";
import { Animated, Easing } from "react-native";

const HOLD_DURATION_MS = 2_000;
const TICK_INTERVAL_MS = 500;
const RESET_DURATION_MS = 150;

/**
 * Tracks a press that must last HOLD_DURATION_MS. Timers decide completion, not the animation,
 * which the system may skip or shorten.
 */
export function useHoldGesture({
  onStart,
  onTick,
  onComplete,
  onEarlyRelease,
}) {
  const [progress] = useState(() => new Animated.Value(0));
  const [isHolding, setIsHolding] = useState(false);
  const timers = useRef(null);

  function animateProgress(toValue, duration) {
    Animated.timing(progress, {
      toValue,
      duration,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
  }

  function resetHold() {
    clearTimers(timers);
    setIsHolding(false);
    animateProgress(0, RESET_DURATION_MS);
  }

  function startHold() {
    clearTimers(timers);
    timers.current = {
      completion: setTimeout(() => {
        resetHold();
        onComplete();
      }, HOLD_DURATION_MS),
      tick: setInterval(onTick, TICK_INTERVAL_MS),
    };
    setIsHolding(true);
    animateProgress(1, HOLD_DURATION_MS);
    onStart();
  }

  function releaseHold() {
    if (!timers.current) return;
    resetHold();
    onEarlyRelease();
  }

  useEffect(() => () => clearTimers(timers), []);

  return { progress, isHolding, startHold, releaseHold };
}

function clearTimers(timers) {
  clearTimeout(timers.current?.completion);
  clearInterval(timers.current?.tick);
  timers.current = null;
}

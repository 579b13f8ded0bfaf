import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Easing, View } from "react-native";

import { Icon, ProgressRing, Text } from "~/components";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import { useCountdownSeconds } from "~/hooks/useCountdownSeconds";
import { useIsShortWindow } from "~/hooks/useIsShortWindow";
import { useReduceMotion } from "~/hooks/useReduceMotion";
import { useAppTheme } from "~/theme";

const RING_SIZE = 252;
const COMPACT_RING_SIZE = 200;
const RING_THICKNESS = 12;

export function CountdownRing({ alert }) {
  const { t } = useTranslation("alert");
  const { colors } = useAppTheme();
  const isMotionReduced = useReduceMotion();
  const size = useIsShortWindow() ? COMPACT_RING_SIZE : RING_SIZE;
  const secondCount = useCountdownSeconds(alert);
  const [progress] = useState(() => new Animated.Value(1));
  const { countdownEndsAtMs, countdownDurationMs } = alert;

  // Restarted each second from the stored deadline, so the ring is right after the app was paused.
  useEffect(() => {
    const remainingMs = Math.max(0, countdownEndsAtMs - Date.now());
    progress.setValue(remainingMs && remainingMs / countdownDurationMs);
    if (isMotionReduced) return undefined;
    const animation = Animated.timing(progress, {
      toValue: 0,
      duration: remainingMs,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [
    progress,
    countdownEndsAtMs,
    countdownDurationMs,
    secondCount,
    isMotionReduced,
  ]);

  const label =
    secondCount > 0
      ? t("countdown.secondsLeft", { count: secondCount })
      : t("countdown.waiting");
  useAnnouncement(label);

  return (
    <View accessible role="timer" aria-label={label}>
      <ProgressRing
        progress={progress}
        size={size}
        thickness={RING_THICKNESS}
        color={colors.onColor}
        trackColor={colors.onColorTrack}
      >
        {secondCount > 0 ? (
          <Text
            variant="display"
            tone="onColor"
            allowFontScaling={false}
            style={{ fontSize: size * 0.52, lineHeight: size * 0.7 }}
          >
            {secondCount}
          </Text>
        ) : (
          <Icon name="crosshairs-gps" size={size * 0.36} tone="onColor" />
        )}
      </ProgressRing>
    </View>
  );
}

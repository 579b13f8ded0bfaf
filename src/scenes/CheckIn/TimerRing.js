import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, View } from "react-native";

import { REMINDER_LEAD_MS } from "~/checkIn/selectors";
import { ProgressRing, Text } from "~/components";
import {
  formatDuration,
  formatTimeLeft,
} from "~/containers/CheckInBanner/formatTimer";
import { sizes, spacing, useAppTheme } from "~/theme";

const RING_SIZE = sizes.illustration + 2 * spacing.xl;

export function TimerRing({ checkIn: { startedAt, deadlineMs }, nowMs }) {
  const { t } = useTranslation("checkIn");
  const { tones } = useAppTheme();
  const startedAtMs = Date.parse(startedAt);
  // `nowMs` can predate the start by one tick.
  const remainingMs = deadlineMs - Math.max(nowMs, startedAtMs);
  const fraction = remainingMs / (deadlineMs - startedAtMs);
  const [progress] = useState(() => new Animated.Value(fraction));
  useEffect(() => progress.setValue(fraction), [progress, fraction]);
  const tone = tones[remainingMs <= REMINDER_LEAD_MS ? "warning" : "info"];

  return (
    <View
      accessible
      role="timer"
      aria-label={t("running.timeLeftLabel", {
        duration: formatDuration(remainingMs, t),
      })}
      style={styles.container}
    >
      <ProgressRing
        progress={progress}
        size={RING_SIZE}
        thickness={spacing.md}
        color={tone.text}
        trackColor={tone.container}
      >
        <Text
          variant="headline"
          weight="extraBold"
          maxFontSizeMultiplier={1.2}
          style={styles.digits}
        >
          {formatTimeLeft(remainingMs)}
        </Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
          {t("running.timeLeft")}
        </Text>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center" },
  digits: { fontVariant: ["tabular-nums"] },
});

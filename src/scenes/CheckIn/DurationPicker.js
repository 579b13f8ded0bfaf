import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import {
  MAX_CHECK_IN_DURATION_MS,
  MIN_CHECK_IN_DURATION_MS,
} from "~/checkIn/selectors";
import { Card, IconButton, SegmentedControl, Text } from "~/components";
import {
  formatDuration,
  MINUTE_MS,
} from "~/containers/CheckInBanner/formatTimer";
import { spacing, useAppTheme } from "~/theme";

const HOUR_MS = 60 * MINUTE_MS;
const PRESETS_MS = [15, 30, 60, 240, 720].map((count) => count * MINUTE_MS);

/** Returns the step between `durationMs` and the next longer choice. */
function getStepMs(durationMs) {
  if (durationMs < HOUR_MS) return 5 * MINUTE_MS;
  return durationMs < 4 * HOUR_MS ? 15 * MINUTE_MS : HOUR_MS;
}

export function DurationPicker({ durationMs, caption, onChange }) {
  const { t } = useTranslation("checkIn");
  const { tones } = useAppTheme();
  const buttonStyle = { backgroundColor: tones.info.container };

  function stepDuration(offsetMs) {
    onChange(durationMs + offsetMs);
    // The focus stays on the button, and iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(
      formatDuration(durationMs + offsetMs, t),
    );
  }

  return (
    <Card isPadded style={styles.card}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          tone="info"
          label={t("duration.decrease")}
          isDisabled={durationMs <= MIN_CHECK_IN_DURATION_MS}
          style={buttonStyle}
          onPress={() => stepDuration(-getStepMs(durationMs - 1))}
        />
        <View style={styles.value}>
          <Text testID="duration" variant="headline" align="center">
            {formatDuration(durationMs, t)}
          </Text>
          <Text variant="caption" tone="muted" align="center">
            {caption}
          </Text>
        </View>
        <IconButton
          icon="plus"
          tone="info"
          label={t("duration.increase")}
          isDisabled={durationMs >= MAX_CHECK_IN_DURATION_MS}
          style={buttonStyle}
          onPress={() => stepDuration(getStepMs(durationMs))}
        />
      </View>
      <SegmentedControl
        label={t("duration.label")}
        options={PRESETS_MS.map((value) => ({
          value,
          label: formatDuration(value, t),
        }))}
        value={durationMs}
        onValueChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  stepper: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  value: { flex: 1 },
});

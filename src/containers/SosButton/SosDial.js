import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ProgressRing, Text } from "~/components";
import { spacing, useAppTheme } from "~/theme";

const MIN_RING_SIZE = 192;
const MAX_RING_SIZE = 288;
const RING_TO_WINDOW_RATIO = 0.31;
const RING_THICKNESS = 6;

function getModeColors({ colors, gradients, tones }, mode) {
  return {
    sos: {
      fill: gradients.sosButton.colors,
      ring: colors.sos,
      track: colors.sosRing,
      glow: colors.sosGlow,
    },
    test: {
      fill: gradients.test.colors,
      ring: colors.primary,
      track: colors.cardOutline,
      glow: colors.shadow,
    },
    off: {
      fill: gradients.inactive.colors,
      ring: tones.neutral.text,
      track: colors.cardOutline,
      glow: colors.shadow,
    },
  }[mode];
}

export function SosDial({ mode, title, caption, progress, isHolding }) {
  const { fill, ring, track, glow } = getModeColors(useAppTheme(), mode);
  const { height } = useWindowDimensions();
  // A multiple of 4 keeps the seam between the ring's halves on a pixel boundary.
  const preferredSize = 4 * Math.round((height * RING_TO_WINDOW_RATIO) / 4);
  const ringSize = Math.min(
    MAX_RING_SIZE,
    Math.max(MIN_RING_SIZE, preferredSize),
  );
  const discSize = Math.round(ringSize * 0.8);
  const disc = {
    width: discSize,
    height: discSize,
    borderRadius: discSize / 2,
  };

  return (
    <ProgressRing
      progress={progress}
      size={ringSize}
      thickness={RING_THICKNESS}
      color={ring}
      trackColor={track}
    >
      <View
        style={[
          disc,
          { boxShadow: `0 10px 28px ${glow}` },
          isHolding && styles.pressed,
        ]}
      >
        <LinearGradient colors={fill} style={[disc, styles.content]}>
          <Text
            variant="display"
            tone="onColor"
            allowFontScaling={false}
            style={{
              fontSize: discSize * 0.27,
              lineHeight: discSize * 0.31,
              letterSpacing: 1,
            }}
          >
            {title}
          </Text>
          <Text
            variant={ringSize > 220 ? "label" : "chip"}
            tone="onColor"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {caption}
          </Text>
        </LinearGradient>
      </View>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
  },
  pressed: { transform: [{ scale: 0.96 }] },
});

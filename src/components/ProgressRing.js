import { Animated, StyleSheet, View } from "react-native";

import { radii } from "~/theme";

/**
 * A ring filled clockwise by `progress`, an Animated.Value from 0 to 1. It rotates two clipped
 * half rings, because the native driver animates transforms but not SVG strokes.
 */
export function ProgressRing({
  progress,
  size,
  thickness,
  color,
  trackColor,
  children,
}) {
  const radius = size / 2;
  const square = { width: size, height: size };
  const half = { width: radius, height: size };
  const ring = { ...square, borderRadius: radius, borderWidth: thickness };
  const cap = [
    styles.cap,
    { width: thickness, height: thickness, backgroundColor: color },
  ];

  function createRotation(inputRange, outputRange) {
    const rotate = progress.interpolate({
      inputRange,
      outputRange,
      extrapolate: "clamp",
    });
    return { transform: [{ rotate }] };
  }

  function renderHalf(left, rotation) {
    return (
      <View style={[styles.layer, styles.clip, half, { left }]}>
        <Animated.View style={[square, { marginLeft: -left }, rotation]}>
          <View style={[styles.clip, half]}>
            <View style={[ring, { borderColor: color }]} />
          </View>
        </Animated.View>
      </View>
    );
  }

  const opacity = progress.interpolate({
    inputRange: [0, 0.002, 1],
    outputRange: [0, 1, 1],
  });
  return (
    <View style={[styles.container, square]}>
      <View style={[styles.layer, ring, { borderColor: trackColor }]} />
      <Animated.View style={[styles.layer, square, { opacity }]}>
        {renderHalf(radius, createRotation([0, 0.5], ["0deg", "180deg"]))}
        {renderHalf(0, createRotation([0.5, 1], ["180deg", "360deg"]))}
        <View style={cap} />
        <Animated.View
          style={[
            styles.layer,
            square,
            createRotation([0, 1], ["0deg", "360deg"]),
          ]}
        >
          <View style={cap} />
        </Animated.View>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  layer: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
  clip: { overflow: "hidden" },
  cap: { alignSelf: "center", borderRadius: radii.pill },
});

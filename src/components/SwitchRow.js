import { useEffect, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { radii, spacing, useAppTheme } from "~/theme";

import { ListRow } from "./ListRow";

const TRACK_WIDTH = 48;
const THUMB_SIZE = 20;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * spacing.xs;
const TRANSITION_MS = 140;

export function SwitchRow({ title, subtitle, value, onValueChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      label={title}
      hint={subtitle}
      title={title}
      subtitle={subtitle}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onValueChange(!value)}
      {...props}
    />
  );
}

function SwitchIndicator({ isOn }) {
  const { colors, animation } = useAppTheme();
  const targetOffset = isOn ? THUMB_TRAVEL : 0;
  const [offset] = useState(() => new Animated.Value(targetOffset));

  useEffect(() => {
    const transition = Animated.timing(offset, {
      toValue: targetOffset,
      duration: TRANSITION_MS * animation.scale,
      useNativeDriver: true,
    });
    transition.start();
    return transition.stop;
  }, [offset, targetOffset, animation.scale]);

  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? colors.primary : colors.switchOff },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.onPrimary : colors.surface,
            transform: [{ translateX: offset }],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: spacing.xs, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});

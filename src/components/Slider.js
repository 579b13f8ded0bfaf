import CommunitySlider from "@react-native-community/slider";
import { StyleSheet } from "react-native";

import { sizes, useAppTheme } from "~/theme";

export function Slider({ label, value, valueText, min, max, style, ...props }) {
  const { colors } = useAppTheme();
  return (
    <CommunitySlider
      role="slider"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      tapToSeek
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.switchOff}
      thumbTintColor={colors.primary}
      style={[styles.slider, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});

import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing, useAppTheme } from "~/theme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function SegmentedControl({
  label,
  options,
  value,
  onValueChange,
  style,
}) {
  const { colors, tones } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.group,
        { backgroundColor: tones.neutral.container },
        style,
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onValueChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <Text
              variant="label"
              align="center"
              color={isSelected ? colors.onPrimary : colors.text}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: spacing.xs,
    borderRadius: radii.button,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
});

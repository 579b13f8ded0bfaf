import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing, useAppTheme } from "~/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";

export function StatusChip({ tone = "info", icon, label, style }) {
  const { tones } = useAppTheme();
  return (
    <View
      style={[styles.chip, { backgroundColor: tones[tone].container }, style]}
    >
      {icon ? <Icon name={icon} size={sizes.iconSmall} tone={tone} /> : null}
      <Text variant="chip" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 28,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});

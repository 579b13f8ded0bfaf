import { StyleSheet, View } from "react-native";

import { radii, spacing, useAppTheme } from "~/theme";

export function Card({ isPadded = false, style, ...props }) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.cardOutline },
        isPadded && styles.padded,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, overflow: "hidden" },
  padded: { padding: spacing.lg, gap: spacing.md },
});

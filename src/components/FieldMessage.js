import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useAnnouncement } from "~/hooks/useAnnouncement";
import { sizes, spacing, typography } from "~/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";

export function FieldMessage({ error, helper }) {
  useAnnouncement(error);
  const lineHeight =
    typography.caption.lineHeight * useWindowDimensions().fontScale;
  if (!error && !helper) return null;
  return (
    <View style={styles.message}>
      {error ? (
        <Icon
          name="alert-circle-outline"
          size={sizes.iconSmall}
          tone="error"
          style={{ marginTop: (lineHeight - sizes.iconSmall) / 2 }}
        />
      ) : null}
      <Text
        variant="caption"
        tone={error ? "error" : "muted"}
        style={styles.text}
      >
        {error || helper}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexDirection: "row",
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});

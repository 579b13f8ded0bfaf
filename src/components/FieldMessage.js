import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "~/hooks/useAnnouncement";
import { sizes, spacing } from "~/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";

export function FieldMessage({ error, helper }) {
  useAnnouncement(error);
  if (!error && !helper) return null;
  return (
    <View style={styles.message}>
      {error ? (
        <Icon
          name="alert-circle-outline"
          size={sizes.iconSmall}
          tone="error"
          style={styles.icon}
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
  icon: { marginTop: 1 },
  text: { flex: 1 },
});

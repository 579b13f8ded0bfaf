import { StyleSheet, View } from "react-native";

import { spacing } from "~/theme";

import { Text } from "./Text";

export function Section({ title, footnote, style, children }) {
  return (
    <View style={[styles.section, title && styles.titled, style]}>
      {title ? (
        <Text
          role="heading"
          variant="caption"
          weight="bold"
          tone="muted"
          style={styles.text}
        >
          {title}
        </Text>
      ) : null}
      {children}
      {footnote ? (
        <Text variant="caption" tone="muted" style={styles.text}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  titled: { marginTop: spacing.xs },
  text: { paddingHorizontal: spacing.xs },
});

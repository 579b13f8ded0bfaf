import { ActivityIndicator, StyleSheet, View } from "react-native";

import { radii, sizes, spacing, useAppTheme } from "~/theme";

import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function EmptyState({
  icon,
  tone = "info",
  isLoading = false,
  title,
  message,
  action,
  style,
  children,
}) {
  const { text, container } = useAppTheme().tones[tone];
  return (
    <View style={[styles.container, style]}>
      <View
        aria-hidden
        style={[styles.illustration, { backgroundColor: container }]}
      >
        {isLoading ? (
          <ActivityIndicator size="large" color={text} />
        ) : (
          <Icon name={icon} size={sizes.illustration / 2} color={text} />
        )}
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="tonal" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  illustration: {
    width: sizes.illustration,
    height: sizes.illustration,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
  },
  message: { paddingHorizontal: spacing.lg },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xl },
});

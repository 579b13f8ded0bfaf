import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useIsLargeText } from "~/hooks/useIsLargeText";
import { useIsShortWindow } from "~/hooks/useIsShortWindow";
import { radii, sizes, spacing, useAppTheme } from "~/theme";

import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

const COMPACT_ILLUSTRATION_SIZE = 96;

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
  const isLargeText = useIsLargeText();
  const isCompact = useIsShortWindow() || isLargeText;
  const size = isCompact ? COMPACT_ILLUSTRATION_SIZE : sizes.illustration;
  return (
    <View style={[styles.container, isCompact && styles.compact, style]}>
      <View
        aria-hidden
        style={[
          styles.illustration,
          { width: size, height: size, backgroundColor: container },
        ]}
      >
        {isLoading ? (
          <ActivityIndicator size="large" color={text} />
        ) : (
          <Icon name={icon} size={size / 2} color={text} />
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
  compact: { paddingVertical: spacing.sm },
  illustration: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
  },
  message: { paddingHorizontal: spacing.lg },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xl },
});

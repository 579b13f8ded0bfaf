import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "~/hooks/useAnnouncement";
import { useIsLargeText } from "~/hooks/useIsLargeText";
import { radii, sizes, spacing, useAppTheme } from "~/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// A longer message would be squeezed into a narrow column beside the action.
const MAX_INLINE_MESSAGE_LENGTH = 90;

const DEFAULT_ICONS = {
  success: "shield-check",
  warning: "alert",
  error: "alert-circle",
  info: "information",
  neutral: "information",
  sos: "access-point",
};

export function Banner({
  tone = "info",
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
  onPress,
  isAnnounced = false,
  style,
  ...props
}) {
  const { tones } = useAppTheme();
  const isStacked =
    useIsLargeText() || message?.length > MAX_INLINE_MESSAGE_LENGTH;
  const accessibleName = [title, message].filter(Boolean).join(", ");
  useAnnouncement(isAnnounced ? accessibleName : null);
  const content = (
    <>
      <Icon name={icon} size={sizes.iconMedium} tone={tone} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant={title ? "caption" : "label"} tone={tone}>
            {message}
          </Text>
        ) : null}
      </View>
      {onPress && !action && (
        <Icon name="chevron-right" size={sizes.iconMedium} tone={tone} />
      )}
    </>
  );

  return (
    <View
      style={[
        styles.banner,
        !isStacked && styles.row,
        { backgroundColor: tones[tone].container },
        style,
      ]}
      {...props}
    >
      {onPress ? (
        <Touchable
          label={accessibleName}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && (
        <Touchable
          label={action.label}
          onPress={action.onPress}
          style={[styles.action, isStacked && styles.stackedAction]}
        >
          <Text variant="label" weight="bold" tone={tone} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radii.button,
    paddingRight: spacing.xs,
  },
  row: { flexDirection: "row" },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, paddingVertical: 2 },
  stackedAction: {
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
  },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: "36%",
    justifyContent: "center",
    paddingRight: spacing.md,
  },
});

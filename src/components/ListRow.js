import { StyleSheet, View } from "react-native";

import { useIsLargeText } from "~/hooks/useIsLargeText";
import { sizes, spacing } from "~/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function ListRow({
  icon,
  iconTone,
  leading,
  title,
  subtitle,
  subtitleLineCount,
  tone,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  style,
  children,
  ...props
}) {
  const isStacked = useIsLargeText();
  const valueText = value ? (
    <Text
      variant="bodyStrong"
      tone="primary"
      style={!isStacked && styles.trailingValue}
    >
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {icon ? (
        <Icon name={icon} tone={iconTone ?? tone ?? "primary"} />
      ) : (
        leading
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </Text>
        ) : null}
        {isStacked && valueText}
        {children}
      </View>
      {!isStacked && valueText}
      {trailing}
      {hasChevron && <Icon name="chevron-right" tone="muted" />}
    </>
  );

  if (!onPress) {
    return (
      <View style={[styles.row, style]} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.row, style]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  trailingValue: { maxWidth: "45%", textAlign: "right" },
});

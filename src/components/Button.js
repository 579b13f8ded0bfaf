import { useContext } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useIsLargeText } from "~/hooks/useIsLargeText";
import { radii, sizes, spacing, useAppTheme } from "~/theme";

import { GradientContext } from "./gradientContext";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SIZE_PRESETS = {
  compact: { textVariant: "label", iconSize: sizes.iconMedium },
  normal: { textVariant: "button", iconSize: sizes.icon },
  emergency: { textVariant: "title", iconSize: sizes.icon },
};

function getVariantColors({ colors, tones }, gradient, variant) {
  return {
    primary: { text: colors.onPrimary, container: colors.primary },
    tonal: tones.info,
    outlined: { text: colors.text, outline: colors.outline },
    text: { text: colors.primary },
    danger: tones.error,
    dangerText: { text: colors.error },
    onColor: {
      text: gradient?.accent ?? colors.siren,
      container: colors.onColor,
    },
    onColorTonal: { text: colors.onColor, container: colors.onColorContainer },
    onColorText: { text: colors.onColor },
  }[variant];
}

export function Button({
  label,
  icon,
  variant = "primary",
  size = "normal",
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}) {
  const { text, container, outline } = getVariantColors(
    useAppTheme(),
    useContext(GradientContext),
    variant,
  );
  const { textVariant, iconSize } = SIZE_PRESETS[size];
  // A large label needs the full width.
  const hasIcon = !useIsLargeText() && Boolean(icon) && !isLoading;
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: container },
        outline && { borderWidth: 1, borderColor: outline },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={text} />}
      {hasIcon && <Icon name={icon} size={iconSize} color={text} />}
      <Text
        variant={textVariant}
        weight="bold"
        align="center"
        color={text}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.sm },
  normal: { minHeight: sizes.button },
  emergency: { minHeight: sizes.emergencyButton },
  label: { flexShrink: 1 },
});

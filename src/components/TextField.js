import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { radii, sizes, spacing, typography, useAppTheme } from "~/theme";

import { FieldMessage } from "./FieldMessage";
import { Text } from "./Text";

export function TextField({
  label,
  error,
  helper,
  leading,
  trailing,
  multiline,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? colors.primary : colors.outline;
  const accentColor = error ? colors.error : validColor;

  return (
    <View style={style}>
      <View
        aria-hidden
        style={[styles.label, { backgroundColor: colors.background }]}
      >
        <Text variant="chip" color={accentColor}>
          {label}
        </Text>
      </View>
      <View style={[styles.field, { backgroundColor: colors.surface }]}>
        <View
          style={[
            styles.outline,
            {
              borderColor: accentColor,
              borderWidth: isFocused || error ? 2 : 1,
            },
          ]}
        />
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error || helper}
          multiline={multiline}
          keyboardAppearance={dark ? "dark" : "light"}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            multiline && styles.multiline,
            { color: colors.text },
            inputStyle,
          ]}
          {...props}
        />
        {trailing}
      </View>
      <FieldMessage error={error} helper={helper} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    zIndex: 1,
    alignSelf: "flex-start",
    marginHorizontal: spacing.md,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
  },
  field: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.button,
  },
  // A separate layer, so that the wider focused border does not move the text.
  outline: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.button,
    pointerEvents: "none",
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 2 * sizes.button,
    maxHeight: 4 * sizes.button,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    lineHeight: typography.bodyLarge.lineHeight,
    textAlignVertical: "top",
  },
});

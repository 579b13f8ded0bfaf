import { Pressable, StyleSheet } from "react-native";

export function Touchable({
  label,
  hint,
  isDisabled = false,
  style,
  ...props
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.6 },
});

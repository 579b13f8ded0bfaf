import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from "react-native";

import { useIsScreenFocused } from "~/hooks/useIsScreenFocused";
import { useAppTheme } from "~/theme";

export function Overlay({ isVisible, label, onDismiss, style, children }) {
  const { colors } = useAppTheme();
  // A native modal covers the whole stack, so it would hide a countdown that opens above its screen.
  const isScreenFocused = useIsScreenFocused();
  if (!isVisible || !isScreenFocused) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        testID="overlay-backdrop"
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onDismiss}
        style={[styles.content, style]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: "box-none" },
});

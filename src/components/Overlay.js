import { useEffect, useState } from "react";
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from "react-native";

import { useIsScreenFocused } from "~/hooks/useIsScreenFocused";
import { useAppTheme } from "~/theme";

const FADE_DURATION_MS = 150;

export function Overlay({ isVisible, label, onDismiss, style, children }) {
  const { colors } = useAppTheme();
  // A native modal covers the whole stack, so it would hide a countdown that opens above its screen.
  const isScreenFocused = useIsScreenFocused();
  if (!isVisible || !isScreenFocused) return null;

  // No native animation: while a modal fades out, iOS cannot present Messages or a share sheet.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <FadeIn>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          testID="overlay-backdrop"
          onPress={onDismiss}
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.backdrop },
          ]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onDismiss}
          style={[styles.content, style]}
        >
          {children}
        </KeyboardAvoidingView>
      </FadeIn>
    </Modal>
  );
}

function FadeIn({ children }) {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [opacity]);
  return (
    <Animated.View style={[styles.fill, { opacity }]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, pointerEvents: "box-none" },
});

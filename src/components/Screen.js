import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsScreenFocused } from "~/hooks/useIsScreenFocused";
import { spacing, useAppTheme } from "~/theme";

import { GradientContext } from "./gradientContext";
import { ScreenHeader } from "./ScreenHeader";
import { SnackbarOutlet } from "./Snackbar";

export function Screen({
  title,
  hasBackButton = true,
  actions,
  header,
  footer,
  gradient: gradientName,
  background,
  isScrollable = true,
  isPadded = true,
  contentStyle,
  testID,
  children,
}) {
  const { colors, gradients, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsScreenFocused();
  const gradient = gradients[gradientName] ?? null;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const hasDivider = !gradient && contentHeight - spacing.lg > viewportHeight;
  const paddingStyle = isPadded && styles.padded;

  return (
    <GradientContext value={gradient}>
      <View
        testID={testID}
        style={[styles.fill, { backgroundColor: colors.background }]}
      >
        {gradient && (
          <LinearGradient
            colors={gradient.colors}
            style={StyleSheet.absoluteFill}
          />
        )}
        {background}
        {isFocused && <StatusBar style={gradient || dark ? "light" : "dark"} />}
        {/* Edge-to-edge Android does not resize the window, so both platforms need the padding. */}
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          <View
            style={[
              styles.fill,
              {
                paddingTop: insets.top,
                paddingBottom: insets.bottom,
                paddingLeft: insets.left,
                paddingRight: insets.right,
              },
            ]}
          >
            {header === undefined ? (
              <ScreenHeader
                title={title}
                hasBackButton={hasBackButton}
                actions={actions}
                tone={gradient ? "onColor" : "default"}
              />
            ) : (
              header
            )}
            <View style={styles.fill}>
              {isScrollable ? (
                <ScrollView
                  tabIndex={0}
                  onLayout={(event) =>
                    setViewportHeight(event.nativeEvent.layout.height)
                  }
                  onContentSizeChange={(_width, height) =>
                    setContentHeight(height)
                  }
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={[
                    styles.scrollContent,
                    paddingStyle,
                    contentStyle,
                  ]}
                >
                  {children}
                </ScrollView>
              ) : (
                <View style={[styles.fill, paddingStyle, contentStyle]}>
                  {children}
                </View>
              )}
              {isFocused && <SnackbarOutlet />}
            </View>
            {footer ? (
              <View
                style={[
                  styles.footer,
                  hasDivider && { borderTopColor: colors.cardOutline },
                ]}
              >
                {footer}
              </View>
            ) : null}
          </View>
        </KeyboardAvoidingView>
      </View>
    </GradientContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.lg },
  padded: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    gap: spacing.md,
  },
  footer: {
    borderTopWidth: 1,
    borderTopColor: "transparent",
    padding: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.md,
  },
});

import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "~/hooks/useAnnouncement";
import { radii, sizes, spacing, useAppTheme } from "~/theme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 10_000;

const SnackbarContext = createContext(null);
const SnackbarControlsContext = createContext(null);

export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  const controls = useMemo(
    () => ({
      showSnackbar: setSnackbar,
      hideSnackbar: () => setSnackbar(null),
    }),
    [],
  );

  useAnnouncement(snackbar?.message);
  useEffect(() => {
    if (!snackbar) return undefined;
    const durationMs = snackbar.action
      ? ACTION_DURATION_MS
      : MESSAGE_DURATION_MS;
    const timer = setTimeout(controls.hideSnackbar, durationMs);
    return () => clearTimeout(timer);
  }, [snackbar, controls]);

  return (
    <SnackbarControlsContext value={controls}>
      <SnackbarContext value={snackbar}>{children}</SnackbarContext>
    </SnackbarControlsContext>
  );
}

/** Returns `{ showSnackbar({ message, action?: { label, onPress } }), hideSnackbar() }`. */
export function useSnackbar() {
  return useContext(SnackbarControlsContext);
}

/** Rendered by the focused `Screen` above its footer, so that it covers no pinned button. */
export function SnackbarOutlet() {
  const { colors } = useAppTheme();
  const snackbar = useContext(SnackbarContext);
  const { hideSnackbar } = useSnackbar();
  if (!snackbar) return null;

  const { message, action } = snackbar;
  return (
    <View
      testID="snackbar"
      style={[styles.snackbar, { backgroundColor: colors.inverseSurface }]}
    >
      <Text color={colors.inverseOnSurface} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            hideSnackbar();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text weight="bold" color={colors.inversePrimary}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.button,
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: {
    maxWidth: "45%",
    alignSelf: "stretch",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
  },
});

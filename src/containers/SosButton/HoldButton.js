import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { Text } from "~/components";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import { useRuntime } from "~/hooks/useRuntime";
import { radii, spacing, useAppTheme } from "~/theme";

import { SosDial } from "./SosDial";
import { useHoldGesture } from "./useHoldGesture";

const HINT_DURATION_MS = 3_000;
const PRESS_RETENTION_OFFSET = 80;
const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

/** The SOS dial. While `onBlockedPress` is set, any touch calls it and no hold starts. */
export function HoldButton({ mode, onBlockedPress }) {
  const { t } = useTranslation("home");
  const { colors } = useAppTheme();
  const { engine, services } = useRuntime();
  const [isHintVisible, setIsHintVisible] = useState(false);

  function startAlert() {
    services.haptics.vibrate("confirm");
    engine.startAlert({ trigger: "button" });
  }

  const { progress, isHolding, startHold, releaseHold } = useHoldGesture({
    onStart() {
      setIsHintVisible(false);
      services.haptics.vibrate("tick");
      engine.prepareAlert();
    },
    onTick: () => services.haptics.vibrate("tick"),
    onComplete: startAlert,
    onEarlyRelease: () => setIsHintVisible(true),
  });

  useAnnouncement(isHintVisible ? t("sos.releasedEarly") : null);
  useEffect(() => {
    if (!isHintVisible) return undefined;
    const timer = setTimeout(() => setIsHintVisible(false), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isHintVisible]);

  const touchHandlers = onBlockedPress
    ? { onPress: onBlockedPress, onLongPress: onBlockedPress }
    : { onPressIn: startHold, onPressOut: releaseHold };
  const activate = onBlockedPress ?? startAlert;

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={t(`sos.${mode}.label`)}
        accessibilityHint={t(`sos.${mode}.hint`)}
        // TalkBack sends the activate action, and VoiceOver the accessibility tap.
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={activate}
        onAccessibilityTap={activate}
        // A shaking finger must neither scroll the screen nor end the hold.
        blockNativeResponder
        cancelable={false}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        testID="sos-button"
        style={styles.button}
        {...touchHandlers}
      >
        <SosDial
          mode={mode}
          title={t(`sos.${mode}.title`)}
          caption={isHolding ? t("sos.keepHolding") : t(`sos.${mode}.caption`)}
          progress={progress}
          isHolding={isHolding}
        />
      </Pressable>
      {isHintVisible && (
        <View style={[styles.hint, { backgroundColor: colors.inverseSurface }]}>
          <Text
            variant="label"
            align="center"
            color={colors.inverseOnSurface}
            maxFontSizeMultiplier={1.3}
          >
            {t("sos.releasedEarly")}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  button: { borderRadius: radii.pill, userSelect: "none" },
  // Above the dial, where the user's hand does not cover it.
  hint: {
    position: "absolute",
    top: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    pointerEvents: "none",
  },
});

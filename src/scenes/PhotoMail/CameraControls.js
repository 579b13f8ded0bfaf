import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton, Touchable } from "~/components";
import { radii, sizes, spacing, useAppTheme } from "~/theme";

export function CameraControls({
  isFlashOn,
  canCapture,
  onToggleFlash,
  onCapture,
  onFlip,
}) {
  const { t } = useTranslation("photoMail");
  const { colors, tones } = useAppTheme();
  const flashTone = isFlashOn ? "warning" : "neutral";
  return (
    <View style={styles.controls}>
      <IconButton
        role="switch"
        aria-checked={isFlashOn}
        icon={isFlashOn ? "flash" : "flash-off"}
        label={t("camera.flash")}
        tone={flashTone}
        style={[styles.side, { backgroundColor: tones[flashTone].container }]}
        onPress={onToggleFlash}
      />
      <Touchable
        label={t("camera.capture")}
        isDisabled={!canCapture}
        style={[styles.shutterRing, { borderColor: colors.primary }]}
        onPress={onCapture}
      >
        <View style={[styles.shutter, { backgroundColor: colors.primary }]} />
      </Touchable>
      <IconButton
        icon="camera-flip-outline"
        label={t("camera.flip")}
        tone="neutral"
        style={[styles.side, { backgroundColor: tones.neutral.container }]}
        onPress={onFlip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
  },
  side: { width: sizes.button, height: sizes.button },
  shutterRing: {
    width: sizes.emergencyButton + spacing.sm,
    height: sizes.emergencyButton + spacing.sm,
    padding: spacing.xs,
    borderWidth: spacing.xs,
    borderRadius: radii.pill,
  },
  shutter: { flex: 1, borderRadius: radii.pill },
});

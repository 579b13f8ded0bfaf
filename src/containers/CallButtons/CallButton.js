import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ConfirmDialog, Icon, Text, Touchable } from "~/components";
import { useIsLargeText } from "~/hooks/useIsLargeText";
import { useRuntime } from "~/hooks/useRuntime";
import { radii, sizes, spacing, useAppTheme } from "~/theme";

// Fits "Ambulance" or five digits at the default text size. Larger text wraps the row.
const MIN_WIDTH = 84;
const MAX_LARGE_DIGIT_COUNT = 4;

/** Opens the dialler with `number`, or offers to copy it on a device that cannot call. */
export function CallButton({
  number,
  caption,
  label,
  icon,
  tone,
  isLarge,
  style,
}) {
  const { t } = useTranslation("countries");
  const { telephony, sharing } = useRuntime().services;
  const { tones } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const [hasDialFailed, setHasDialFailed] = useState(false);

  async function dialNumber() {
    setHasDialFailed(!(await telephony.dial(number)));
  }

  async function copyNumber() {
    await sharing.copyText(number);
    setHasDialFailed(false);
  }

  return (
    <>
      <Touchable
        label={label ?? t("call.label", { service: caption, number })}
        hint={t("call.hint")}
        onPress={dialNumber}
        style={[
          styles.button,
          isLarge && styles.largeButton,
          {
            flexBasis: MIN_WIDTH * fontScale,
            backgroundColor: tones[tone].container,
          },
          isLargeText && styles.rowButton,
          style,
        ]}
      >
        <View style={styles.numberRow}>
          <Icon name={icon} size={sizes.iconMedium} tone={tone} />
          <Text
            variant={
              number.length > MAX_LARGE_DIGIT_COUNT ? "subtitle" : "number"
            }
            weight="extraBold"
            tone={tone}
          >
            {number}
          </Text>
        </View>
        <Text
          variant="captionStrong"
          tone={tone}
          align={isLargeText ? "right" : "center"}
          style={isLargeText && styles.rowCaption}
        >
          {caption}
        </Text>
      </Touchable>
      {hasDialFailed && (
        <ConfirmDialog
          isVisible
          icon="phone-off"
          title={t("cannotDial.title", { number })}
          message={t("cannotDial.message")}
          confirmLabel={t("cannotDial.copy")}
          cancelLabel={t("common:close")}
          onConfirm={copyNumber}
          onDismiss={() => setHasDialFailed(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  largeButton: { minHeight: sizes.emergencyButton + spacing.sm },
  // One line per service, so that all three stay in view.
  rowButton: {
    flexBasis: "100%",
    flexDirection: "row",
    minHeight: sizes.button,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  rowCaption: { flex: 1 },
  numberRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});

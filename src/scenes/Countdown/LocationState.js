import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useNow } from "~/hooks/useNow";
import { formatAge } from "~/i18n/formatTime";
import { isFreshFix, selectUsableFix } from "~/location/selectUsableFix";
import { radii, sizes, spacing, useAppTheme } from "~/theme";

function describeLocation({ includeLocation, location, device, nowMs }, t) {
  const fix = selectUsableFix({ location, device, nowMs });
  if (!includeLocation)
    return { icon: "crosshairs-off", label: t("location.notShared") };
  if (isFreshFix(fix, nowMs)) {
    const label = fix.accuracyM
      ? t("location.foundWithin", { accuracyM: Math.round(fix.accuracyM) })
      : t("location.found");
    return { icon: "crosshairs-gps", label };
  }
  if (device.isLocating)
    return { icon: "crosshairs", label: t("location.searching") };
  if (!fix) return { icon: "crosshairs-off", label: t("location.unavailable") };
  if (fix.source === "ip")
    return { icon: "crosshairs-question", label: t("location.approximate") };
  return {
    icon: "history",
    label: t("location.old", { age: formatAge(fix.takenAt, nowMs, t) }),
  };
}

export function LocationState() {
  const { t } = useTranslation("alert");
  const { colors } = useAppTheme();
  const includeLocation = useAppStore(
    "settings",
    (state) => state.includeLocation,
  );
  const location = useAppStore("location");
  const device = useAppStore("device");
  const nowMs = useNow(10_000);
  const { icon, label } = describeLocation(
    { includeLocation, location, device, nowMs },
    t,
  );
  return (
    <View style={[styles.pill, { backgroundColor: colors.onColorContainer }]}>
      <Icon name={icon} size={sizes.iconSmall} tone="onColor" />
      <Text variant="label" tone="onColor" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});

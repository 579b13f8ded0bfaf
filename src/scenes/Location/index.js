import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Screen, Text } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useLocationRefreshOnFocus } from "~/hooks/useLocationRefreshOnFocus";
import { useNow } from "~/hooks/useNow";
import { useRuntime } from "~/hooks/useRuntime";
import { selectUsableFix } from "~/location/selectUsableFix";
import { radii, spacing, useAppTheme } from "~/theme";

import { FixActions } from "./FixActions";
import { FixDetails } from "./FixDetails";
import { FixNotice } from "./FixNotice";
import { NoFix } from "./NoFix";

const CLOCK_INTERVAL_MS = 5_000;
const MIN_MAP_HEIGHT = 200;

export function Location() {
  const { t } = useTranslation("location");
  const { MapView } = useRuntime().services.map;
  const { colors, map: mapColors, dark } = useAppTheme();
  const location = useAppStore("location");
  const device = useAppStore("device");
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  useLocationRefreshOnFocus();

  const fix = selectUsableFix({ location, device, nowMs });
  if (!fix) return <NoFix />;

  const surfaceStyle = { backgroundColor: colors.surface };
  return (
    <Screen
      title={t("title")}
      isPadded={false}
      background={<View style={[styles.footerBackground, surfaceStyle]} />}
      footer={<FixActions fix={fix} />}
    >
      <View style={[styles.map, { backgroundColor: mapColors.water }]}>
        <View accessible role="img" aria-label={t("map")} style={styles.fill}>
          <View aria-hidden style={styles.fill}>
            <MapView fix={fix} colorScheme={dark ? "dark" : "light"} />
          </View>
        </View>
        <Text
          variant="chip"
          weight="regular"
          tone="muted"
          maxFontSizeMultiplier={1.3}
          style={[styles.attribution, surfaceStyle]}
        >
          {t("attribution")}
        </Text>
      </View>
      <View
        style={[
          styles.panel,
          surfaceStyle,
          { borderColor: colors.cardOutline },
        ]}
      >
        <FixNotice fix={fix} nowMs={nowMs} />
        <FixDetails fix={fix} nowMs={nowMs} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Continues the panel behind the footer and the home bar.
  footerBackground: {
    position: "absolute",
    top: "40%",
    right: 0,
    bottom: 0,
    left: 0,
  },
  map: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT },
  attribution: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    overflow: "hidden",
  },
  panel: {
    marginTop: -radii.sheet,
    padding: spacing.lg,
    paddingBottom: 0,
    gap: spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});

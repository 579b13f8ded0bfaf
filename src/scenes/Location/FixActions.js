import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button, useSnackbar } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useIsShortWindow } from "~/hooks/useIsShortWindow";
import { useRuntime } from "~/hooks/useRuntime";
import { formatZonedTime } from "~/i18n/formatTime";
import { createMapLink } from "~/location/mapLink";
import { spacing } from "~/theme";

export function FixActions({ fix }) {
  const { t, i18n } = useTranslation("location");
  const { services, stores, locator } = useRuntime();
  const { showSnackbar } = useSnackbar();
  const reportError = useErrorSnackbar(t("share.failed"));
  const isLocating = useAppStore("device", (state) => state.isLocating);
  const { fontScale } = useWindowDimensions();
  // One row leaves room for the map.
  const isRow = useIsShortWindow() && fontScale <= 1;
  const buttonStyle = isRow && styles.rowButton;

  function shareLocation() {
    return services.sharing.shareText(
      t(fix.source === "ip" ? "share.approximateText" : "share.text", {
        link: createMapLink(fix),
        time: formatZonedTime(fix.takenAt, i18n.language),
      }),
    );
  }

  async function refreshLocation() {
    const previousFix = stores.location.getState().fix;
    await locator.refreshLocation();
    if (stores.location.getState().fix === previousFix) {
      showSnackbar({ message: t("refreshFailed") });
    }
  }

  return (
    <View style={[styles.buttons, isRow && styles.row]}>
      <Button
        icon="share-variant-outline"
        label={t(isRow ? "common:share" : "share.action")}
        aria-label={t("share.action")}
        style={buttonStyle}
        onPress={() => shareLocation().catch(reportError)}
      />
      <Button
        variant="outlined"
        icon="refresh"
        label={t(isLocating ? "refreshing" : "refresh")}
        isLoading={isLocating}
        onPress={refreshLocation}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
  row: { flexDirection: "row" },
  rowButton: { flex: 1 },
});
